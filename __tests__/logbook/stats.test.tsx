import { fireEvent, screen } from '@testing-library/react-native';

import { accents } from '@/constants/theme';
import { currentSettings } from '@/lib/settings/settings';

import { openApp, pass, tap } from '../helpers/app';
import { setSubscribed, smallLog } from './log';

const hidden = { includeHiddenElements: true };

async function openAsSubscriber(options = {}) {
  await openApp({ path: '/stats', sessions: smallLog(), ...options });
  await setSubscribed(true);
}

test('the free tier has totals and badges, and the rest is locked', async () => {
  await openApp({ path: '/stats', sessions: smallLog(), settings: { streakMode: 'daily' } });
  const totals = { current: 2, best: 2, sessions: 4, coldMinutes: 11, heatMinutes: 15 };
  for (const [name, value] of Object.entries(totals)) {
    expect(screen.getByTestId(`total-${name}`)).toHaveTextContent(String(value));
  }
  expect(screen.getByTestId('badge-count')).toHaveTextContent('3 of 47');
  expect(screen.getByLabelText('Cold minutes, 11: earned on 5 Jan 2027')).toBeVisible();
  expect(screen.getByLabelText('Sessions, 5: not earned yet')).toBeVisible();
  expect(screen.getAllByTestId(/^locked-(records|patterns|trends)$/)).toHaveLength(3);
  expect(screen.queryByTestId('record-coldestWater')).toBeNull();
  await tap('stats-history');
  expect(screen.getByText('4 sessions')).toBeVisible();
});

test('a subscriber sees records, and patterns on the local clock', async () => {
  await openAsSubscriber();
  expect(screen.getByTestId('record-longestCold')).toHaveTextContent('5:00');
  expect(screen.getByTestId('record-hottestSauna')).toHaveTextContent(/^85/);
  expect(screen.getByTestId('pattern-weekday')).toHaveAccessibleName('Mon: 1, Tue: 3');
  expect(screen.getByTestId('pattern-hour')).toHaveAccessibleName(/^0?7:00.*: 3, .*: 1$/);
  expect(screen.getByTestId('pattern-activity')).toHaveTextContent(/Ice bath3.*Sauna1/);
});

test('trends average over a longer period as the range grows', async () => {
  await openAsSubscriber();
  for (const chart of screen.getAllByTestId(/^chart-/, hidden)) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
  await pass();
  expect(screen.getByTestId('trend-waterTemp')).toHaveTextContent(
    /Averages from 0.4\s°C to 4.0\s°C/,
  );
  await tap('range-all');
  expect(screen.getByTestId('trend-waterTemp')).toHaveTextContent(
    /Averages from 2.2\s°C to 8.0\s°C/,
  );
  expect(screen.getByTestId('trend-saunaTemp')).toHaveTextContent(/Average 85.0\s°C/);
});

test('with 4.0 and 0.4 °C logged, deleting the 0.4 makes the record 4.0 and shows no card', async () => {
  await openAsSubscriber({ sessions: smallLog().slice(1, 3) });
  expect(screen.getByTestId('record-coldestWater')).toHaveTextContent('0.4 °C');
  await tap('Coldest water');
  await tap('session-delete');
  expect(screen.getByTestId('record-coldestWater')).toHaveTextContent('4.0 °C');
  expect(screen.queryByTestId('share-card')).toBeNull();
});

test('an empty log has no badges, records or trends', async () => {
  await openAsSubscriber({ sessions: [] });
  expect(screen.getByTestId('badge-count')).toHaveTextContent('0 of 47');
  expect(screen.getAllByText('Nothing logged yet')).toHaveLength(4);
  expect(screen.getAllByText(/No temperatures in this period/)).toHaveLength(2);
});

test('the app colour is for subscribers, and outlasts a lapse', async () => {
  await openApp({ path: '/settings', sessions: smallLog() });
  expect(screen.getByTestId('locked-theme')).toBeVisible();
  await setSubscribed(true);
  await tap('theme-rose');
  await tap('Stats');
  const medal = () => screen.getByTestId('badge-sessions-1');
  expect(medal()).toHaveStyle({ backgroundColor: accents.rose.solid });
  await setSubscribed(false);
  expect(medal()).toHaveStyle({ backgroundColor: accents.blue.solid });
  expect(currentSettings().themeColor).toBe('rose');
});
