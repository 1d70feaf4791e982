import fc from 'fast-check';

import { wipeDisk } from '@/__tests__/helpers/fake-sqlite';
import {
  BEGIN_AT,
  app,
  begin,
  launch,
  lock,
  switchOn,
  trueTime,
  unlock,
} from '@/__tests__/helpers/phone/app';
import { pass } from '@/__tests__/helpers/phone/clock';
import { expectedRun } from '@/__tests__/helpers/phone/expected-run';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';
import { totalSeconds } from '@/core/sessions/session';
import { needsLateAnswer, sessionOf } from '@/core/timer/run-session';
import { readSession } from '@/lib/sessions/session-reads';

const RUNS = Number(process.env.CUE_RUNS ?? 60);
const SEED = Number(process.env.CUE_SEED ?? 1);

/** The least time that a person takes between two touches, and to kill and reopen an app. */
const TOUCH_MS = 600;
const REOPEN_MS = 1500;

const between = (min, max) => fc.integer({ min, max });
const offOr = (min, max) => fc.oneof(fc.constant(0), between(min, max));

const scenario = fc.record({
  os: fc.constantFrom('ios', 'android'),
  withSessionSound: fc.boolean(),
  settings: fc.record({
    callMs: offOr(1, 60),
    audioStartMs: offOr(1, 200),
    // When off, the user grants it just after Begin, with the first alarms already set.
    exactAlarms: fc.boolean(),
    allowsWhenAsked: fc.constant(false),
  }),
  setup: fc.record({
    activity: fc.constantFrom('ice_bath', 'sauna', 'contrast', 'contrast'),
    targetSec: between(8, 150),
    leadInSec: offOr(10, 30),
    rounds: between(1, 6),
    heatSec: between(8, 60),
    coldSec: between(8, 40),
    changeoverSec: offOr(5, 20),
  }),
  steps: fc.array(
    fc.record({
      // Races live next to a cue, so most steps are aimed there.
      wait: fc.oneof(
        fc.record({ fromCue: fc.constant(false), ms: between(0, 40_000) }),
        fc.record({ fromCue: fc.constant(true), ms: between(-3500, 3500) }),
        fc.record({ fromCue: fc.constant(true), ms: between(-300, 300) }),
      ),
      action: fc.constantFrom('pause', 'resume', 'resume', 'next', 'lock', 'open', 'kill', 'slip'),
    }),
    { maxLength: 14, size: 'max' },
  ),
  lastWaitMs: between(0, 200_000),
  answer: fc.constantFrom('target', 'full'),
});

async function play({ os, withSessionSound, settings, setup, steps, lastWaitMs }) {
  wipeDisk();
  await switchOn(os, settings);
  await app.sessionSound.set(withSessionSound);
  await begin(setup);
  const expected = expectedRun(setup);

  async function wait(ms) {
    await pass(ms);
    expected.advanceTo(trueTime());
  }
  const open = () => (system.process ? unlock() : launch());
  async function tap(inApp, inModel) {
    await open();
    await inApp();
    inModel();
  }
  const actions = {
    open,
    lock,
    pause: () => tap(() => app.pauseRun(), expected.stop),
    resume: () => tap(() => app.resumeRun(), expected.resume),
    next: () => tap(() => app.goToNextPhase(), expected.nextPhase),
    async kill() {
      lock();
      await wait(TOUCH_MS);
      phone.kill();
      await wait(REOPEN_MS);
    },
    async slip() {
      if (expected.isInLeadIn()) return;
      await tap(() => app.finishRun(), expected.stop);
      await wait(TOUCH_MS);
      await tap(() => app.undoFinish(), expected.resume);
    },
  };

  if (!settings.exactAlarms) {
    await wait(TOUCH_MS);
    lock();
    await wait(TOUCH_MS);
    phone.settings.exactAlarms = true;
    await unlock();
  }
  for (const step of steps) {
    await wait(Math.max(TOUCH_MS, step.wait.ms + (step.wait.fromCue ? expected.msToNextCue() : 0)));
    await actions[step.action]();
  }
  await wait(TOUCH_MS + lastWaitMs);
  await tap(() => app.finishRun(), expected.stop);
  await wait(TOUCH_MS);
  lock();
  await wait(3_600_000);
  return expected;
}

function checkCues(expected, allowedMs) {
  const unexplained = phone.heard.map(({ sound, at }) => ({ sound, at: at - BEGIN_AT }));
  const missed = expected.cues.filter((cue) => {
    const latest = Math.min(cue.at + allowedMs, cue.stoppedAt);
    const index = unexplained.findIndex(
      ({ sound, at }) => sound === cue.sound && at >= cue.at && at <= latest,
    );
    if (index >= 0) unexplained.splice(index, 1);
    // A touch that comes before a cue has had its time may silence it.
    return index < 0 && cue.nextTapAt > cue.at + allowedMs;
  });
  expect({ missed, unexplained }).toEqual({ missed: [], unexplained: [] });
}

async function checkSaved(expected, activity, answer) {
  await unlock();
  if (expected.isInLeadIn()) return expect(app.savedRun.get()).toBeNull();
  expect(needsLateAnswer(app.savedRun.get())).toBe(expected.isLate());
  const run = await app.answerLateFinish(answer);
  await app.saveRunAsSession(sessionOf(run, Date.now()));
  const stays = expected.stays(!expected.isLate() || answer === 'full');
  expect(await readSession(run.id)).toMatchObject({
    durationSec: Math.max(1, totalSeconds(stays)),
    rounds: activity === 'contrast' ? stays : [],
  });
}

test(
  'in random runs each cue sounds once and on time, none after a stop, and the saved time is right',
  () =>
    fc.assert(
      fc.asyncProperty(scenario, async (given) => {
        const expected = await play(given);
        const hasBackstop = given.os === 'ios' && given.withSessionSound;
        checkCues(expected, hasBackstop ? 3000 + given.settings.callMs : 1000);
        await checkSaved(expected, given.setup.activity, given.answer);
      }),
      { seed: SEED, numRuns: RUNS, endOnFailure: true },
    ),
  60_000 + RUNS * 1000,
);
