import { z } from 'zod';

import type { Refusal } from '@/core/api/errors';
import { CLOCK_TOLERANCE_MS, type Change } from '@/core/api/sync';
import { placeSchema } from '@/core/places/place-schema';
import { planSchema } from '@/core/plans/plan-schema';
import { sessionSchema } from '@/core/sessions/session-schema';
import { settingsSchema } from '@/core/settings/settings-schema';
import { SETTINGS_ID } from '@/core/sync/record';
import { RECORD_KINDS } from '@/core/sync/stamp';
import { firstProblem } from '@/server/http/input';

const envelope = z.object({
  kind: z.enum(RECORD_KINDS),
  id: z.string().max(100),
  updatedAt: z.int().min(0),
  baseUpdatedAt: z.int().min(0).nullable(),
  profileId: z.int().optional(),
  data: z.unknown(),
});

export type Envelope = z.infer<typeof envelope>;

/** The contents are checked one by one, so that a bad record blocks no other. */
export const syncRequestSchema = z.object({
  cursor: z.string().max(100).nullable(),
  sentAt: z.int().min(0),
  changes: z.array(envelope),
});

const recordId = z.uuid().lowercase();

/** Gives a function that turns an envelope into a change, or into the reason that it is refused. */
export function changeChecker(now: number): (sent: Envelope) => Change | Refusal {
  const latest = now + CLOCK_TOLERANCE_MS;
  const contents = {
    session: sessionSchema(latest).nullable(),
    plan: planSchema.nullable(),
    place: placeSchema.nullable(),
    settings: settingsSchema,
  };
  return (sent) => {
    const { data, error } = contents[sent.kind].safeParse(sent.data);
    if (error) return { code: 'invalid_request', ...firstProblem(error) };
    const isOwnId =
      sent.kind === 'settings'
        ? sent.id === SETTINGS_ID
        : recordId.safeParse(sent.id).success && (!data || ('id' in data && data.id === sent.id));
    if (!isOwnId) return { code: 'invalid_request', field: 'id' };
    // A stamp from the future would win over every edit until then.
    return { ...sent, data, updatedAt: sent.updatedAt > latest ? now : sent.updatedAt } as Change;
  };
}
