import fc from 'fast-check';

import { addDays, daysBetween, weekdayOf } from '@/core/calendar';
import { stepValue } from '@/core/plans/plan';
import { planSchema } from '@/core/plans/plan-schema';
import { PRESETS, limitsOf } from '@/core/plans/presets';
import { allWeeks, levelsAhead, replay } from '@/core/plans/progress';
import { keepItUp, startingAt, suggestedStart } from '@/core/plans/starting-point';
import { hasWaterCap } from '@/core/plans/target';
import { suggestedRange } from '@/core/safety/guidance';
import { newSession } from '@/core/sessions/session';
import { UNITS } from '@/core/temperature';

import { planOf } from './plan-log';

/** Each is shortly before New Year or a change of the clocks, and is moved to every weekday. */
const STARTS = ['2026-03-16', '2026-10-12', '2026-12-21', '2027-12-20'];
const OFFSETS = [-720, -480, -210, 0, 60, 120, 345, 780, 840];

const plans = fc
  .record({
    preset: fc.constantFrom(...PRESETS),
    unit: fc.constantFrom(...UNITS),
    start: fc.constantFrom(...STARTS),
    weekday: fc.nat(6),
    weeks: fc.integer({ min: 2, max: 6 }),
    daysPerWeek: fc.integer({ min: 1, max: 5 }),
    higher: fc.nat(6),
    stays: fc.array(fc.nat(8), { maxLength: 2 }),
  })
  .map(({ preset, unit, start, weekday, higher, stays, ...pace }) => {
    const stayWeeks = stays.map((week) => addDays(start, week * 7));
    const plan = planOf(preset, { ...pace, stayWeeks, startedAt: addDays(start, weekday) }, unit);
    return { ...plan, startValue: plan.startValue + higher * limitsOf(plan).grain };
  });

const entries = fc.array(
  fc.record({
    minute: fc.integer({ min: -3 * 1440, max: 70 * 1440 }).chain((minute) =>
      // Half of them fall within an hour of midnight, where a wrong zone changes the day.
      fc.constantFrom(minute, Math.round(minute / 1440) * 1440 + (minute % 60) - 30),
    ),
    utcOffsetMin: fc.constantFrom(...OFFSETS),
    durationSec: fc.integer({ min: 1, max: 1500 }),
    waterTemp: fc.option(fc.integer({ min: -200, max: 2000 })),
    feel: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
  }),
  { maxLength: 70, size: 'max' },
);

const cases = fc.tuple(plans, entries).map(([plan, list]) => ({
  plan,
  log: list.map(({ minute, ...fields }, index) =>
    newSession({
      ...fields,
      id: String(index),
      activity: plan.activity,
      source: 'manual',
      startedAt: Date.parse(`${plan.startedAt}T00:00Z`) + (minute - fields.utcOffsetMin) * 60_000,
    }),
  ),
  last: addDays(plan.startedAt, 120),
}));

const holds = (check) => fc.assert(fc.property(cases, check), { seed: 20270106, numRuns: 200 });

it('moves at most one level a week, within bounds, in whole weeks from Monday', () => {
  holds(({ plan, log, last }) => {
    const weeks = allWeeks(replay(plan, log, last));
    const { min, max } = limitsOf(plan).value;
    weeks.forEach(({ level, monday }, index) => {
      expect(Math.abs(level - (weeks[index - 1]?.level ?? 0))).toBeLessThanOrEqual(1);
      expect(level >= 0 && level < plan.weeks).toBe(true);
      expect(stepValue(plan, level) >= min && stepValue(plan, level) <= max).toBe(true);
      expect([weekdayOf(monday), daysBetween(weeks[0].monday, monday)]).toEqual([1, index * 7]);
    });
  });
});

it('never loses a done week as time passes, and never looks past the last step', () => {
  holds(({ plan, log }) => {
    const states = Array.from({ length: 30 }, (_, index) =>
      replay(plan, log, addDays(plan.startedAt, index * 4 - 1)),
    );
    const done = states.map(({ weeksDone }) => weeksDone);
    expect(done).toEqual([...done].sort((a, b) => a - b));
    expect(Math.max(0, ...states.flatMap(levelsAhead))).toBeLessThan(plan.weeks);
  });
});

it('sets no ice-bath or swim target beyond the suggested range', () => {
  holds(({ plan, log, last }) => {
    fc.pre(hasWaterCap(plan));
    for (const visit of allWeeks(replay(plan, log, last)).flatMap(({ visits }) => visits)) {
      const water = visit.waterTemp ?? visit.target.waterTemp ?? -200;
      expect(visit.target.targetSec).toBeLessThanOrEqual(suggestedRange(water).lowSec);
    }
  });
});

it('goes by the wall clock of each session, in whatever zone and order', () => {
  holds(({ plan, log, last }) => {
    const inGreenwich = log.map((session) => ({
      ...session,
      startedAt: session.startedAt + session.utcOffsetMin * 60_000,
      utcOffsetMin: 0,
    }));
    const summary = (sessions) =>
      allWeeks(replay(plan, sessions, last)).map((week) => [week.outcome, week.countedDays.sort()]);
    expect(summary(inGreenwich.reverse())).toEqual(summary(log));
  });
});

it('only ever offers a follow-on plan that is allowed', () => {
  holds(({ plan, log, last }) => {
    const start = suggestedStart(plan, log) ?? plan.startValue;
    for (const terms of [startingAt(plan, start), keepItUp(replay(plan, log, last))]) {
      expect(planSchema.safeParse({ ...plan, ...terms }).error).toBeUndefined();
    }
  });
});
