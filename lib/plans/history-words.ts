import { formatDuration } from '@/core/duration';
import { planPhase } from '@/core/plans/plan';
import { allWeeks, type Progress } from '@/core/plans/progress';
import { isShortened } from '@/core/plans/target';
import { enoughSeconds, levelAfter, type JudgedVisit, type PlanWeek } from '@/core/plans/week';
import { t } from '@/lib/i18n/i18n';

import { planFormat, stepText, waterText } from './plan-words';

type Figures = { target: string; enough: string; step: string };

/** What saving a session did for a plan. */
export type Effect = { counted: boolean; message: string };

function figuresOf({ plan }: Progress, week: PlanWeek, { target }: JudgedVisit): Figures {
  return {
    target: formatDuration(target.targetSec),
    enough: formatDuration(enoughSeconds(target.targetSec)),
    step: stepText(plan, week.level),
  };
}

export function mondayText({ plan }: Progress, { monday }: PlanWeek): string {
  return planFormat(plan).datePart(monday, { day: 'numeric', month: 'short' });
}

/** How a closed week went, or how the plan stopped in it. */
export function outcomeText(progress: Progress, week: PlanWeek): string {
  const { plan, status } = progress;
  const [done, days] = [week.countedDays.length, plan.daysPerWeek];
  if (week === progress.week && status !== 'active') {
    return t(`plans.outcome.${status}`, { done, count: days });
  }
  if (week.done && plan.stepPerWeek === 0) return t('plans.outcome.steady');
  if (week.outcome === 'easier' && (week.level === 0 || plan.stepPerWeek === 0)) {
    return t('plans.outcome.rest');
  }
  return t(`plans.outcome.${week.outcome}`, { done, days, next: stepText(plan, levelAfter(week)) });
}

/** Whether a session counted, and if not, why. */
export function verdictText(progress: Progress, week: PlanWeek, visit: JudgedVisit): string {
  const shortened = visit.verdict === 'counted' && isShortened(visit.target);
  const verdict = shortened ? 'countedShortened' : visit.verdict;
  return t(`plans.verdict.${verdict}`, figuresOf(progress, week, visit));
}

function countedMessage(progress: Progress, week: PlanWeek, visit: JudgedVisit): string {
  const { daysPerWeek: days } = progress.plan;
  const done = week.countedDays.length;
  if (week !== progress.week) {
    return t('plans.saved.earlierWeek', { date: mondayText(progress, week) });
  }
  if (week.countedDays.indexOf(visit.date) >= days) return t('plans.saved.extra');
  if (progress.status === 'finished') return t('plans.saved.finished');
  return week.done ? t('plans.saved.weekDone') : t('plans.saved.counted', { done, days });
}

/** `null` when the plan does not look at that session. */
export function effectOf(progress: Progress, sessionId: string): Effect | null {
  for (const week of allWeeks(progress)) {
    const visit = week.visits.find(({ id }) => id === sessionId);
    if (!visit) continue;
    return visit.verdict === 'counted'
      ? { counted: true, message: countedMessage(progress, week, visit) }
      : {
          counted: false,
          message: t(`plans.saved.${visit.verdict}`, figuresOf(progress, week, visit)),
        };
  }
  return null;
}

/** As `Wed 6 Jan · 0:45 at 4.0 °C`. */
export function visitText({ plan }: Progress, { date, staySec, waterTemp }: JudgedVisit): string {
  const time = formatDuration(staySec);
  const hasWater = waterTemp !== null && planPhase(plan) === 'cold';
  const stay = hasWater
    ? t('plans.timeInWater', { time, water: waterText(plan, waterTemp) })
    : time;
  return `${planFormat(plan).day(date)} · ${stay}`;
}
