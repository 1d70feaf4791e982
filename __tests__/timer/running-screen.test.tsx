import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, BackHandler } from 'react-native';

import { openApp, pass, tap } from '@/__tests__/helpers/app';
import { phone } from '@/__tests__/helpers/phone/phone';
import * as clock from '@/components/timer/run-clock';
import * as text from '@/components/ui/text';
import { kindTone } from '@/constants/theme';
import { savedRun } from '@/lib/timer/run-store';

import { isShown, lockFor, openRun, part } from './screens';

afterEach(() => jest.restoreAllMocks());

test('acceptance check 2: cues sound at 1:00 and 2:00 while locked, and the time is right after', async () => {
  await openApp();
  await tap('start-ice_bath');
  await tap('target-120');
  await tap('timer-begin');
  const begunAt = Date.now();
  await lockFor(150);

  const heard = phone.heard.map(({ sound, at }) => [sound, (at - begunAt) / 1000]);
  expect(heard).toEqual([
    ['halfway', 60],
    ['times_up', 120],
  ]);
  expect(part('timer-elapsed')).toHaveTextContent('2:30');
  expect(part('timer-times-up')).toHaveTextContent(/Get out now/);
  expect(part('timer-remainder')).toHaveTextContent('0:30 over');
});

test('paused time is not counted, here or on Today', async () => {
  await openRun();
  await lockFor(30);
  await tap('timer-pause');
  await lockFor(20);
  expect(isShown('timer-paused')).toBe(true);

  await tap('timer-leave');
  expect(part('run-banner')).toHaveTextContent(/Paused0:30/);
  await tap('run-banner');
  await tap('timer-resume');
  await tap('timer-leave');
  await pass(2000);
  expect(part('run-banner')).toHaveTextContent(/Timer running0:32/);
  await lockFor(90);
  expect(part('run-banner')).toHaveTextContent(/Get out now/);
});

test('a lead-in counts down, and cancelling it keeps nothing', async () => {
  await openRun({ leadInSec: 30 });
  await pass(5000);
  expect(part('timer-stage-clock')).toHaveTextContent('0:25');
  expect(part('timer-elapsed')).toHaveTextContent('0:00');
  await tap('Cancel');
  expect(savedRun.get()).toBeNull();
  expect(isShown('timer-begin')).toBe(true);
});

test('contrast shows each round and phase in its colour', async () => {
  await openRun({ activity: 'contrast', rounds: 2, changeoverSec: 30 });
  const expectPhase = (words, kind) => {
    expect(part('timer-phase')).toHaveTextContent(words);
    expect(part('timer-running')).toHaveStyle({ backgroundColor: kindTone[kind].solid });
  };
  expectPhase('Round 1 of 2Sauna', 'heat');
  await lockFor(610);
  expectPhase('Round 1 of 2Change over', 'contrast');
  await tap('Start now');
  expectPhase('Round 1 of 2Cold', 'cold');
  await lockFor(100);
  expectPhase('Round 2 of 2Sauna', 'heat');
  expect(part('timer-stage-clock')).toHaveTextContent('0:10');
  expect(part('timer-elapsed')).toHaveTextContent('11:10');
});

test('only the clock redraws, once a second, and a screen reader hears none of it', async () => {
  const clocks = jest.spyOn(clock, 'RunClock');
  const texts = jest.spyOn(text, 'Text');
  await openRun();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  [clocks, texts, announce].forEach((spy) => spy.mockClear());

  for (let step = 0; step < 12; step++) await pass(250);

  expect(clocks).toHaveBeenCalledTimes(3);
  expect(texts.mock.calls.map(([props]) => props.children)).toEqual([
    ...['0:01', 'Target 2:00', '1:59 left'],
    ...['0:02', 'Target 2:00', '1:58 left'],
    ...['0:03', 'Target 2:00', '1:57 left'],
  ]);
  expect(announce).not.toHaveBeenCalled();
});

test('says when cues cannot sound while locked', async () => {
  phone.settings.permission = 'denied';
  await openRun();
  expect(part('cue-problem-permission')).toHaveTextContent(/only while the app is open/);
});

test('says when the cues could not be set, and tries again', async () => {
  phone.settings.failingCalls = /^schedule/;
  await openRun();
  expect(part('cue-problem-notScheduled')).toHaveTextContent(/was refused/);
  phone.settings.failingCalls = null;
  await tap('fix-notScheduled');
  expect(isShown('cue-problem-notScheduled')).toBe(false);
});

describe('the splash guard', () => {
  test('leaves nothing to tap until it is held', async () => {
    await openRun();
    await tap('timer-guard');
    fireEvent.press(part('timer-unlock'), { nativeEvent: {} });
    expect(screen.getAllByRole('button')).toHaveLength(1);
    fireEvent(part('timer-unlock'), 'longPress');
    expect(isShown('timer-finish')).toBe(true);
  });

  test('can be on from Begin, holds Android’s back gesture, and yields to a screen reader', async () => {
    phone.reset('android');
    await openApp({ path: '/timer' });
    await tap('guard-from-begin');
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await tap('timer-begin');
    expect(listen.mock.lastCall![1]({} as never)).toBe(true);
    fireEvent(part('timer-unlock'), 'accessibilityAction');
    expect(isShown('timer-finish')).toBe(true);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with reduced motion %s, starts %d animations', async (isReduced, animations) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
    await openRun();
    await tap('timer-guard');
    const timing = jest.spyOn(Animated, 'timing');
    fireEvent(part('timer-unlock'), 'pressIn');
    fireEvent(part('timer-unlock'), 'pressOut');
    expect(timing).toHaveBeenCalledTimes(animations);
  });
});
