import { AccessibilityInfo } from 'react-native';

import { app, begin, heard, lock, switchOn, unlock, until } from '@/__tests__/helpers/phone/app';
import { pass } from '@/__tests__/helpers/phone/clock';
import { schedule } from '@/__tests__/helpers/phone/delivery';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';
import { navigationRef } from '@/lib/navigation/navigation-ref';

const players = () => [...system.process!.players];

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => switchOn(os));

  test('with no permission and the phone on silent, the app plays each cue with a haptic', async () => {
    Object.assign(phone.settings, { permission: 'denied', silentSwitch: true });
    await begin();
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
    expect(system.haptics).toEqual(['medium', 'error']);
    expect(system.process!.audioMode.interruptionMode).toBe('duckOthers');
    expect(players()).toEqual([]);
  });

  test.each([
    ['fails', { audioFails: true }, 'halfway 60'],
    ['is refused its mode', { failingCalls: /setAudioMode/ }, 'halfway 60'],
    ['hangs', { audioStartMs: 9000 }, 'halfway 62'],
  ])('when audio %s, the notification sounds instead', async (_how, settings, expected) => {
    Object.assign(phone.settings, settings);
    await begin();
    await until(90);
    expect(heard()).toEqual([expected]);
    expect(phone.heard[0].by).toBe('system');
    expect(players()).toEqual([]);
  });

  test('a cue missed while away is never replayed', async () => {
    phone.settings.permission = 'denied';
    await begin();
    lock();
    await until(60.5);
    await unlock();
    await until(100);
    expect(heard()).toEqual([]);
  });

  test('a notification that could not be cancelled is muted after Pause', async () => {
    await begin();
    phone.settings.failingCalls = /cancel/;
    await app.pauseRun();
    await until(200);
    expect(heard()).toEqual([]);
  });

  test('Finish cuts a cue short', async () => {
    await begin();
    await until(120.5);
    expect(players()).toHaveLength(1);
    await app.finishRun();
    expect(players()).toEqual([]);
  });
});

test('the ongoing notification stands quietly', async () => {
  await switchOn('android');
  schedule({ identifier: 'ongoing', content: { title: 'Ice bath' }, trigger: null });
  await pass(0);
  expect(phone.presented).toHaveLength(1);
  expect(heard()).toEqual([]);
});

test('a screen reader hears cues and phases, and not the seconds', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  await switchOn('ios');
  announce.mockClear();
  await begin({ activity: 'contrast', rounds: 1, heatSec: 20, coldSec: 10, changeoverSec: 5 });
  await until(40);
  expect(announce.mock.calls.map(([message]) => message)).toEqual([
    'Sauna, round 1 of 1.',
    'Halfway',
    'Change to cold',
    'Changeover. The time is not counted.',
    'Start',
    'Cold, round 1 of 1.',
    'Halfway',
    'Time’s up',
  ]);
});

describe('tapping a notification', () => {
  const navigate = jest.fn();
  let onReady;
  const mount = (isReady) => {
    const addListener = (_event, listener) => ((onReady = listener), () => undefined);
    navigationRef.current = { isReady: () => isReady, navigate, addListener } as any;
  };
  const opened = () => navigate.mock.calls.map(([route]) => route);

  beforeEach(async () => {
    navigate.mockClear();
    await switchOn('android');
  });

  test.each([
    ['cue:1', undefined, ['Timer']],
    ['ongoing', undefined, ['Timer']],
    ['ongoing', 'pause', []],
    ['plan:1', undefined, []],
  ])('%s with action %s opens %j', (identifier, action, routes) => {
    mount(true);
    phone.tap({ identifier }, action);
    expect(opened()).toEqual(routes);
  });

  test('from a cold start, the timer opens once navigation is ready, and only once', () => {
    mount(false);
    app.stopCues();
    phone.tap({ identifier: 'cue:1' });
    app.startCues()();
    expect(opened()).toEqual([]);
    const ready = onReady;
    mount(true);
    ready();
    app.startCues();
    expect(opened()).toEqual(['Timer']);
  });
});

describe('the session sound', () => {
  const loops = () => players().filter(({ loop, playing }) => loop && playing);

  async function beginLocked(settings) {
    await switchOn('ios', settings);
    await app.sessionSound.set(true);
    await begin();
    lock();
  }

  test('carries cues past the silent switch, mixed with music, and ends after the last', async () => {
    await beginLocked({ silentSwitch: true });
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
    expect(loops()).toMatchObject([{ file: 'water_loop.wav' }]);
    expect(system.process!.audioMode.interruptionMode).toBe('mixWithOthers');
    await until(190);
    expect(players()).toEqual([]);
  });

  test('stops at Pause and starts again at Resume', async () => {
    await beginLocked({});
    await unlock();
    await app.pauseRun();
    expect(loops()).toHaveLength(0);
    await app.resumeRun();
    await pass(0);
    expect(loops()).toHaveLength(1);
  });

  test.each([
    ['the app is killed', () => phone.kill()],
    ['a call interrupts the loop', () => loops()[0].pause()],
    ['the cue cannot play', () => (phone.settings.audioFails = true)],
    ['the cue would be over 2 s late', () => (phone.settings.audioStartMs = 2500)],
  ])('when %s, the backstop sounds 3 s behind', async (_what, mishap) => {
    await beginLocked({});
    await until(10);
    mishap();
    await until(70);
    await unlock();
    expect(heard()).toEqual(['halfway 63']);
  });

  test('does nothing on Android', async () => {
    await switchOn('android');
    await app.sessionSound.set(true);
    await begin();
    lock();
    await until(70);
    expect(heard()).toEqual(['halfway 60']);
    expect(players()).toEqual([]);
  });
});
