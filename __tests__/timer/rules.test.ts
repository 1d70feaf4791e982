import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/core/calendar';
import { ACTIVITIES } from '@/core/sessions/session';
import { sessionSchema } from '@/core/sessions/session-schema';
import { cuesOf } from '@/core/timer/cues';
import { finish, followClock, newRun, nextPhase, pause, reopen, resume } from '@/core/timer/run';
import { lateChoices, needsLateAnswer, sessionOf, withLateAnswer } from '@/core/timer/run-session';
import { viewOf } from '@/core/timer/run-view';
import { TARGET_PRESETS, defaultSetup, invalidField, stepSetup } from '@/core/timer/setup';

const at = (seconds) => Date.UTC(2027, 0, 6) + seconds * 1000;
const CONTRAST = { activity: 'contrast', rounds: 2, heatSec: 600, coldSec: 60, changeoverSec: 30 };

function runOf(setup = {}) {
  const details = { id: randomUUID(), profileId: 1, waterTemp: 400, placeId: null };
  return newRun({ ...defaultSetup('ice_bath'), targetSec: 120, ...setup }, details, at(0));
}

const cueTimes = (run) => cuesOf(run).map(({ kind, dueAt }) => `${kind} ${(dueAt - at(0)) / 1000}`);

describe('setup', () => {
  test('every default and preset is valid', () => {
    for (const activity of ACTIVITIES) {
      const setup = defaultSetup(activity);
      for (const targetSec of [setup.targetSec, ...TARGET_PRESETS[activity]]) {
        expect(invalidField({ ...setup, targetSec })).toBeUndefined();
      }
    }
  });

  test.each([
    ['targetSec', 0],
    ['targetSec', 1.5],
    ['targetSec', NaN],
    ['targetSec', 10_801],
    ['leadInSec', 9],
    ['rounds', 7],
  ])('%s cannot be %d', (field, value) => {
    expect(invalidField({ ...defaultSetup('contrast'), [field]: value })).toBe(field);
  });

  test.each([
    ['targetSec', 55, 1, 60],
    ['targetSec', 60, 1, 75],
    ['targetSec', 60, -1, 55],
    ['targetSec', 300, -1, 285],
    ['targetSec', 300, 1, 360],
    ['targetSec', 37, -1, 35],
    ['targetSec', 5, -1, 5],
    ['leadInSec', 0, 1, 10],
    ['leadInSec', 10, -1, 0],
    ['leadInSec', 0, -1, 0],
    ['leadInSec', 600, 1, 600],
    ['rounds', 1, -1, 1],
    ['rounds', 5, 1, 6],
  ] as const)('%s at %d stepped by %d is %d', (field, value, direction, expected) => {
    expect(stepSetup(field, value, direction)).toBe(expected);
  });
});

describe('the view', () => {
  test('a changeover names what comes next, and counts for nothing', () => {
    expect(viewOf(runOf(CONTRAST), at(700))).toMatchObject({
      stage: 'changeover',
      phase: 'heat',
      round: 2,
      rounds: 2,
      elapsedSec: 660,
      targetSec: 1320,
      stageLeftSec: 20,
      hasNextPhase: true,
      endsAt: at(1410),
    });
  });

  test('overtime goes on counting', () => {
    expect(viewOf(runOf(), at(119.9))).toMatchObject({ elapsedSec: 119, timeIsUp: false });
    expect(viewOf(runOf(), at(150))).toMatchObject({ overtimeSec: 30, timeIsUp: true });
  });
});

describe('transitions', () => {
  test('one that does not apply changes nothing', () => {
    const running = runOf();
    const paused = pause(running, at(5));
    const finished = finish(runOf(CONTRAST), at(5));
    for (const change of [resume, reopen, nextPhase]) expect(change(running, at(9))).toBe(running);
    for (const change of [pause, reopen]) expect(change(paused, at(9))).toBe(paused);
    for (const change of [pause, resume, finish, nextPhase]) {
      expect(change(finished, at(9))).toBe(finished);
    }
  });

  test('next phase keeps what was done and brings the rest forward', () => {
    const run = nextPhase(runOf({ ...CONTRAST, rounds: 1 }), at(100.5));
    expect(cueTimes(run).slice(0, 3)).toEqual(['start 130.5', 'halfway 160.5', 'times_up 190.5']);
    expect(sessionOf(finish(run, at(190.5)), at(200))).toMatchObject({
      durationSec: 160,
      targetSec: 660,
      rounds: [{ durationSec: 100 }, { durationSec: 60 }],
    });
  });

  test('the start follows a lead-in that is paused or skipped', () => {
    const run = runOf({ leadInSec: 30 });
    expect(resume(pause(run, at(10)), at(50)).startedAt).toBe(at(70));
    expect(nextPhase(run, at(10)).startedAt).toBe(at(10));
    expect(finish(run, at(10))).toBeNull();
  });

  test('a clock set back takes nothing away, and a saved start is never in the future', () => {
    const resumed = resume(pause(runOf(), at(40)), at(50));
    const earlier = at(50) - HOUR_MS;
    expect(viewOf(followClock(resumed, earlier), earlier + 5000).elapsedSec).toBe(45);
    expect(sessionOf(finish(runOf(), at(40)), earlier).startedAt).toBe(earlier);
  });
});

test('cues under 3 s apart merge into the more important', () => {
  expect(cueTimes(runOf({ targetSec: 5 }))).toEqual(['times_up 5', 'still_running 65']);
  expect(cueTimes(runOf({ targetSec: 6 }))[0]).toBe('halfway 3');
  expect(cueTimes(runOf({ targetSec: 2, leadInSec: 10 }))[0]).toBe('times_up 12');
});

describe('a late Finish', () => {
  test.each([
    [{ targetSec: 60 }, 120],
    [{ targetSec: 300 }, 450],
    [{ activity: 'sauna', targetSec: 900 }, 1200],
    [CONTRAST, 1470],
  ])('%j is in time until %d', (setup, seconds) => {
    expect(needsLateAnswer(finish(runOf(setup), at(seconds)))).toBe(false);
    expect(needsLateAnswer(finish(runOf(setup), at(seconds + 1)))).toBe(true);
  });

  test('past 3 hours it still asks, and either answer can be saved', () => {
    const run = finish(runOf(CONTRAST), at(40_000));
    expect(lateChoices(run)).toEqual({ target: 1320, full: 10_800 });
    for (const answer of ['target', 'full'] as const) {
      const answered = withLateAnswer(run, answer);
      expect(needsLateAnswer(answered)).toBe(false);
      const session = sessionSchema(at(40_000)).parse(sessionOf(answered, at(40_000)));
      expect(session.durationSec).toBe(lateChoices(run)[answer]);
    }
  });

  test('an answer is ignored when nothing was asked, and forgotten when Finish is undone', () => {
    const inTime = finish(runOf(), at(170));
    expect(withLateAnswer(inTime, 'target')).toBe(inTime);
    const answered = withLateAnswer(finish(runOf(), at(900)), 'target');
    expect(needsLateAnswer(finish(reopen(answered, at(905)), at(910)))).toBe(true);
  });
});
