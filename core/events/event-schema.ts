import { z } from 'zod';

import {
  meetingPlaceIdSchema,
  requiredPlaceSchema,
  wallTimeSchema,
} from '@/core/places/meeting-schema';

import { ANSWERS, EVENT_TITLE_MAX_LENGTH } from './event';

const title = z
  .string('events.errors.title')
  .trim()
  .min(1, 'events.errors.title')
  .max(EVENT_TITLE_MAX_LENGTH, 'events.errors.titleLength');

const groupId = z.uuid().nullish();

export const eventFormSchema = z.object({
  title,
  groupId,
  start: wallTimeSchema,
  place: requiredPlaceSchema,
});

export const eventSchema = z.object({
  title,
  startsAt: z.int('events.errors.time').max(Date.UTC(2100, 0), 'events.errors.time'),
  placeId: meetingPlaceIdSchema,
});
export type EventRequest = z.infer<typeof eventSchema>;

export const newEventSchema = eventSchema.extend({ id: z.uuid(), groupId });
export type NewEvent = z.infer<typeof newEventSchema>;

export const answerSchema = z.object({ status: z.enum(ANSWERS) });
