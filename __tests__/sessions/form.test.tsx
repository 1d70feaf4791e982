import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerDialogs, fill, openApp, pass, pick, tap } from '@/__tests__/helpers/app';
import { disk } from '@/__tests__/helpers/fake-sqlite';
import { phone } from '@/__tests__/helpers/phone/phone';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { readLatestSessions } from '@/lib/sessions/session-reads';

const valueOf = (testId) => screen.getByTestId(testId).props.value;
const saved = async () => (await readLatestSessions(1))[0];

async function save(fields = {}) {
  for (const [name, text] of Object.entries(fields)) await fill(`field-${name}`, text);
  await tap('session-save');
}

test('every field is saved', async () => {
  await openApp({ path: '/log' });
  await tap('activity-nature_swim');
  await pick('field-start', '2027-01-05T07:30');
  await tap('feel-4');
  await tap('visibility-private');
  await fill('field-air', '7,5');
  await tap('Above or below zero: Air (°C)');
  await save({ duration: '1:30', water: '0', note: ' Ice on the ladder ' });
  expect(await saved()).toMatchObject({
    activity: 'nature_swim',
    startedAt: Date.parse('2027-01-05T06:30Z'),
    utcOffsetMin: 60,
    durationSec: 90,
    waterTemp: 0,
    airTemp: -750,
    saunaTemp: null,
    feel: 4,
    note: 'Ice on the ladder',
    visibility: 'private',
    source: 'manual',
  });
});

test.each([
  ['duration', '3:00:01', /1 second to 3 hours/],
  ['duration', '0:00', /1 second to 3 hours/],
  ['duration', 'a while', /such as 2:30/],
  ['water', '-2.1', /Water must be a number from −2.0.°C to 40.0.°C/],
  ['water', 'icy', /Water must be a number/],
  ['air', '61', /Air must be/],
  ['note', 'x'.repeat(501), /500 characters/],
])('a bad %s gets its message and stays as typed', async (field, text, message) => {
  await openApp({ path: '/log' });
  await save({ duration: '2:00', [field]: text });
  expect(screen.getByText(message)).toBeVisible();
  expect(valueOf(`field-${field}`)).toBe(text);
  expect(await saved()).toBeUndefined();
});

test('a session cannot start in the future', async () => {
  await openApp({ path: '/log' });
  await pick('field-start', '2027-01-06T12:01');
  await save({ duration: '2:00' });
  expect(screen.getByText('A session cannot start in the future.')).toBeVisible();
});

test('40.0 °F comes back as 40.0, and bounds are given in °F', async () => {
  await openApp({ path: '/log', settings: { units: 'F' } });
  await save({ duration: '2:00', water: '20' });
  expect(screen.getByText(/from 28.4.°F to 104.0.°F/)).toBeVisible();
  await save({ water: '40.0' });
  expect(screen.getByTestId('session-row')).toHaveTextContent(/40.0.°F/);
});

test('editing the note moves neither a start in another zone nor a temperature in the other unit', async () => {
  const tokyo = sessionAt('2027-01-04T23:30:45', {
    utcOffsetMin: 540,
    waterTemp: 430,
    airTemp: 100,
  });
  await openApp({ sessions: [tokyo], settings: { units: 'F' } });
  await tap('session-row');
  await save({ note: 'Away' });
  expect(await saved()).toEqual({ ...tokyo, note: 'Away' });

  await tap('session-row');
  await pick('field-start', '2027-01-05T08:00');
  await save();
  expect(await saved()).toMatchObject({
    startedAt: Date.parse('2027-01-05T08:00+09:00'),
    utcOffsetMin: 540,
  });
});

test('contrast rounds can be logged afterwards and edited', async () => {
  await openApp({ path: '/log' });
  await tap('activity-contrast');
  await tap('add-round');
  await save({ 'round-0': '10:00', 'round-1': '1:00' });
  expect(screen.getAllByText(/1 second to 3 hours/)).toHaveLength(1);
  await save({ 'round-2': '5:00' });
  expect(screen.getByTestId('heat-minutes')).toHaveTextContent('15/57');

  await tap('session-row');
  await tap('Remove: Sauna 2');
  await tap('field-round-1-plus');
  await save();
  expect(await saved()).toMatchObject({
    durationSec: 665,
    rounds: [
      { phase: 'heat', durationSec: 600 },
      { phase: 'cold', durationSec: 65 },
    ],
  });
});

test('holding a stepper speeds it up, and letting go stops it', async () => {
  await openApp({ path: '/log?durationSec=60&waterTemp=400' });
  const holdForASecond = async () => {
    const before = Number(valueOf('field-water'));
    for (let step = 0; step < 50; step++) await act(() => jest.advanceTimersByTimeAsync(20));
    return Number(valueOf('field-water')) - before;
  };
  fireEvent(screen.getByTestId('field-water-plus'), 'longPress');
  const [first, second] = [await holdForASecond(), await holdForASecond()];
  expect(second).toBeGreaterThan(2 * first);
  fireEvent(screen.getByTestId('field-water-plus'), 'pressOut');
  expect(await holdForASecond()).toBe(0);
});

test('a failed save is shown and keeps the form, and a second try saves once', async () => {
  await openApp({ path: '/log' });
  disk.failing = /insert/;
  await save({ duration: '2:00' });
  expect(screen.getByTestId('notice')).toHaveTextContent(/disk is full/);
  disk.failing = null;
  await save();
  expect(screen.getAllByTestId('session-row')).toHaveLength(1);
});

test.each([
  ['no', 1],
  ['yes', 0],
])('leaving typed text asks first: %s', async (answer, forms) => {
  await openApp({ path: '/log' });
  await fill('field-note', 'Not saved');
  answerDialogs(answer);
  await act(async () => navigationRef.goBack());
  await pass();
  expect(screen.queryAllByTestId('field-note')).toHaveLength(forms);
});

test('a link to a session that is gone says so', async () => {
  await openApp({ path: '/log?id=gone' });
  expect(screen.getByText('This session is not here')).toBeVisible();
});

test("Android's date dialog sets the start", async () => {
  phone.reset('android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date('2027-01-02T12:00')));
  await openApp({ path: '/log' });
  await tap('6 Jan 2027');
  await save({ duration: '2:00' });
  expect((await saved()).startedAt).toBe(Date.parse('2027-01-02T11:00Z'));
});
