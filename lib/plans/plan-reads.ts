import { and, gte, inArray, lte } from 'drizzle-orm';

import { addDays, type LocalDate } from '@/core/calendar';
import {
  activitiesFor,
  planPhase,
  settlePlans,
  type Plan,
  type PlanTerms,
} from '@/core/plans/plan';
import { replay, type Progress } from '@/core/plans/progress';
import { RECENT } from '@/core/plans/starting-point';
import type { Session } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import { db } from '@/db/connection';
import { sessions } from '@/db/schema/sessions';
import { readConditions, usualPlaceId } from '@/lib/places/usual-place';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { readLatestSessions } from '@/lib/sessions/session-reads';
import { ownSessions, sessionColumns } from '@/lib/sessions/session-rows';

import { readPlanRows } from './plan-rows';

/** A plan's progress, with the fresh water temperature that today's target goes by. */
export type PlanState = Progress & { recentWater: CentiCelsius | null };

/** Newest first. */
export async function readPlans(): Promise<Plan[]> {
  return settlePlans(await readPlanRows(activeProfileId()));
}

/** The plans that have not been ended, cold before heat. They may be finished or lapsed. */
export async function readCurrentPlans(): Promise<Plan[]> {
  return (await readPlans())
    .filter(({ endedAt }) => endedAt === null)
    .sort((a, b) => planPhase(a).localeCompare(planPhase(b)));
}

/** Only the plan's own activities and dates, so a long log costs nothing. */
export function readPlanSessions(plan: Plan): Promise<Session[]> {
  return db
    .select(sessionColumns)
    .from(sessions)
    .where(
      ownSessions(
        gte(sessions.localDate, plan.startedAt),
        plan.endedAt === null ? undefined : lte(sessions.localDate, plan.endedAt),
        inArray(sessions.activity, activitiesFor(plan)),
      ),
    );
}

async function readState(plan: Plan, today: LocalDate): Promise<PlanState> {
  // In a colder plan the temperature is the thing to aim for, whatever it was last time.
  const followsWater = plan.type === 'minutes' && plan.endedAt === null;
  const [log, conditions] = await Promise.all([
    readPlanSessions(plan),
    followsWater ? readConditions(plan.activity, usualPlaceId(plan.activity)) : null,
  ]);
  return { ...replay(plan, log, today), recentWater: conditions?.water?.waterTemp ?? null };
}

export async function readPlanState(id: string, today: LocalDate): Promise<PlanState | null> {
  const plan = (await readPlans()).find((candidate) => candidate.id === id);
  return plan ? readState(plan, today) : null;
}

export async function readCurrentStates(today: LocalDate): Promise<PlanState[]> {
  return Promise.all((await readCurrentPlans()).map((plan) => readState(plan, today)));
}

export async function readEarlierStates(today: LocalDate): Promise<PlanState[]> {
  const earlier = (await readPlans()).filter(({ endedAt }) => endedAt !== null);
  return Promise.all(earlier.map((plan) => readState(plan, today)));
}

/** The sessions that a suggested start goes by. */
export function readRecentSessions(
  terms: Pick<PlanTerms, 'activity'>,
  today: LocalDate,
): Promise<Session[]> {
  return readLatestSessions(
    RECENT.sessions,
    and(
      gte(sessions.localDate, addDays(today, -RECENT.days)),
      inArray(sessions.activity, activitiesFor(terms)),
    ),
  );
}
