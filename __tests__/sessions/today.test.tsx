import { act, fireEvent, screen } from '@testing-library/react-native';

import { fill, openApp, pass, tap } from '@/__tests__/helpers/app';
import { disk } from '@/__tests__/helpers/fake-sqlite';
import { phone } from '@/__tests__/helpers/phone/phone';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { readLatestSessions } from '@/lib/sessions/session-reads';

const text = (testId) => screen.getByTestId(testId).props.children.toString();

test('the first run asks for units, then shows an empty Today', async () => {
  await openApp({ firstRun: true });
  await tap('units-f');
  await tap('skip-account');
  expect(screen.getByText('No sessions yet')).toBeVisible();
  expect([text('streak-count'), text('cold-minutes'), text('heat-minutes')]).toEqual([
    '0',
    '0/11',
    '0/57',
  ]);
  await tap('log-session');
  expect(screen.getByText('Water (°F)')).toBeVisible();
});

test('a logged session shows on Today at once', async () => {
  await openApp();
  await tap('log-session');
  await fill('field-duration', '3:00');
  await tap('session-save');
  expect([text('cold-minutes'), text('streak-count')]).toEqual(['3/11', '1']);
  expect(screen.getByTestId('session-row')).toHaveTextContent(/Ice bath.*Today, 12:00.*3:00/);
});

test('a deletion recalculates the week, and can be undone', async () => {
  await openApp({ sessions: [sessionAt('2027-01-05T07:00')] });
  await tap('session-row');
  await tap('session-delete');
  expect([text('cold-minutes'), text('streak-count')]).toEqual(['0/11', '0']);
  await tap('Undo');
  expect([text('cold-minutes'), text('streak-count')]).toEqual(['3/11', '1']);
});

test('a screen reader can delete without swiping, and the notice goes by itself', async () => {
  await openApp({ sessions: [sessionAt('2027-01-05T07:00')] });
  fireEvent(screen.getByTestId('session-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  await pass();
  expect(screen.getByText('Session deleted')).toBeVisible();
  await pass(8_000);
  expect(screen.queryByTestId('notice')).toBeNull();
});

test('a failed deletion is shown and keeps the session', async () => {
  await openApp({ sessions: [sessionAt('2027-01-05T07:00')] });
  disk.failing = /insert/;
  await tap('session-row');
  await tap('session-delete');
  await pass(60_000);
  expect(screen.getByTestId('notice')).toHaveTextContent(/disk is full/);
  expect(await readLatestSessions(1)).toHaveLength(1);
});

test('a failed read is shown, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await openApp({ prepare: async () => (disk.failing = /group by/) });
  expect(screen.getByText(/Nothing you saved is lost.*disk is full/)).toBeVisible();
  disk.failing = null;
  await tap('Try again');
  expect(text('streak-count')).toBe('0');
});

describe('dates', () => {
  const daily = { streakMode: 'daily' } as const;

  test('a daily streak lasts through the next day and ends at midnight', async () => {
    await openApp({
      now: '2026-06-02T21:00',
      settings: daily,
      sessions: [sessionAt('2026-06-01T07:00')],
    });
    expect(text('streak-count')).toBe('1');
    await pass(3 * 3600_000);
    expect(text('streak-count')).toBe('0');
  });

  test('the week rolls over while the phone is locked', async () => {
    await openApp({ now: '2027-01-10T22:00', sessions: [sessionAt('2027-01-10T07:00')] });
    phone.lock();
    jest.setSystemTime(new Date('2027-01-11T07:00'));
    await pass();
    await act(async () => phone.unlock());
    await pass();
    expect([text('cold-minutes'), text('streak-count')]).toEqual(['0/11', '1']);
  });

  test.each([
    [
      'a week spans New Year',
      '2027-01-03T12:00',
      {},
      ['2026-12-28T07:00', '2027-01-02T07:00'],
      '1',
      '6/11',
    ],
    [
      'days span the change to summer time',
      '2026-03-30T12:00',
      daily,
      ['2026-03-28T08:00', '2026-03-29T08:00', '2026-03-30T08:00'],
      '3',
      '3/11',
    ],
    [
      'the repeated hour is one day',
      '2026-10-25T12:00',
      daily,
      ['2026-10-25T02:30+02:00', '2026-10-25T02:30+01:00'],
      '1',
      '6/11',
    ],
  ])('%s', async (_, now, settings, times, streak, cold) => {
    await openApp({ now, settings, sessions: times.map((time) => sessionAt(time)) });
    expect([text('streak-count'), text('cold-minutes')]).toEqual([streak, cold]);
    expect(screen.getAllByTestId('session-row')).toHaveLength(times.length);
  });

  test('weeks begin on Monday on an American phone too', async () => {
    const { getLocales } = require('expo-localization');
    const usual = getLocales();
    getLocales.mockReturnValue([
      { languageCode: 'en', languageTag: 'en-US', temperatureUnit: 'fahrenheit' },
    ]);
    await openApp({
      now: '2026-06-08T12:00',
      sessions: [sessionAt('2026-06-07T07:00'), sessionAt('2026-06-08T07:00', { waterTemp: 400 })],
    });
    getLocales.mockReturnValue(usual);
    expect(text('streak-count')).toBe('2');
    expect(screen.getByText(/39\.2.°F/)).toBeVisible();
  });

  test('a sauna across Sunday midnight belongs wholly to the week that ends', async () => {
    const sauna = sessionAt('2027-01-10T23:55', { activity: 'sauna', durationSec: 900 });
    await openApp({ now: '2027-01-10T23:59', sessions: [sauna] });
    expect(text('heat-minutes')).toBe('15/57');
    await pass(20 * 60_000);
    expect(text('heat-minutes')).toBe('0/57');
  });

  test('seconds are summed, then rounded down', async () => {
    const sessions = [330, 329].map((durationSec) =>
      sessionAt('2027-01-05T07:00', { durationSec }),
    );
    await openApp({ sessions });
    expect(text('cold-minutes')).toBe('10/11');
  });
});

test('the week rule in Settings decides which weeks count', async () => {
  const sessions = ['2026-12-29', '2027-01-04', '2027-01-05'].map((day) =>
    sessionAt(`${day}T07:00`),
  );
  await openApp({ sessions, path: '/settings' });
  await tap('weekRuleMinSessions-plus');
  await tap('weekRuleMinMinutes-plus');
  expect(screen.getByText('At least 2 sessions')).toBeVisible();
  await tap('tab-TodayTab');
  await pass(100);
  expect(text('streak-count')).toBe('1');
});
