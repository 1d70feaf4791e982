import { z } from 'zod';

import { daysBetween } from '@/core/calendar';

import { GOAL_BOUNDS, MAX_CHALLENGE_DAYS, MAX_CHALLENGE_MEMBERS, METRICS } from './challenge';

const goal = z
  .int('challenges.errors.goal')
  .min(GOAL_BOUNDS.min, 'challenges.errors.goal')
  .max(GOAL_BOUNDS.max, 'challenges.errors.goal');

const date = z.iso.date('challenges.errors.date').regex(/^20/, 'challenges.errors.date');

const inviteeIds = z.array(z.uuid()).max(MAX_CHALLENGE_MEMBERS - 1, 'challenges.errors.full');

const fields = z
  .object({ metric: z.enum(METRICS), startsOn: date, endsOn: date, inviteeIds })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    error: 'challenges.errors.order',
  })
  .refine(({ startsOn, endsOn }) => !(daysBetween(startsOn, endsOn) >= MAX_CHALLENGE_DAYS), {
    path: ['endsOn'],
    error: 'challenges.errors.tooLong',
  });

/** The form holds the goal as it was typed. */
export const challengeFormSchema = fields.safeExtend({
  goal: z.string().transform(Number).pipe(goal),
});

export const newChallengeSchema = fields.safeExtend({
  id: z.uuid(),
  goal,
  timeZone: z.string().max(64),
});
