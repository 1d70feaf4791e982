import { addEvent, catchUp, releaseClock, removeEvents } from './clock';
import { dropAlarms, restoreAlarms } from './delivery';
import { followAppState } from './fake-audio';
import { DEFAULT_ACTION_IDENTIFIER } from './fake-notifications';
import { newProcess, resetSystem, system } from './system';

function setAppState(state: string) {
  catchUp();
  if (!system.process || system.appState === state) return;
  system.appState = state;
  if (state === 'background') system.leftFrontAt = Date.now();
  followAppState(state);
  for (const listener of [...system.process.appStateListeners]) listener(state);
}

/**
 * A simulated phone below the app's real notification and audio code. Every test starts with an
 * iPhone in front that allows notifications.
 */
export const phone = {
  /** Change these directly, as the user would in the system's settings. */
  get settings() {
    return system.settings;
  },
  /** Each sound so far: its cue's kind, its time, and whether the app or the system made it. */
  get heard() {
    catchUp();
    return system.heard;
  },
  /** The notifications that the system is holding, and those that it shows. */
  get pending() {
    catchUp();
    return [...system.pending.values()].map(({ request }) => request);
  },
  get presented() {
    catchUp();
    return [...system.presented.values()];
  },

  reset(os: 'ios' | 'android' = 'ios') {
    releaseClock();
    if (system.os !== os) require('react-native').Platform.OS = os;
    resetSystem();
    system.os = os;
  },

  /** An iPhone is `inactive` on its way to being locked, for `inactiveMs` of the phone's own clock. */
  lock(inactiveMs = 0) {
    if (system.appState !== 'active') return;
    if (system.os === 'ios') setAppState('inactive');
    if (system.os === 'android' || inactiveMs === 0) return setAppState('background');
    const run = () => system.appState === 'inactive' && setAppState('background');
    addEvent({ kind: 'system', at: Date.now() + inactiveMs, run });
  },

  unlock: () => setAppState('active'),

  kill() {
    removeEvents(({ kind }) => kind !== 'system');
    system.process = null;
    system.appState = 'background';
  },

  /** Only Android has one. On an iPhone it is a kill. */
  forceStop() {
    phone.kill();
    if (system.os === 'android') dropAlarms();
  },

  reboot() {
    phone.forceStop();
    system.presented.clear();
    if (system.os === 'android') restoreAlarms();
  },

  /** Gives the app a new process: in front, or in the background for a task. */
  startProcess(appState: 'active' | 'background' = 'active') {
    phone.kill();
    Object.assign(system, { process: newProcess(), appState, leftFrontAt: Date.now() });
  },

  /** Taps a notification or one of its buttons. */
  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const response = { actionIdentifier, notification: { date: Date.now(), request } };
    system.process!.lastTap = response;
    for (const listener of [...system.process!.tapListeners]) listener(response);
  },
};
