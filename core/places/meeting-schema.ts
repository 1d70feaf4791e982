import { z } from 'zod';

export const meetingPlaceIdSchema = z.uuid('events.errors.place');

/** A date and time as a picker gives it. */
export const wallTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'events.errors.time' })
  .regex(/^20.{14}$/, 'events.errors.time');

/** A form holds the whole place, so that it can show the name. */
export const chosenPlaceSchema = z
  .object({ id: meetingPlaceIdSchema, name: z.string() })
  .nullable();

export const requiredPlaceSchema = chosenPlaceSchema.pipe(
  z.object(chosenPlaceSchema.unwrap().shape, 'events.errors.place'),
);

export type ChosenPlace = z.infer<typeof chosenPlaceSchema>;
