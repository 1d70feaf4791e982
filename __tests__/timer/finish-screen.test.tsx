import { act, screen } from '@testing-library/react-native';

import { answerDialogs, openApp, pass, tap } from '@/__tests__/helpers/app';
import { useProfile } from '@/lib/profiles/active-profile';
import { readLatestSessions } from '@/lib/sessions/session-reads';
import { finishRun } from '@/lib/timer/run-actions';
import { savedRun } from '@/lib/timer/run-store';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';

import { isShown, lockFor, openRun, part } from './screens';

async function finishAt(seconds: number) {
  await openRun();
  await lockFor(seconds);
  await tap('timer-finish');
}

async function goBack() {
  act(() => navigationRef.goBack());
  await pass();
}

test('Finish fills the form, and saving counts the session', async () => {
  await finishAt(170);
  expect(part('field-duration')).toHaveDisplayValue('2:50');
  await tap('session-save');
  expect(part('cold-minutes')).toHaveTextContent('2/11');
  expect(isShown('run-banner')).toBe(false);
  expect(await readLatestSessions(2)).toMatchObject([{ durationSec: 170, source: 'timer' }]);
});

test('Finish on the lock screen opens the form too', async () => {
  await openRun();
  await lockFor(40);
  await act(finishRun);
  await pass();
  expect(part('field-duration')).toHaveDisplayValue('0:40');
});

test('a slip can be resumed', async () => {
  await finishAt(30);
  await tap('timer-undo-finish');
  await pass(1000);
  expect(part('timer-elapsed')).toHaveTextContent('0:31');
});

test('an unsaved run waits on Today, and is deleted only after a yes', async () => {
  await finishAt(30);
  await goBack();
  expect(part('run-banner')).toHaveTextContent(/Not saved yet0:30/);
  await tap('run-banner');
  answerDialogs('no');
  await tap('session-delete');
  expect(savedRun.get()).not.toBeNull();
  answerDialogs('yes');
  await tap('session-delete');
  expect(savedRun.get()).toBeNull();
  expect(part('cold-minutes')).toHaveTextContent('0/11');
});

test('a late Finish can keep the full time', async () => {
  await finishAt(2400);
  expect(part('late-target')).toBeChecked();
  await tap('late-full');
  await tap('late-continue');
  expect(part('field-duration')).toHaveDisplayValue('40:00');
});

test('an unanswered late Finish counts for nothing, and is asked before the next run', async () => {
  await finishAt(2400);
  await goBack();
  expect(part('cold-minutes')).toHaveTextContent('0/11');
  expect(part('run-banner')).toHaveTextContent(/When did you get out\?/);
  await tap('start-sauna');
  await tap('timer-begin');
  await tap('late-continue');
  expect(part('field-duration')).toHaveDisplayValue('2:00');
});

test('another profile never sees the run, and can still begin its own', async () => {
  await openRun();
  await lockFor(2400);
  const { id } = savedRun.get()!;
  const other = { ...useProfile.getState(), id: 2, serverUrl: 'https://a.test', userId: 'b' };
  await transact((tx) => tx.insert(profiles).values(other).run());
  act(() => useProfile.setState(other));
  await tap('timer-finish');
  expect(part('notice')).toHaveTextContent(/kept for the account that began it/);
  expect(isShown('run-banner')).toBe(false);

  act(() => navigationRef.navigate('Log', { run: id }));
  await pass();
  expect(isShown('late-finish')).toBe(false);
  await tap('Go to Today');

  await tap('start-sauna');
  answerDialogs('no');
  await tap('timer-begin');
  expect(savedRun.get()).toMatchObject({ id, lateAnswer: null });
  answerDialogs('yes');
  await tap('timer-begin');
  expect(part('timer-phase')).toHaveTextContent('Sauna');
  expect(await readLatestSessions(1)).toEqual([]);
  act(() => useProfile.setState({ id: 1 }));
  expect(await readLatestSessions(1)).toMatchObject([{ id, durationSec: 120 }]);
});

test('a link to a run that is gone says so', async () => {
  await openApp({ path: '/log?run=gone' });
  expect(screen.getByText('Nothing is waiting to be saved')).toBeOnTheScreen();
});
