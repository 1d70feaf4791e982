import { formatDuration } from '@/core/duration';
import { canFinishWeek, nextSession } from '@/core/plans/next-session';
import type { Progress } from '@/core/plans/progress';
import { isShortened, isTooWarm, targetAt } from '@/core/plans/target';
import { levelAfter } from '@/core/plans/week';
import type { CentiCelsius } from '@/core/temperature';
import { t } from '@/lib/i18n/i18n';

import { stepText, targetText, waterText } from './plan-words';

/** How last week led to this step. */
function stepReason({ plan, week, pastWeeks }: Progress, targetSec: number): string {
  const target = targetText(plan, week.level, targetSec);
  const last = pastWeeks.at(-1);
  if (plan.stepPerWeek === 0) return t('plans.reason.steady', { target });
  if (!last || (last.outcome === 'easier' && last.level === 0)) {
    return t('plans.reason.first', { target });
  }
  const outcome = last.outcome === 'up' && plan.type === 'colder' ? 'colder' : last.outcome;
  return t(`plans.reason.${outcome}`, {
    target,
    previous: stepText(plan, last.level),
    done: last.countedDays.length,
    days: plan.daysPerWeek,
  });
}

/** One sentence on why today's target is what it is, in this water. */
export function targetReason(progress: Progress, measured: CentiCelsius | null): string {
  const { plan, week } = progress;
  if (measured !== null && isTooWarm(plan, week.level, measured)) {
    return t('plans.reason.tooWarm', { aim: stepText(plan, week.level) });
  }
  const target = targetAt(plan, week.level, measured);
  if (!isShortened(target)) return stepReason(progress, target.targetSec);

  const times = { target: formatDuration(target.targetSec), step: formatDuration(target.stepSec) };
  if (target.waterTemp === null) return t('plans.reason.unknownWater', times);
  const water = waterText(plan, target.waterTemp);
  if (measured === null) return t('plans.reason.usualWater', { ...times, water });
  if (plan.type === 'minutes') return t('plans.reason.water', { ...times, water });
  return t('plans.reason.colderThanStep', { ...times, water, aim: stepText(plan, week.level) });
}

function shortWeekAdvice({ week, pastWeeks }: Progress): string {
  if (pastWeeks.length === 0) return t('plans.next.tooFewDaysFirst');
  return t(week.countedDays.length > 0 ? 'plans.next.tooFewDaysKept' : 'plans.next.tooFewDays');
}

function doneWeekAdvice({ plan, week }: Progress): string {
  if (plan.stepPerWeek === 0 || week.outcome === 'repeat' || week.outcome === 'easier') {
    return t('plans.next.weekDone');
  }
  return t(`plans.monday.${week.outcome}`, { step: stepText(plan, levelAfter(week)) });
}

/** What an active plan has to say about today. */
export function adviceForToday(progress: Progress, measured: CentiCelsius | null): string {
  if (progress.week.done) return doneWeekAdvice(progress);
  if (!canFinishWeek(progress)) return shortWeekAdvice(progress);
  if (nextSession(progress) === 'due') return targetReason(progress, measured);
  const count = progress.plan.daysPerWeek - progress.week.countedDays.length;
  return t('plans.next.doneToday', { count });
}
