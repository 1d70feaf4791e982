import { z } from 'zod';

import type { Bounds } from '@/core/numbers';
import { TEMPERATURE_BOUNDS } from '@/core/temperature';

import {
  ACTIVITIES,
  DURATION_BOUNDS,
  FEEL_BOUNDS,
  MAX_ROUND_ENTRIES,
  NOTE_MAX_LENGTH,
  PHASES,
  SOURCES,
  VISIBILITIES,
  totalSeconds,
  type Session,
} from './session';

const OFFSET_BOUNDS = { min: -14 * 60, max: 14 * 60 };

/** Messages are translation keys, so that each reader sees them in their own language. */
function wholeWithin({ min, max }: Bounds, message: string): z.ZodNumber {
  return z.number(message).int(message).min(min, message).max(max, message);
}

const durationSchema = wholeWithin(DURATION_BOUNDS, 'sessions.errors.duration');

export const temperatureSchemas = {
  waterTemp: wholeWithin(TEMPERATURE_BOUNDS.waterTemp, 'sessions.errors.waterTemp').nullable(),
  airTemp: wholeWithin(TEMPERATURE_BOUNDS.airTemp, 'sessions.errors.airTemp').nullable(),
  saunaTemp: wholeWithin(TEMPERATURE_BOUNDS.saunaTemp, 'sessions.errors.saunaTemp').nullable(),
};

const noteSchema = z.string().max(NOTE_MAX_LENGTH, 'sessions.errors.note');

function startSchema(now: number): z.ZodNumber {
  return z
    .number('sessions.errors.start')
    .int('sessions.errors.start')
    .min(0, 'sessions.errors.start')
    .max(now, 'sessions.errors.future');
}

/** What a session must be, however it arrives: typed, timed, imported or synced. */
export function sessionSchema(now: number): z.ZodType<Session> {
  return z
    .object({
      id: z.uuid(),
      activity: z.enum(ACTIVITIES, 'sessions.errors.activity'),
      startedAt: startSchema(now),
      utcOffsetMin: wholeWithin(OFFSET_BOUNDS, 'sessions.errors.start'),
      durationSec: durationSchema,
      targetSec: durationSchema.nullable(),
      rounds: z
        .array(z.object({ phase: z.enum(PHASES), durationSec: durationSchema }))
        .max(MAX_ROUND_ENTRIES, 'sessions.errors.rounds'),
      ...temperatureSchemas,
      placeId: z.uuid().nullable(),
      feel: wholeWithin(FEEL_BOUNDS, 'sessions.errors.feel').nullable(),
      note: noteSchema,
      source: z.enum(SOURCES),
      externalId: z.string().min(1).max(200).nullable(),
      visibility: z.enum(VISIBILITIES, 'sessions.errors.visibility'),
    })
    .refine(
      ({ activity, rounds, durationSec }) =>
        rounds.length === 0 || (activity === 'contrast' && totalSeconds(rounds) <= durationSec),
      { path: ['rounds'], error: 'sessions.errors.roundsMismatch' },
    );
}
