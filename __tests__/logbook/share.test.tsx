import { fireEvent, screen } from '@testing-library/react-native';

import { fill, openApp, pass, tap } from '../helpers/app';
import { files } from '../helpers/fake-files';
import { sessionAt } from '../helpers/sessions';

async function logWater(degrees: string) {
  await tap('log-session');
  await tap('activity-ice_bath');
  await fill('field-duration', '3:00');
  await fill('field-water', degrees);
  await tap('session-save');
}

test('a new record opens the card, and a first session or a tie does not', async () => {
  await openApp();
  await logWater('4.0');
  await logWater('4.0');
  expect(screen.getAllByTestId('session-row')).toHaveLength(2);
  expect(screen.queryByTestId('share-card')).toBeNull();
  await logWater('0.4');
  expect(screen.getByTestId('share-card')).toHaveTextContent(/Record: coldest water/);
  expect(screen.getByTestId('share-waterTemp')).toHaveTextContent('0.4 °C');
  expect(screen.getAllByTestId('share-day')).toHaveLength(28);
  expect(screen.getByText('1 of the last 28 days')).toBeVisible();
  await tap('share-image');
  expect(files.shared).toMatchObject([{ mimeType: 'image/png' }]);
  await tap('share-done');
  expect(screen.getAllByTestId('session-row')).toHaveLength(3);
});

test.each([
  ['field-note', 'Windy', 0],
  ['field-duration', '4:00', 1],
])('an edit of %s to %s opens %d cards', async (field, text, cards) => {
  const holder = sessionAt('2027-01-05T07:00', { waterTemp: 40 });
  await openApp({ sessions: [sessionAt('2027-01-04T07:00', { waterTemp: 400 }), holder] });
  fireEvent.press(screen.getAllByTestId('session-row')[0]);
  await pass();
  await fill(field, text);
  await tap('session-save');
  expect(screen.queryByTestId('session-save')).toBeNull();
  expect(screen.queryAllByTestId('share-card')).toHaveLength(cards);
});

test('any session can be shared from its row or its form, without its note', async () => {
  await openApp({ sessions: [sessionAt('2027-01-04T07:00', { note: 'Windy' })] });
  fireEvent(screen.getByTestId('session-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Share' },
  });
  await pass();
  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Windy|Record/);
  await tap('share-done');
  await tap('session-row');
  await tap('session-share');
  expect(screen.getByTestId('share-time')).toHaveTextContent('3:00');
});

test('a link to a session that is gone says so', async () => {
  await openApp({ path: '/share/gone' });
  expect(screen.queryByTestId('share-card')).toBeNull();
  await tap('Back');
  expect(screen.getByTestId('log-session')).toBeVisible();
});
