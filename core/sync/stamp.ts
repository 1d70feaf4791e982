export const RECORD_KINDS = ['session', 'plan', 'place', 'settings'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A change's `updatedAt`: the clock, but always later than the version that it replaces. */
export function nextStamp(now: number, previous: number | undefined): number {
  return Math.max(now, (previous ?? 0) + 1);
}
