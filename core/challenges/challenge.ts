import type { Person } from '@/core/api/account';
import { addDays, type LocalDate } from '@/core/calendar';

export const METRICS = ['sessions', 'cold_minutes', 'heat_minutes'] as const;
export type Metric = (typeof METRICS)[number];

/** Challenges that are joined and have not ended. */
export const FREE_ACTIVE_CHALLENGES = 1;
export const GOAL_BOUNDS = { min: 1, max: 10_000 } as const;
export const MAX_CHALLENGE_DAYS = 366;
/** Invited people included. It keeps a leaderboard to one page. */
export const MAX_CHALLENGE_MEMBERS = 50;

/** A session counts if its own local date is one of these days, the first and last included. */
export type Terms = { metric: Metric; goal: number; startsOn: LocalDate; endsOn: LocalDate };

export type Membership = 'invited' | 'joined';

export type Challenge = Terms & {
  id: string;
  /** The midnight after the last day, where the challenge was made. */
  endsAt: number;
  membership: Membership;
  invitedBy: Person | null;
};

/** `POST /challenges`. Sending the same `id` again changes nothing. */
export type NewChallenge = Terms & { id: string; timeZone: string; inviteeIds: string[] };

export type Standing = { person: Person; total: number; rank: number };

export type Leaderboard = { standings: Standing[]; invited: Person[] };

/** Each adds up ordinary sessions over weeks. None rewards one long or very cold dip. */
export const TEMPLATES = {
  week: { metric: 'sessions', goal: 3, days: 7 },
  habit: { metric: 'sessions', goal: 12, days: 28 },
  cold: { metric: 'cold_minutes', goal: 44, days: 28 },
  heat: { metric: 'heat_minutes', goal: 228, days: 28 },
} as const satisfies Record<string, { metric: Metric; goal: number; days: number }>;

export type Template = keyof typeof TEMPLATES;

export function termsOf(template: Template, startsOn: LocalDate): Terms {
  const { metric, goal, days } = TEMPLATES[template];
  return { metric, goal, startsOn, endsOn: addDays(startsOn, days - 1) };
}

/** Everyone who reaches the goal shares first place, so that staying in longer wins nothing. */
export function rankTotals(totals: Omit<Standing, 'rank'>[], goal: number): Standing[] {
  const scored = totals.map(({ person, total }) => ({ person, total: Math.min(total, goal) }));
  return scored
    .map((one) => ({ ...one, rank: 1 + scored.filter(({ total }) => total > one.total).length }))
    .sort((a, b) => a.rank - b.rank || a.person.handle.localeCompare(b.person.handle));
}

export function hasEnded({ endsAt }: Pick<Challenge, 'endsAt'>, now: number): boolean {
  return endsAt <= now;
}
