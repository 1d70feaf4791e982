import { longestStay, type Session } from '@/core/sessions/session';

export const RECORD_KINDS = ['longestCold', 'coldestWater', 'hottestSauna'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export function lowestWins(kind: RecordKind): boolean {
  return kind === 'coldestWater';
}

/** What a session enters for a record, in seconds or as a temperature. */
function recordValue(session: Session, kind: RecordKind): number | null {
  if (kind === 'longestCold') return longestStay(session, 'cold') || null;
  return kind === 'coldestWater' ? session.waterTemp : session.saunaTemp;
}

/**
 * A first value beats nothing, and neither does a tie. An edit must also improve on the version
 * that it `replaced`, or a change of note would set the same record again.
 */
export function beatsRecord(
  kind: RecordKind,
  session: Session,
  bestOfOthers: number | null,
  replaced: Session | null,
): boolean {
  const value = recordValue(session, kind);
  if (value === null || bestOfOthers === null) return false;
  return [bestOfOthers, replaced && recordValue(replaced, kind)].every(
    (rival) => rival === null || (lowestWins(kind) ? value < rival : value > rival),
  );
}
