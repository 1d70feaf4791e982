import { BEGIN_AT, unlock, until } from '@/__tests__/helpers/phone/app';
import { phone } from '@/__tests__/helpers/phone/phone';
import { iosLockScreen } from '@/__tests__/helpers/setup-lock-screen';
import config from '@/app.config';
import { kindTone } from '@/constants/theme';

import { act, begin, currentNotice, currentRun, launch, onPhone } from './app-process';

onPhone('ios');

const at = (seconds) => BEGIN_AT + seconds * 1000;

function shown() {
  expect(iosLockScreen.activities).toHaveLength(1);
  return iosLockScreen.activities[0];
}

test('Begin starts a countdown that goes stale at the target and opens the timer', async () => {
  await launch();
  await begin();
  expect(shown()).toMatchObject({
    url: `${config.scheme}://timer`,
    staleDate: new Date(at(120)),
    props: {
      title: 'Ice bath',
      body: 'Time’s up at 07:02:00',
      symbol: 'snowflake',
      ground: kindTone.cold.solid,
      clock: { from: at(0), to: at(120) },
    },
  });
  expect(typeof iosLockScreen.layout).toBe('string');
});

test('Pause freezes it, Resume moves its end, and Finish clears it', async () => {
  await launch();
  await begin();
  await until(30.4);
  await act('pauseRun');
  expect(shown().props).toMatchObject({ body: 'Paused at 0:30 of 2:00', clock: '1:30' });
  expect(shown().staleDate).toBeUndefined();

  await until(50.4);
  await act('resumeRun');
  expect(shown().props.clock).toEqual({ from: at(20), to: at(140) });

  await act('finishRun');
  expect(iosLockScreen.activities).toEqual([]);
  await act('undoFinish');
  expect(shown().props.clock.to).toBe(at(140));
});

test('a lead-in is not part of the countdown, and a pause in overtime leaves 0:00', async () => {
  await launch();
  await begin({ leadInSec: 30 });
  expect(shown().props.clock).toEqual({ from: at(30), to: at(150) });
  await act('pauseRun');
  expect(shown().props.clock).toBe('2:00');
  await act('resumeRun');
  await until(170);
  await act('pauseRun');
  expect(shown().props).toMatchObject({ body: 'Paused at 2:20 of 2:00', clock: '0:00' });
});

test('contrast counts down the whole run, which "next phase" shortens', async () => {
  await launch();
  await begin({
    activity: 'contrast',
    rounds: 2,
    heatSec: 600,
    coldSec: 60,
    changeoverSec: 30,
  });
  expect(shown().props.clock).toEqual({ from: at(0), to: at(1410) });
  await until(100);
  await act('goToNextPhase');
  expect(shown().props.clock.to).toBe(at(910));
});

test('after a kill, the app takes over the activity that is already there', async () => {
  await launch();
  await begin();
  const first = shown();
  await until(90);
  await launch();
  expect(shown()).toBe(first);
  expect(first.props.clock.to).toBe(at(120));
});

test('one that outlived its run is cleared at launch', async () => {
  const stop = await launch();
  await begin();
  stop();
  await act('finishRun');
  expect(iosLockScreen.activities).toHaveLength(1);
  await launch();
  expect(iosLockScreen.activities).toEqual([]);
});

test('locking does not redraw it', async () => {
  await launch();
  await begin();
  const { props } = shown();
  await until(5);
  phone.lock();
  await act('saveProgress');
  expect(shown().props).toBe(props);
});

test('if the phone was locked before it could start, it starts at unlock', async () => {
  await launch();
  phone.lock();
  await begin();
  expect([iosLockScreen.activities, currentNotice()]).toEqual([[], null]);
  await unlock();
  expect(shown().props.clock.to).toBe(at(120));
});

test('turning Live Activities off is a choice, not a failure', async () => {
  iosLockScreen.activitiesEnabled = false;
  await launch();
  await begin();
  expect([iosLockScreen.activities, currentNotice()]).toEqual([[], null]);
});

test('any other refusal is shown, and the run carries on', async () => {
  iosLockScreen.startFailure = 'Too many activities';
  await launch();
  await begin();
  expect(currentNotice()).toEqual({
    message: 'The timer could not be shown on the lock screen: Too many activities',
    failed: true,
  });
  expect(currentRun().status).toBe('running');
});
