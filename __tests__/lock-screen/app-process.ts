import { defaultSetup } from '@/core/timer/setup';

/** 08:00:00 in Oslo. */
export const BEGIN = Date.parse('2027-01-06T07:00:00Z');

/** Lets every pending promise finish. */
export const settle = () => jest.advanceTimersByTimeAsync(0);
export const goTo = (seconds) => jest.advanceTimersByTimeAsync(BEGIN + seconds * 1000 - Date.now());

beforeEach(() => jest.useFakeTimers({ now: BEGIN }));
afterEach(() => jest.useRealTimers());

/** A new process with nothing in memory, as after a kill. Only the start-up import has run. */
export function newProcess(os) {
  jest.resetModules();
  const { AppState, Platform } = require('react-native');
  const listeners = new Set<(state) => void>();
  Platform.OS = os;
  AppState.currentState = 'background';
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  require('@/lib/lock-screen/background-task');

  return async function moveTo(state) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
    await settle();
  };
}

/** Opens the app in a new process, with the lock screen following its run. */
export async function launch(os) {
  const moveTo = newProcess(os);
  await moveTo('active');
  await require('@/lib/load-saved-state').loadSavedState();
  const { startLockScreen } =
    os === 'ios'
      ? require('@/lib/lock-screen/start-lock-screen')
      : require('@/lib/lock-screen/start-lock-screen.android');
  const stop = startLockScreen();
  await settle();

  const actions = require('@/lib/timer/run-actions');
  const act = async (name, ...args) => {
    await actions[name](...args);
    await settle();
  };
  return {
    stop,
    moveTo,
    act,
    begin: ({ activity = 'ice_bath', ...setup } = {} as any) =>
      act('beginRun', { ...defaultSetup(activity), targetSec: 120, ...setup }),
  };
}

export const currentRun = () => require('@/lib/timer/run-store').savedRun.get();
export const currentNotice = () => require('@/lib/notices/notices').useNotice.getState().notice;
