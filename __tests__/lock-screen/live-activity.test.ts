import { iosLockScreen } from '@/__tests__/helpers/setup-lock-screen';
import config from '@/app.config';
import { kindTone } from '@/constants/theme';

import { BEGIN, currentNotice, currentRun, goTo, launch } from './app-process';

const at = (seconds) => BEGIN + seconds * 1000;

function shown() {
  expect(iosLockScreen.activities).toHaveLength(1);
  return iosLockScreen.activities[0];
}

test('Begin starts a countdown that goes stale at the target and opens the timer', async () => {
  const app = await launch('ios');
  await app.begin();
  expect(shown()).toMatchObject({
    url: `${config.scheme}://timer`,
    staleDate: new Date(at(120)),
    props: {
      title: 'Ice bath',
      body: 'Time’s up at 08:02:00',
      symbol: 'snowflake',
      ground: kindTone.cold.solid,
      clock: { from: at(0), to: at(120) },
    },
  });
  expect(typeof iosLockScreen.layout).toBe('string');
});

test('Pause freezes it, Resume moves its end, and Finish clears it', async () => {
  const app = await launch('ios');
  await app.begin();
  await goTo(30.4);
  await app.act('pauseRun');
  expect(shown().props).toMatchObject({ body: 'Paused at 0:30 of 2:00', clock: '1:30' });
  expect(shown().staleDate).toBeUndefined();

  await goTo(50.4);
  await app.act('resumeRun');
  expect(shown().props.clock).toEqual({ from: at(20), to: at(140) });

  await app.act('finishRun');
  expect(iosLockScreen.activities).toEqual([]);
  await app.act('undoFinish');
  expect(shown().props.clock.to).toBe(at(140));
});

test('a lead-in is not part of the countdown, and a pause in overtime leaves 0:00', async () => {
  const app = await launch('ios');
  await app.begin({ leadInSec: 30 });
  expect(shown().props.clock).toEqual({ from: at(30), to: at(150) });
  await app.act('pauseRun');
  expect(shown().props.clock).toBe('2:00');
  await app.act('resumeRun');
  await goTo(170);
  await app.act('pauseRun');
  expect(shown().props).toMatchObject({ body: 'Paused at 2:20 of 2:00', clock: '0:00' });
});

test('contrast counts down the whole run, which "next phase" shortens', async () => {
  const app = await launch('ios');
  await app.begin({
    activity: 'contrast',
    rounds: 2,
    heatSec: 600,
    coldSec: 60,
    changeoverSec: 30,
  });
  expect(shown().props.clock).toEqual({ from: at(0), to: at(1410) });
  await goTo(100);
  await app.act('goToNextPhase');
  expect(shown().props.clock.to).toBe(at(910));
});

test('after a kill, the app takes over the activity that is already there', async () => {
  await (await launch('ios')).begin();
  const first = shown();
  await goTo(90);
  await launch('ios');
  expect(shown()).toBe(first);
  expect(first.props.clock.to).toBe(at(120));
});

test('one that outlived its run is cleared at launch', async () => {
  const app = await launch('ios');
  await app.begin();
  app.stop();
  await app.act('finishRun');
  expect(iosLockScreen.activities).toHaveLength(1);
  await launch('ios');
  expect(iosLockScreen.activities).toEqual([]);
});

test('locking does not redraw it', async () => {
  const app = await launch('ios');
  await app.begin();
  const { props } = shown();
  await goTo(5);
  await app.moveTo('background');
  await app.act('saveProgress');
  expect(shown().props).toBe(props);
});

test('if the phone was locked before it could start, it starts at unlock', async () => {
  const app = await launch('ios');
  await app.moveTo('background');
  await app.begin();
  expect([iosLockScreen.activities, currentNotice()]).toEqual([[], null]);
  await app.moveTo('active');
  expect(shown().props.clock.to).toBe(at(120));
});

test('turning Live Activities off is a choice, not a failure', async () => {
  iosLockScreen.activitiesEnabled = false;
  await (await launch('ios')).begin();
  expect([iosLockScreen.activities, currentNotice()]).toEqual([[], null]);
});

test('any other refusal is shown, and the run carries on', async () => {
  iosLockScreen.startFailure = 'Too many activities';
  await (await launch('ios')).begin();
  expect(currentNotice()).toEqual({
    message: 'The timer could not be shown on the lock screen: Too many activities',
    failed: true,
  });
  expect(currentRun().status).toBe('running');
});
