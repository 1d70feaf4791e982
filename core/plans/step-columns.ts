import type { LocalDate } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import { toDegrees } from '@/core/temperature';

import { stepValue, type Plan } from './plan';
import { allWeeks, levelsAhead, type Progress } from './progress';
import type { PlanWeek } from './week';

/** Room above the highest step, so that a session just over its target still shows as such. */
const HEADROOM = 1.12;

/** One week in the chart of steps. Heights run from 0 to 1. */
export type StepColumn = {
  level: number;
  height: number;
  state: 'done' | 'notDone' | 'open' | 'ahead';
  /** `null` for a week that is still to come. */
  monday: LocalDate | null;
  /** What was really done. A stay far past its target is drawn no higher than the chart. */
  marks: { id: string; height: number }[];
};

function valuesDone(plan: Plan, { visits }: PlanWeek): { id: string; value: number }[] {
  return visits.flatMap(({ id, staySec, waterTemp }) => {
    if (plan.type === 'minutes') return [{ id, value: staySec }];
    return waterTemp === null ? [] : [{ id, value: toDegrees(waterTemp, plan.unit) }];
  });
}

/** The weeks so far, then those to come if all goes to plan. */
export function stepColumns(progress: Progress): StepColumn[] {
  const { plan, status } = progress;
  const [weeks, ahead] = [allWeeks(progress), levelsAhead(progress)];
  const steps = [...weeks.map(({ level }) => level), ...ahead].map((at) => stepValue(plan, at));
  // Degrees have no natural zero, so their scale begins two steps below the coldest.
  const floor = plan.type === 'minutes' ? 0 : Math.min(...steps) - 2 * plan.stepPerWeek;
  const span = (Math.max(...steps) - floor) * HEADROOM;
  const heightOf = (value: number): number => clamp((value - floor) / span, { min: 0, max: 1 });
  const bar = (level: number): Pick<StepColumn, 'level' | 'height'> => ({
    level,
    height: heightOf(stepValue(plan, level)),
  });

  return [
    ...weeks.map((week): StepColumn => {
      const isOpen = status === 'active' && week === progress.week;
      return {
        ...bar(week.level),
        state: week.done ? 'done' : isOpen ? 'open' : 'notDone',
        monday: week.monday,
        marks: valuesDone(plan, week).map(({ id, value }) => ({ id, height: heightOf(value) })),
      };
    }),
    ...ahead.map((level): StepColumn => ({
      ...bar(level),
      state: 'ahead',
      monday: null,
      marks: [],
    })),
  ];
}
