import { nextSession } from '@/core/plans/next-session';
import { settlePlans } from '@/core/plans/plan';
import { planSchema, problemsIn } from '@/core/plans/plan-schema';
import { PRESETS } from '@/core/plans/presets';
import { levelsAhead, replay } from '@/core/plans/progress';
import { upcomingReminders } from '@/core/plans/reminders';
import { startingAt, suggestedStart } from '@/core/plans/starting-point';
import { stepColumns } from '@/core/plans/step-columns';
import { targetAt, waterCap } from '@/core/plans/target';

import { dayOf, logOf, planOf, thrice } from './plan-log';

const shower = planOf('shower');

describe('targets', () => {
  it.each([
    [null, 30],
    [-200, 30],
    [150, 45],
    [390, 115],
    [1000, 300],
    [2400, 300],
  ])('caps water at %s hundredths of a degree to %s s', (water, seconds) => {
    expect(waterCap(water)).toBe(seconds);
  });

  it('assumes the usual water for an ice bath, and the coldest for a swim', () => {
    const seconds = (plan) => targetAt(plan, 0, null).targetSec;
    expect(seconds(planOf('tub', { startValue: 180, usualWaterTemp: 400 }))).toBe(120);
    expect(seconds(planOf('swim', { startValue: 60, usualWaterTemp: 2000 }))).toBe(30);
    expect(targetAt(shower, 4, 100).targetSec).toBe(90);
  });
});

describe('the next session', () => {
  it.each([
    [[], 5, 'due'],
    [[], 6, 'tooFewDays'],
    [[30], 1, 'doneToday'],
    [[30], 6, 'due'],
    [[30], 7, 'tooFewDays'],
    [thrice(30), 3, 'doneToday'],
    [thrice(30), 4, 'weekDone'],
  ])('after %j, on weekday %s, is %s', (days, weekday, next) => {
    expect(nextSession(replay(shower, logOf(shower, [days]), dayOf(1, weekday)))).toBe(next);
  });

  it('is none once the plan has lapsed', () => {
    expect(nextSession(replay(shower, [], dayOf(7)))).toBe('lapsed');
  });
});

describe('bounds', () => {
  it.each(PRESETS)('accept the %s preset unchanged, in both units', (preset) => {
    for (const plan of [planOf(preset), planOf(preset, {}, 'F')]) {
      expect(planSchema.parse(plan)).toEqual(plan);
    }
  });

  it.each([
    ['shower', { startValue: 5, weeks: 2.5 }, ['startValue', 'weeks']],
    ['shower', { stepPerWeek: 30 }, ['lastStep']],
    ['tub', { usualWaterTemp: null }, ['usualWaterTemp']],
    ['sauna', { daysPerWeek: 6, stepPerWeek: NaN }, ['stepPerWeek', 'daysPerWeek']],
    ['colder', { weeks: 12 }, ['lastStep']],
    ['colder', { stepPerWeek: 0, holdSec: 151 }, ['stepPerWeek', 'holdSec']],
  ])('refuse %s with %j', (preset, fields, problems) => {
    expect(problemsIn(planOf(preset, fields))).toEqual(problems);
    expect(planSchema.safeParse(planOf(preset, fields)).success).toBe(false);
  });

  it.each([{ activity: 'nature_swim' }, { endedAt: '2026-03-08' }, { startedAt: '2026-02-30' }])(
    'refuse a synced colder plan with %j',
    (fields) => expect(planSchema.safeParse(planOf('colder', fields)).success).toBe(false),
  );
});

it('settles two running plans of one phase the same way in any order', () => {
  const tub = planOf('tub', { createdAt: 2, startedAt: dayOf(2) });
  const sauna = planOf('sauna', { createdAt: 3 });
  const settled = [sauna, tub, { ...shower, endedAt: dayOf(2) }];
  expect(settlePlans([shower, tub, sauna])).toEqual(settled);
  expect(settlePlans([sauna, tub, shower])).toEqual(settled);
  const twins = [planOf('tub', { id: 'a' }), planOf('tub', { id: 'b' })];
  expect(settlePlans(twins)).toEqual(settlePlans([...twins].reverse()));
});

it('suggests the easier middle of recent sessions, and shortens the plan to fit', () => {
  const log = logOf(shower, [[62, 149, 178, 600, { durationSec: 170, feel: 1 }]]);
  expect(suggestedStart(shower, log)).toBe(145);
  expect(suggestedStart(shower, [])).toBeNull();
  expect(startingAt(shower, 145)).toMatchObject({ weeks: 3, stepPerWeek: 15 });
  expect(startingAt(shower, 180)).toMatchObject({ weeks: 8, stepPerWeek: 0 });

  const colder = planOf('colder');
  const dips = logOf(colder, [[{ waterTemp: 820 }, { waterTemp: 1110 }, {}]]);
  expect(suggestedStart(colder, dips)).toBe(11.5);
});

it('charts the weeks so far with their sessions, then the weeks to come', () => {
  const plan = planOf('shower', { weeks: 4 });
  const log = logOf(plan, [thrice(30), [900]]);
  const columns = stepColumns(replay(plan, log, dayOf(3)));
  expect(columns.map(({ state, level, marks }) => [state, level, marks.length])).toEqual([
    ['done', 0, 3],
    ['notDone', 1, 1],
    ['open', 1, 0],
    ['ahead', 2, 0],
    ['ahead', 3, 0],
  ]);
  expect(columns[0].marks[0].height).toBe(columns[0].height);
  expect(columns[1].marks[0].height).toBe(1);
  expect(levelsAhead(replay({ ...plan, stayWeeks: [dayOf(3)] }, log, dayOf(3)))).toEqual([1, 2]);
});

describe('reminders', () => {
  const reminder = { weekdays: [1, 4, 7], time: '07:00' };
  const times = (plan, sessions, now, chosen = reminder) =>
    upcomingReminders([{ plan, sessions, reminder: chosen }], Date.parse(now)).map(({ at }) =>
      new Date(at).toISOString().slice(5, 16),
    );

  it('keep their wall time across daylight saving', () => {
    expect(times(shower, [], '2026-03-23T07:00+01:00').slice(0, 3)).toEqual([
      '03-26T06:00',
      '03-29T05:00',
      '03-30T05:00',
    ]);
  });

  it('skip a day or a week that is done', () => {
    const evening = { ...reminder, time: '20:00' };
    const first = (days, now) => times(shower, logOf(shower, [days]), now, evening)[0];
    expect(first([], '2026-03-09T08:00')).toBe('03-09T19:00');
    expect(first([30], '2026-03-09T08:00')).toBe('03-12T19:00');
    expect(first(thrice(30), '2026-03-11T08:00')).toBe('03-16T19:00');
  });

  it('stop where the plan would lapse, and when it is finished or ended', () => {
    const mondays = { weekdays: [1], time: '07:00' };
    expect(times(shower, [], '2026-03-09T06:00', mondays).at(-1)).toBe('04-13T05:00');
    const short = planOf('shower', { weeks: 2 });
    expect(times(short, logOf(short, [thrice(30), thrice(45)]), '2026-03-18T08:00')).toEqual([]);
    expect(times({ ...shower, endedAt: dayOf(1) }, [], '2026-03-09T06:00')).toEqual([]);
    expect(times(shower, [], '2026-03-09T06:00', { ...mondays, weekdays: [] })).toEqual([]);
  });

  it('are at most sixteen for both plans together', () => {
    const both = [shower, planOf('sauna')].map((plan) => ({ plan, sessions: [], reminder }));
    const due = upcomingReminders(both, Date.parse('2026-03-09T06:00'));
    expect(due.map(({ plan }) => plan.activity)).toEqual(
      Array(8).fill(['cold_shower', 'sauna']).flat(),
    );
  });
});
