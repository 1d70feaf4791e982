import '@/__tests__/helpers/setup-lock-screen';
import { BEGIN_AT } from '@/__tests__/helpers/phone/app';
import { pass, takeOverClock } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';
import { defaultSetup } from '@/core/timer/setup';

export function onPhone(os) {
  beforeEach(() => {
    phone.reset(os);
    takeOverClock(BEGIN_AT);
  });
}

/** Kills the app and gives it a new process, in which only the start-up import has run. */
export function restart(appState) {
  phone.startProcess(appState);
  jest.resetModules();
  require('react-native').Platform.OS = system.os;
  require('@/lib/lock-screen/background-task');
}

/** Opens the app, with its cues and this system's lock screen. Resolves to the latter's `stop`. */
export async function launch() {
  restart('active');
  await require('@/lib/load-saved-state').loadSavedState();
  require('@/lib/cues/start-cues').startCues();
  const { startLockScreen } =
    system.os === 'ios'
      ? require('@/lib/lock-screen/start-lock-screen')
      : require('@/lib/lock-screen/start-lock-screen.android');
  const stop = startLockScreen();
  await pass(0);
  return stop;
}

/** Does one of the run's actions, as a screen would. */
export async function act(name, ...args) {
  await require('@/lib/timer/run-actions')[name](...args);
  await pass(0);
}

export const begin = ({ activity = 'ice_bath', ...setup } = {} as any) =>
  act('beginRun', { ...defaultSetup(activity), targetSec: 120, ...setup });

export const currentRun = () => require('@/lib/timer/run-store').savedRun.get();
export const currentNotice = () => require('@/lib/notices/notices').useNotice.getState().notice;
