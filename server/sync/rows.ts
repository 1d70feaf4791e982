import type { SyncRecord } from '@/core/sync/record';
import type { syncRecords } from '@/server/db/schema/sync';

export type RecordRow = typeof syncRecords.$inferSelect;

export const keyOf = ({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>): string => `${kind}:${id}`;

export function recordOf({ kind, id, updatedAt, data }: RecordRow): SyncRecord {
  return { kind, id, updatedAt, data: data === null ? null : JSON.parse(data) } as SyncRecord;
}
