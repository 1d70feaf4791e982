import { setImmediate } from 'node:timers/promises';

import { system } from './system';

/** iOS lets an app run this long after it has left the front. */
const IOS_GRACE_MS = 1000;

type Event = {
  at: number;
  run: (at: number) => void;
  /** `timer` and `reply` are the app's JavaScript, and wait while it is frozen. */
  kind: 'system' | 'timer' | 'reply';
  /** Set for a time of day, rather than after an interval. */
  byWallClock?: boolean;
};

const real = { setTimeout, clearTimeout, now: Date.now, performance };
let now = 0;
let uptimeMs = 0;

export function addEvent(event: Event) {
  system.events.push(event);
  return event;
}

export function removeEvents(matches: (event: Event) => boolean) {
  system.events = system.events.filter((event) => !matches(event));
}

function canRun({ kind }: Event, at: number) {
  if (kind === 'system' || system.appState !== 'background') return true;
  // Android stops timers in the background even while audio plays, and still delivers replies.
  if (system.os === 'android') return kind === 'reply';
  const { audioMode, players } = system.process!;
  const playsAudio = audioMode.shouldPlayInBackground && [...players].some((each) => each.playing);
  return playsAudio || at - system.leftFrontAt < IOS_GRACE_MS;
}

function takeNextEvent(until: number) {
  let next: Event | undefined;
  for (const event of system.events) {
    if (event.at > until || (next && next.at <= event.at)) continue;
    if (canRun(event, Math.max(event.at, Date.now()))) next = event;
  }
  removeEvents((event) => event === next);
  return next;
}

/** Under any other clock, such as jest's, delivers what has fallen due since the last look. */
export function catchUp() {
  if (Date.now !== ownNow) for (let next; (next = takeNextEvent(Date.now()));) next.run(next.at);
}

const ownNow = () => now;

/** Replaces `Date.now`, `performance.now` and `setTimeout`, so that only `pass` moves time. */
export function takeOverClock(startAt: number) {
  now = startAt;
  uptimeMs = 0;
  Date.now = ownNow;
  Object.assign(globalThis, {
    performance: { now: () => uptimeMs },
    setTimeout: (run, ms = 0) => addEvent({ kind: 'timer', at: now + Math.max(0, ms), run }),
    clearTimeout: (timer) => removeEvents((event) => event === timer),
  });
}

export function releaseClock() {
  if (Date.now !== ownNow) return;
  const { now: realNow, ...globals } = real;
  Date.now = realNow;
  Object.assign(globalThis, globals);
}

function moveTo(time: number) {
  // Uptime stops while a phone sleeps.
  if (system.appState !== 'background') uptimeMs += Math.max(0, time - now);
  now = Math.max(now, time);
}

/** Lets time pass, running each event and every promise that follows from it. */
export async function pass(ms: number) {
  const until = now + ms;
  await setImmediate();
  for (let next; (next = takeNextEvent(until)); await setImmediate()) {
    moveTo(next.at);
    next.run(now);
  }
  moveTo(until);
}

export function shiftClock(ms: number) {
  now += ms;
  system.clockShiftMs += ms;
  system.leftFrontAt += ms;
  for (const event of system.events) if (!event.byWallClock) event.at += ms;
}

/** Runs `work` after a delay. With none it needs no clock, so it works under jest's timers too. */
export function later(ms: number, work: () => void) {
  if (ms === 0) void Promise.resolve().then(work);
  else addEvent({ kind: 'reply', at: Date.now() + ms, run: work });
}

/** A call into a native module, as slow or as broken as the settings say. */
export function nativeCall<Args extends any[], Result>(name, work: (...args: Args) => Result) {
  return (...args: Args) =>
    new Promise<Result>((resolve, reject) => {
      system.calls.push(name);
      later(system.settings.callMs, () => {
        try {
          if (system.settings.failingCalls?.test(name)) throw new Error(`${name} was refused`);
          resolve(work(...args));
        } catch (error) {
          reject(error);
        }
      });
    });
}
