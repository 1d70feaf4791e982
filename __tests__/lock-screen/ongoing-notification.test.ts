import { disk } from '@/__tests__/helpers/fake-sqlite';
import { heard, unlock, until } from '@/__tests__/helpers/phone/app';
import { pass } from '@/__tests__/helpers/phone/clock';
import {
  AndroidImportance,
  AndroidNotificationVisibility,
  DEFAULT_ACTION_IDENTIFIER,
} from '@/__tests__/helpers/phone/fake-notifications';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';

import { act, begin, currentNotice, currentRun, launch, onPhone, restart } from './app-process';

onPhone('android');

const ongoing = () => system.presented.get('ongoing');
const buttons = () => system.categories.get(ongoing().content.categoryIdentifier);
const buttonTitles = () => buttons().map(({ buttonTitle }) => buttonTitle);

async function runTasks(data) {
  const { definedTasks } = require('expo-task-manager');
  for (const name of system.tasks) await definedTasks.get(name)({ data, error: null });
}

/** A press, with the two ways that it can reach the app. See ExpoHandlingDelegate.kt. */
function press(title, request = ongoing()) {
  const { identifier } = buttons().find(({ buttonTitle }) => buttonTitle === title);
  const { data, ...content } = request.content;
  const unparsed = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
  return {
    toTask: () => runTasks({ actionIdentifier: identifier, notification: { request: unparsed } }),
    async toListeners() {
      phone.tap(request, identifier);
      await pass(0);
    },
  };
}

/** The app lives only until its task ends. */
async function pressWhileKilled(title) {
  restart('background');
  await press(title).toTask();
  phone.kill();
}

let stop;
beforeEach(async () => {
  stop = await launch();
  await begin();
});

test('Begin posts a quiet, lasting notification whose buttons need no unlocking', () => {
  expect(ongoing().content).toMatchObject({
    title: 'Ice bath',
    body: 'Time’s up at 07:02:00',
    sticky: true,
    autoDismiss: false,
  });
  expect(system.channels.get(ongoing().trigger.channelId)).toMatchObject({
    sound: null,
    enableVibrate: false,
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
  expect(buttons().map(({ options }) => options.opensAppToForeground)).toEqual([false, false]);
  expect(heard()).toEqual([]);
});

test('with the app killed, each button changes the run and its cues before the task ends', async () => {
  await until(30);
  await pressWhileKilled('Pause');
  expect(ongoing().content.body).toBe('Paused at 0:30 of 2:00');
  expect(buttonTitles()).toEqual(['Resume', 'Finish']);

  await until(70);
  await pressWhileKilled('Resume');
  expect(ongoing().content.body).toBe('Time’s up at 07:02:40');

  await until(170);
  await pressWhileKilled('Finish');
  expect(ongoing()).toBeUndefined();

  await until(600);
  expect(heard()).toEqual(['halfway 100', 'times_up 160']);
  await launch();
  expect(currentRun()).toMatchObject({ status: 'finished', ranMs: 130_000 });
});

test('with the app in front, a press reaches only the listener', async () => {
  await press('Pause').toListeners();
  expect(currentRun().status).toBe('paused');
  expect(buttonTitles()).toEqual(['Resume', 'Finish']);
});

test('a press that reaches the task and the listener together counts once', async () => {
  phone.lock();
  const pause = press('Pause');
  await Promise.all([pause.toTask(), pause.toListeners()]);
  expect(currentRun()).toMatchObject({ status: 'paused', revision: 2 });
});

test.each([
  ['Pause', 'Resume', () => act('resumeRun')],
  ['Finish', 'undoing it', () => act('undoFinish')],
  ['Finish', 'the next Begin', () => begin()],
])('%s, arriving again after %s, changes nothing', async (title, _after, carryOn) => {
  await until(30);
  const stale = press(title);
  await stale.toTask();
  await carryOn();
  const run = currentRun();
  await stale.toListeners();
  expect(currentRun()).toBe(run);
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
});

test('a tap on the body, a button elsewhere and a push message leave the run alone', async () => {
  const run = currentRun();
  await runTasks({
    actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
    notification: { request: ongoing() },
  });
  await press('Finish', { ...ongoing(), identifier: 'plan:1' }).toTask();
  await runTasks({ notification: null, data: {} });
  expect(currentRun()).toBe(run);
});

test.each([
  ['at launch', launch],
  ['by any of its buttons', () => pressWhileKilled('Pause')],
])('a notification that outlived its run is cleared %s', async (_when, wake) => {
  stop();
  await act('discardRun');
  expect(ongoing()).toBeDefined();
  await wake();
  expect(ongoing()).toBeUndefined();
});

test('it appears on return from allowing notifications', async () => {
  await act('discardRun');
  phone.settings.permission = 'denied';
  await begin();
  expect(ongoing()).toBeUndefined();
  phone.lock();
  phone.settings.permission = 'granted';
  await unlock();
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
});

test('a press that cannot be saved is shown, and the run and its cues carry on', async () => {
  disk.failing = /insert/i;
  await press('Pause').toListeners();
  expect(currentNotice().message).toContain('disk is full');
  expect(buttonTitles()).toEqual(['Pause', 'Finish']);
  await until(125);
  expect(heard()).toEqual(['halfway 60', 'times_up 120']);
});
