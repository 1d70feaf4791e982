import '@/__tests__/helpers/setup-cues';
import { defaultSetup, type Setup } from '@/core/timer/setup';

import { pass, takeOverClock } from './clock';
import { phone } from './phone';
import { system } from './system';

/** Not on a whole second, so that rounding shows. */
export const BEGIN_AT = new Date('2027-01-06T07:00:00.400').getTime();

/** How long an iPhone is `inactive` while it locks. */
const LOCKING_MS = 500;

// These keep nothing that a kill would clear, and loading them at each launch would be slow.
const KEPT_ACROSS_LAUNCHES = [
  'react',
  'react-native',
  'zustand',
  'drizzle-orm',
  'expo-audio',
  'expo-haptics',
  'expo-notifications',
  '@/core/calendar',
  '@/core/timer/cues',
  '@/core/timer/run',
  '@/core/timer/run-session',
  '@/core/timer/run-view',
  '@/core/timer/setup',
  '@/db/connection',
  '@/db/schema/device-values',
  '@/db/schema/profiles',
  '@/db/schema/record-versions',
  '@/db/schema/sessions',
  '@/db/upsert',
  '@/lib/i18n/i18n',
  '@/lib/navigation/navigation-ref',
];
for (const name of KEPT_ACROSS_LAUNCHES) {
  const kept = require(name);
  jest.doMock(name, () => kept);
}

function loadModules() {
  let modules;
  jest.isolateModules(() => {
    modules = {
      ...require('@/lib/load-saved-state'),
      ...require('@/lib/notices/notices'),
      ...require('@/lib/notifications/notifications'),
      ...require('@/lib/profiles/active-profile'),
      ...require('@/lib/timer/remembered-setups'),
      ...require('@/lib/timer/run-actions'),
      ...require('@/lib/timer/run-store'),
      ...require('@/lib/timer/run-tick'),
      ...require('@/lib/cues/begin-with-cues'),
      ...require('@/lib/cues/readiness'),
      ...require('@/lib/cues/reconcile'),
      ...require('@/lib/cues/session-sound'),
      ...require('@/lib/cues/sound-check'),
      ...require('@/lib/cues/sound-check-store'),
      ...require('@/lib/cues/start-cues'),
    };
  });
  return modules;
}

/** What the running app exports below its screens. Each launch fills it with fresh modules. */
export const app: any = {};

/** Starts the app from cold. In the background it starts nothing, as for a headless task. */
export async function launch(appState: 'active' | 'background' = 'active') {
  phone.startProcess(appState);
  Object.assign(app, loadModules());
  await app.loadSavedState();
  if (appState === 'active') app.stopCues = app.startCues();
  await pass(0);
}

/** Switches on a phone that keeps its own time, with the app open. */
export async function switchOn(
  os: 'ios' | 'android',
  settings: Partial<typeof phone.settings> = {},
) {
  phone.reset(os);
  Object.assign(phone.settings, settings);
  takeOverClock(BEGIN_AT);
  await launch();
}

export async function begin(setup: Partial<Setup> = {}) {
  const activity = setup.activity ?? 'ice_bath';
  await app.beginWithCues({ ...defaultSetup(activity), targetSec: 120, ...setup });
  await pass(0);
}

/** True milliseconds since the phone was switched on. */
export const trueTime = () => Date.now() - system.clockShiftMs - BEGIN_AT;

/** Lets time pass until this many seconds after the phone was switched on. */
export const until = (seconds: number) => pass(Math.round(seconds * 1000) - trueTime());

export const lock = () => phone.lock(LOCKING_MS);

export async function unlock() {
  phone.unlock();
  await pass(0);
}

/** What was heard, as `halfway 60`. */
export const heard = () => phone.heard.map(({ sound, at }) => `${sound} ${(at - BEGIN_AT) / 1000}`);
