import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { app, begin, heard, lock, switchOn, unlock, until } from '@/__tests__/helpers/phone/app';
import { pass } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';

function problems() {
  const { result, unmount } = renderHook(() => app.useCueProblems());
  const found = result.current;
  unmount();
  return found;
}

const problemIds = () => problems().map(({ id }) => id);
const timesAsked = (call) => system.calls.filter((name) => name === call).length;

beforeEach(() => jest.clearAllMocks());

describe('problems', () => {
  test.each([
    ['ios', {}, []],
    ['ios', { permission: 'provisional' }, ['permission']],
    ['ios', { allowsSound: false }, ['soundOff']],
    ['android', { interruptionFilter: 4 }, []],
    ['android', { notificationsEnabled: false }, ['permission']],
    ['android', { exactAlarms: false, interruptionFilter: 3 }, ['exactAlarms', 'doNotDisturb']],
  ] as const)('%s with %j has %j', async (os, settings, expected) => {
    await switchOn(os, settings);
    expect(problemIds()).toEqual(expected);
  });

  test.each([
    ['ios', { permission: 'undetermined' }],
    ['android', { permission: 'undetermined' }],
    ['android', { exactAlarms: false }],
  ] as const)('on %s, the fix for %j asks and clears it', async (os, settings) => {
    await switchOn(os, settings);
    await app.fixCueProblem(problems()[0]);
    expect(problemIds()).toEqual([]);
  });

  test.each([
    ['ios', { permission: 'denied' }, 'openSettings'],
    ['ios', { allowsSound: false }, 'openSettings'],
    ['android', { notificationsEnabled: false }, 'openSettings'],
    ['android', { interruptionFilter: 2 }, 'sendIntent'],
  ] as const)('on %s, the fix for %j leads to the settings', async (os, settings, call) => {
    await switchOn(os, settings);
    await app.fixCueProblem(problems()[0]);
    expect(Linking[call]).toHaveBeenCalledTimes(1);
  });

  test.each([{ importance: 4 }, { sound: null }])(
    'a channel changed to %j is noticed on return, and re-arming cannot undo it',
    async (change) => {
      await switchOn('android');
      await begin();
      lock();
      Object.assign(system.channels.get('times_up_v1'), change);
      await unlock();
      expect(problemIds()).toEqual(['channelMuted']);
    },
  );

  test.each(['schedule', 'list'])('a refused %s is shown, and can be retried', async (call) => {
    await switchOn('ios', { failingCalls: new RegExp(call) });
    await begin();
    expect(app.savedRun.get().status).toBe('running');
    expect(problems()).toMatchObject([{ id: 'notScheduled', cause: `${call} was refused` }]);
    phone.settings.failingCalls = null;
    await app.fixCueProblem(problems()[0]);
    expect(problemIds()).toEqual([]);
    expect(phone.pending).toHaveLength(3);
  });

  test('without permission, a refusal to schedule is put down to that', async () => {
    await switchOn('ios', { permission: 'denied', failingCalls: /schedule/ });
    await begin();
    expect(problemIds()).toEqual(['permission']);
  });
});

describe('Begin', () => {
  test('saves the run before a slow system has answered anything', async () => {
    await switchOn('android', { permission: 'undetermined', exactAlarms: false, callMs: 2000 });
    await begin();
    expect(app.savedRun.get().status).toBe('running');
    await until(40);
    lock();
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test('asks for exact alarms only once', async () => {
    await switchOn('android', { exactAlarms: false, allowsWhenAsked: false });
    await begin();
    await app.discardRun();
    await begin();
    expect(timesAsked('requestExactAlarms')).toBe(1);
  });
});

describe.each(['ios', 'android'] as const)('the sound check on %s', (os) => {
  const step = () => app.useSoundCheck.getState().step;

  beforeEach(async () => {
    await switchOn(os, { permission: 'undetermined' });
    await app.startSoundCheck();
    await pass(0);
  });

  test('sounds a real cue in 10 s, then asks', async () => {
    expect(step()).toBe('waiting');
    lock();
    await until(15);
    await unlock();
    expect(phone.heard).toMatchObject([{ by: 'system' }]);
    expect(heard()).toEqual(['halfway 10']);
    expect(step()).toBe('asking');
    app.answerSoundCheck(true);
    expect(step()).toBe('heard');
  });

  test('on "no" says what to change', () => {
    app.answerSoundCheck(false);
    expect(step()).toBe('missed');
    expect(app.soundCheckAdvice()[0]).toMatch(os === 'ios' ? /ringer volume/ : /alarm volume/);
  });

  test('proves nothing unless the phone was locked', async () => {
    await until(11);
    expect(step()).toBe('notLocked');
  });

  test('is called off by Begin', async () => {
    await begin();
    lock();
    await until(30);
    expect(heard()).toEqual([]);
    expect(step()).toBe('idle');
  });
});
