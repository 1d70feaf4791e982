import { randomUUID } from 'node:crypto';

import { deviceMoment } from '@/core/calendar';
import { newSession, type Session } from '@/core/sessions/session';

/** A three-minute ice bath at a time in Oslo, such as `2027-01-06T07:00`. */
export function sessionAt(time: string, fields: Partial<Session> = {}) {
  return newSession({
    id: randomUUID(),
    activity: 'ice_bath',
    durationSec: 180,
    source: 'manual',
    ...deviceMoment(new Date(time).getTime()),
    ...fields,
  });
}
