import { sessionAt } from '@/__tests__/helpers/sessions';
import { formatDuration } from '@/core/duration';
import { stepValue } from '@/core/plans/plan';
import { allWeeks, replay, type Progress } from '@/core/plans/progress';
import { keepItUp } from '@/core/plans/starting-point';
import { fromDegrees } from '@/core/temperature';

import { dayOf, logOf, planOf, thrice } from './plan-log';

const steps = (progress: Progress) =>
  allWeeks(progress).map(({ level }) => stepValue(progress.plan, level));
const times = (progress: Progress) => steps(progress).map(formatDuration).join(' ');
const outcomes = (progress: Progress) => progress.pastWeeks.map(({ outcome }) => outcome);

describe('a shower plan', () => {
  const plan = planOf('shower');

  it('climbs a step a week and then finishes', () => {
    const log = logOf(plan, [30, 45, 60, 75, 90, 105, 120, 135].map(thrice));
    const progress = replay(plan, log, '2026-05-04');
    expect(times(progress)).toBe('0:30 0:45 1:00 1:15 1:30 1:45 2:00 2:15');
    expect(progress).toMatchObject({ status: 'finished', weeksDone: 8 });
    expect(replay(plan, log, '2026-04-28').status).toBe('active');
    expect(replay(plan, log, '2026-04-29').status).toBe('finished');
  });

  it('eases after an empty week and repeats a partial one', () => {
    const weeks = [...[30, 45, 60].map(thrice), [], thrice(60), [75, 75], thrice(75), thrice(90)];
    const progress = replay(plan, logOf(plan, weeks), '2026-05-04');
    expect(times(progress)).toBe('0:30 0:45 1:00 1:15 1:00 1:15 1:15 1:30 1:45');
    expect(progress).toMatchObject({ status: 'active', weeksDone: 6 });
  });

  it('keeps its done weeks through three weeks away, and lapses after six', () => {
    const log = logOf(plan, [30, 45, 60, 75].map(thrice));
    const back = replay(plan, log, '2026-04-27');
    expect([back.weeksDone, steps(back).at(-1)]).toEqual([4, 45]);
    expect(replay(plan, log, '2026-05-17').status).toBe('active');
    expect(replay(plan, log, '2026-05-18')).toMatchObject({ status: 'lapsed', weeksDone: 4 });
  });

  it('is corrected when a session is deleted', () => {
    const log = logOf(plan, [30, 45].map(thrice));
    const [before, after] = [log, log.slice(1)].map((list) => replay(plan, list, '2026-03-23'));
    expect([before.weeksDone, steps(before).at(-1)]).toEqual([2, 60]);
    expect([after.weeksDone, steps(after).at(-1)]).toEqual([1, 45]);
  });

  it('shows the open week as done, but moves only on Monday', () => {
    const log = logOf(plan, [thrice(30)]);
    expect(replay(plan, log, '2026-03-15')).toMatchObject({ weeksDone: 1, week: { level: 0 } });
    expect(replay(plan, log, '2026-03-16')).toMatchObject({ weeksDone: 1, week: { level: 1 } });
  });

  it('stays on the step by choice', () => {
    const staying = { ...plan, stayWeeks: ['2026-03-09'] };
    const progress = replay(staying, logOf(plan, [thrice(30)]), '2026-03-16');
    expect([outcomes(progress), progress.weeksDone]).toEqual([['heldByChoice'], 1]);
    expect(times(progress)).toBe('0:30 0:30');
  });

  it('counts only from its start to its end', () => {
    const brief = { ...plan, startedAt: '2026-03-10', endedAt: '2026-03-10' };
    expect(replay(brief, logOf(plan, [thrice(30)]), '2027-01-01')).toMatchObject({
      status: 'ended',
      week: { countedDays: ['2026-03-10'] },
    });
  });
});

it('shortens a nature swim as the water cools, and holds the step', () => {
  const plan = planOf('swim', { startValue: 60, stepPerWeek: 10 });
  const targets = [60, 70, 80, 90, 75, 45, 30, 30];
  const weeks = [800, 650, 500, 350, 250, 150, 50, 50].map((waterTemp, index) =>
    Array(2).fill({ waterTemp, durationSec: targets[index] }),
  );
  const progress = replay(plan, logOf(plan, weeks), '2026-05-04');
  expect(allWeeks(progress).map(({ visits }) => visits[0].target.targetSec)).toEqual(targets);
  expect(times(progress)).toBe('1:00 1:10 1:20 1:30 1:40 1:40 1:40 1:40');
  expect(progress.status).toBe('finished');
  expect(keepItUp(progress)).toMatchObject({ startValue: 30, stepPerWeek: 0 });
});

it('steps a colder plan down in whole degrees Fahrenheit', () => {
  const plan = planOf('colder', {}, 'F');
  const weeks = [
    thrice(60),
    [58, 58.8, 58],
    [56, 57.5, 56],
    thrice(45),
    [54, null, 54],
    thrice(54),
    thrice(52),
    thrice(50),
  ].map((days) =>
    days.map((degrees) => ({ durationSec: 120, waterTemp: degrees && fromDegrees(degrees, 'F') })),
  );
  const progress = replay(plan, logOf(plan, weeks), '2026-05-04');
  expect(steps(progress)).toEqual([60, 58, 56, 56, 54, 54, 52, 50]);
  expect(outcomes(progress)).toEqual(['up', 'up', 'repeat', 'up', 'repeat', 'up', 'up']);
  expect(progress.pastWeeks[2].visits[1].verdict).toBe('tooWarm');
  expect(progress.pastWeeks[4].visits[1].verdict).toBe('noTemperature');
  expect(progress.status).toBe('finished');
  expect(keepItUp(progress)).toMatchObject({ startValue: 120, usualWaterTemp: 1000 });
});

it('takes the longest sauna round of a contrast session, and one session a day', () => {
  const plan = planOf('sauna', { startValue: 600 });
  const rounds = [720, 60, 300].map((durationSec, index) => ({
    phase: index === 1 ? ('cold' as const) : ('heat' as const),
    durationSec,
  }));
  const contrast = { activity: 'contrast' as const, durationSec: 1080, rounds };
  const log = [
    ...logOf(plan, [[contrast, contrast], [720], [660, 600]]),
    sessionAt(`${dayOf(2)}T19:00`, { activity: 'sauna', durationSec: 720 }),
  ];
  const progress = replay(plan, log, '2026-03-30');
  expect(times(progress)).toBe('10:00 11:00 11:00 12:00');
  expect(progress.pastWeeks[1].visits.map(({ verdict }) => verdict)).toEqual([
    'counted',
    'sameDay',
  ]);
});

it('gives an ice bath nothing for staying longer, and holds after a bad session', () => {
  const plan = planOf('tub', { startValue: 120 });
  const weeks = [[660], [120, { durationSec: 120, feel: 1 }, 120], thrice(80), thrice(110)];
  const progress = replay(plan, logOf(plan, weeks), '2026-04-06');
  expect(outcomes(progress)).toEqual(['repeat', 'heldByFeel', 'easier', 'up']);
  expect(times(progress)).toBe('2:00 2:00 2:00 2:00 2:15');
  expect(progress.weeksDone).toBe(2);
});
