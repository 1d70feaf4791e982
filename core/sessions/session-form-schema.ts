import { z } from 'zod';

import {
  deviceMoment,
  deviceOffsetAt,
  MINUTE_MS,
  wallTimeOf,
  type Moment,
  type WallTime,
} from '@/core/calendar';
import { formatDuration, parseDuration } from '@/core/duration';
import { parseDecimal } from '@/core/numbers';
import {
  parseTemperature,
  toDegrees,
  type CentiCelsius,
  type TemperatureField,
  type Unit,
} from '@/core/temperature';

import { hasPhase, totalSeconds, type Activity, type Phase, type Session } from './session';
import { sessionSchema } from './session-schema';

/** A session as it is typed. The names are the session's own, so its errors land on their fields. */
export type SessionFields = Pick<Session, 'activity' | 'placeId' | 'feel' | 'note' | 'visibility'> &
  Record<TemperatureField, string> & {
    startedAt: WallTime;
    durationSec: string;
    rounds: { phase: Phase; durationSec: string }[];
  };

export function fieldsOf(
  session: Session,
  degrees: (temperature: CentiCelsius | null) => string,
): SessionFields {
  const { activity, placeId, feel, note, visibility } = session;
  return {
    ...{ activity, placeId, feel, note, visibility },
    startedAt: wallTimeOf(session),
    durationSec: session.durationSec > 0 ? formatDuration(session.durationSec) : '',
    rounds: session.rounds.map((round) => ({
      ...round,
      durationSec: formatDuration(round.durationSec),
    })),
    waterTemp: degrees(session.waterTemp),
    airTemp: degrees(session.airTemp),
    saunaTemp: degrees(session.saunaTemp),
  };
}

/** A temperature is asked for where it suits the activity, or where the session already has one. */
export function asksFor(field: TemperatureField, activity: Activity, original: Session): boolean {
  if (field === 'airTemp' || original[field] !== null) return true;
  return hasPhase(activity, field === 'waterTemp' ? 'cold' : 'heat');
}

/** An untouched start keeps its seconds, and one logged in another zone is edited in that zone. */
function momentFrom(typed: WallTime, original: Moment): Moment {
  const { startedAt, utcOffsetMin } = original;
  if (typed === wallTimeOf(original)) return { startedAt, utcOffsetMin };
  if (utcOffsetMin === deviceOffsetAt(startedAt)) return deviceMoment(new Date(typed).getTime());
  return { startedAt: new Date(`${typed}Z`).getTime() - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

function sessionFrom(fields: SessionFields, original: Session, unit: Unit): Session {
  const temperature = (field: TemperatureField): CentiCelsius | null => {
    if (!asksFor(field, fields.activity, original)) return null;
    const stored = original[field];
    // Converting an untouched value to the other unit and back would shift it.
    const untouched = stored !== null && parseDecimal(fields[field]) === toDegrees(stored, unit);
    return untouched ? stored : parseTemperature(fields[field], unit);
  };
  const rounds = (fields.activity === 'contrast' ? fields.rounds : []).map((round) => ({
    phase: round.phase,
    durationSec: parseDuration(round.durationSec),
  }));

  return {
    ...original,
    ...fields,
    ...momentFrom(fields.startedAt, original),
    rounds,
    // An unreadable round has its own message, so it should not fail the total as well.
    durationSec: rounds.length > 0 ? totalSeconds(rounds) || 1 : parseDuration(fields.durationSec),
    waterTemp: temperature('waterTemp'),
    airTemp: temperature('airTemp'),
    saunaTemp: temperature('saunaTemp'),
    note: fields.note.trim(),
  };
}

/** Reads the form over `original`, then holds the result to the rules of every session. */
export function sessionFormSchema(
  original: Session,
  unit: Unit,
  now: number,
): z.ZodType<Session, SessionFields> {
  return z
    .custom<SessionFields>()
    .transform((fields): unknown => sessionFrom(fields, original, unit))
    .pipe(sessionSchema(now));
}
