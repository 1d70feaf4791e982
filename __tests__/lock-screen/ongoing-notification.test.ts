import '@/__tests__/helpers/setup-lock-screen';
import { disk } from '@/__tests__/helpers/fake-sqlite';

import { expoNotifications as mockNotifications, pressOf, shade } from './android-shade';
import { BEGIN, currentNotice, currentRun, goTo, launch, newProcess } from './app-process';

jest.mock('expo-notifications', () => mockNotifications);

const ongoing = () => shade.posted.get('ongoing');
const buttonTitles = () => ongoing().buttons.map(({ buttonTitle }) => buttonTitle);
const alarmSeconds = () => [...shade.alarms.values()].map((date) => (date - BEGIN) / 1000);

function press(title) {
  const button = ongoing().buttons.find(({ buttonTitle }) => buttonTitle === title);
  return pressOf(button.identifier, ongoing());
}

function kill() {
  shade.listeners.clear();
  newProcess('android');
}

async function begun() {
  const app = await launch('android');
  await app.begin();
  await require('@/lib/cues/reconcile').reconcileCues();
  return app;
}

test('Begin posts a quiet, lasting notification whose buttons need no unlocking', async () => {
  await begun();
  expect(ongoing().content).toMatchObject({
    title: 'Ice bath',
    body: 'Time’s up at 08:02:00',
    sound: false,
    sticky: true,
    autoDismiss: false,
  });
  expect(ongoing().channel).toMatchObject({
    sound: null,
    enableVibrate: false,
    importance: mockNotifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: mockNotifications.AndroidNotificationVisibility.PUBLIC,
  });
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
  expect(ongoing().buttons.map(({ options }) => options.opensAppToForeground)).toEqual([
    false,
    false,
  ]);
});

test('with the app killed, each button changes the run and its cues before the task ends', async () => {
  await begun();
  expect(alarmSeconds()).toEqual([60, 120, 180]);

  kill();
  await goTo(30);
  await press('Pause').toTask();
  expect(alarmSeconds()).toEqual([]);
  expect(ongoing().content.body).toBe('Paused at 0:30 of 2:00');
  expect(buttonTitles()).toEqual(['Resume', 'Finish']);

  kill();
  await goTo(50);
  await press('Resume').toTask();
  expect(alarmSeconds()).toEqual([80, 140, 200]);
  expect(ongoing().content.body).toBe('Time’s up at 08:02:20');

  kill();
  await goTo(150);
  await press('Finish').toTask();
  expect([shade.posted.size, shade.alarms.size]).toEqual([0, 0]);

  await launch('android');
  expect(currentRun()).toMatchObject({ status: 'finished', ranMs: 130_000 });
});

test('with the app in front, a press reaches only the listener', async () => {
  await begun();
  await press('Pause').toListeners();
  expect(currentRun().status).toBe('paused');
  expect(buttonTitles()).toEqual(['Resume', 'Finish']);
});

test('a press that reaches the task and the listener together counts once', async () => {
  await begun();
  const pause = press('Pause');
  await Promise.all([pause.toTask(), pause.toListeners()]);
  expect(currentRun()).toMatchObject({ status: 'paused', revision: 2 });
});

test.each([
  ['Pause', 'Resume', (app) => app.act('resumeRun')],
  ['Finish', 'undoing it', (app) => app.act('undoFinish')],
  ['Finish', 'the next Begin', (app) => app.begin()],
])('%s, arriving again after %s, changes nothing', async (title, _after, carryOn) => {
  const app = await begun();
  await goTo(30);
  const stale = press(title);
  await stale.toTask();
  await carryOn(app);
  const run = currentRun();
  await stale.toListeners();
  expect(currentRun()).toBe(run);
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
});

test('a tap on the body, a button elsewhere and a push message leave the run alone', async () => {
  await begun();
  const run = currentRun();
  await pressOf('expo.modules.notifications.actions.DEFAULT', ongoing()).toListeners();
  await pressOf('finish', { ...ongoing(), identifier: 'plan:1' }).toTask();
  const [task] = require('expo-task-manager').definedTasks.values();
  await task({ data: { notification: null, data: {} } });
  expect(currentRun()).toBe(run);
});

test.each([
  ['at launch', () => launch('android')],
  ['by any of its buttons', () => press('Pause').toTask()],
])('a notification that outlived its run is cleared %s', async (_when, wake) => {
  const app = await begun();
  app.stop();
  expect(shade.listeners.size).toBe(0);
  await app.act('discardRun');
  expect(shade.posted.size).toBe(1);
  kill();
  await wake();
  expect(shade.posted.size).toBe(0);
});

test('it appears on return from allowing notifications', async () => {
  shade.permitted = false;
  const app = await begun();
  await app.moveTo('background');
  shade.permitted = true;
  await app.moveTo('active');
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
});

test('a press that cannot be saved is shown, and the run and its cues carry on', async () => {
  await begun();
  disk.failing = /insert/i;
  await press('Pause').toListeners();
  expect(currentNotice().message).toContain('disk is full');
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
  expect(alarmSeconds()).toEqual([60, 120, 180]);
});
