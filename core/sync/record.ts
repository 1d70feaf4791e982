import type { Place } from '@/core/places/place';
import type { Plan } from '@/core/plans/plan';
import type { Session } from '@/core/sessions/session';
import type { Settings } from '@/core/settings/settings';

import type { RecordKind } from './stamp';

/** Each person has one settings record. */
export const SETTINGS_ID = 'settings';

export type RecordData = { session: Session; plan: Plan; place: Place; settings: Settings };

/** One version of a synced record. `data` is `null` in a deletion marker. */
export type SyncRecord<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: { kind: K; id: string; updatedAt: number; data: RecordData[K] | null };
}[Kind];
