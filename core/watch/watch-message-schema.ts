import { z } from 'zod';

import { deviceOffsetAt } from '@/core/calendar';
import { newSession, type Session } from '@/core/sessions/session';
import { sessionSchema } from '@/core/sessions/session-schema';
import { fromDegrees } from '@/core/temperature';

const celsius = z
  .number()
  .transform((degrees) => fromDegrees(degrees, 'C'))
  .nullish();

/** The message of docs/devices.md. The session's own schema has the rules for its values. */
const messageSchema = z.object({
  externalId: z.string(),
  startedAt: z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
  utcOffsetMin: z.number().optional(),
  activity: z.string(),
  durationSec: z.number().transform(Math.round),
  rounds: z.array(z.unknown()).default([]),
  waterTempC: celsius,
  saunaTempC: celsius,
});

/** Reads a message from the watch as a session with this id. */
export function watchSessionSchema(id: string, now: number): z.ZodType<Session> {
  return messageSchema
    .transform(({ waterTempC, saunaTempC, utcOffsetMin, ...fields }): unknown =>
      newSession({
        ...(fields as Pick<Session, keyof typeof fields>),
        id,
        source: 'watch',
        utcOffsetMin: utcOffsetMin ?? deviceOffsetAt(fields.startedAt),
        waterTemp: waterTempC ?? null,
        saunaTemp: saunaTempC ?? null,
      }),
    )
    .pipe(sessionSchema(now));
}
