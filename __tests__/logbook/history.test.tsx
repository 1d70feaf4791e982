import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, pass, tap } from '../helpers/app';
import { sessionAt } from '../helpers/sessions';
import { setSubscribed, smallLog } from './log';

test('filters by activity and year, and clears a filter that matches nothing', async () => {
  await openApp({ sessions: smallLog() });
  await tap('open-history');
  expect(screen.getByText('4 sessions')).toBeVisible();
  await tap('history-filters');
  await tap('filter-year-2026');
  await tap('filter-activity-sauna');
  await tap('filters-done');
  expect(screen.getByText('Filters (2)')).toBeVisible();
  await tap('Clear filters');
  expect(screen.getAllByTestId('session-row')).toHaveLength(4);

  await tap('history-filters');
  await tap('filter-year-2026');
  await tap('filter-year-all');
  await tap('filter-activity-sauna');
  await tap('filters-done');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/15:00/);
});

test('pages through sessions that share an instant, and keeps its depth after a deletion', async () => {
  const sessions = Array.from({ length: 70 }, () => sessionAt('2027-01-04T07:00'));
  await openApp({ path: '/history', sessions });
  const list = () => screen.getByTestId('history-list');
  const listed = () => new Set(list().props.data.map(({ id }) => id)).size;
  expect(listed()).toBe(50);
  fireEvent(list(), 'endReached');
  await pass();
  expect(listed()).toBe(70);
  fireEvent(screen.getAllByTestId('session-row')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await pass();
  expect(listed()).toBe(69);
});

test('the heatmap is for subscribers, and counts the days of each year', async () => {
  await openApp({ path: '/history', sessions: smallLog() });
  expect(screen.getByTestId('locked-heatmap')).toBeVisible();
  expect(screen.queryByTestId('heatmap')).toBeNull();
  await setSubscribed(true);
  expect(screen.getByText('Sessions on 2 days in 2027')).toBeVisible();
  await tap('Previous year');
  expect(screen.getByText('A session on 1 day in 2026')).toBeVisible();
  expect(screen.getByLabelText('Previous year')).toBeDisabled();
  await tap('Next year');
  expect(screen.getByLabelText('Next year')).toBeDisabled();
});

test('an empty log leads to the form', async () => {
  await openApp({ path: '/history' });
  await tap('Log a session');
  expect(screen.getByTestId('session-save')).toBeVisible();
});
