import type { SyncRecord } from './record';

/** The contents as text with sorted keys, so that equal contents compare equal everywhere. */
function contents({ data }: SyncRecord): string {
  return JSON.stringify(data, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
}

export function isSameVersion(a: SyncRecord, b: SyncRecord): boolean {
  return a.updatedAt === b.updatedAt && contents(a) === contents(b);
}

/** The later version. A tie goes by the contents, which puts an edit before a deletion. */
function latest(a: SyncRecord, b: SyncRecord): SyncRecord {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return contents(a) >= contents(b) ? a : b;
}

function isPrivate(record: SyncRecord): boolean {
  if (record.kind === 'session') return record.data?.visibility === 'private';
  return record.kind === 'place' && record.data?.isPublic === false;
}

/** A new version, so it is stamped later than the one that it is made from. */
function madePrivate(record: SyncRecord): SyncRecord {
  const updatedAt = record.updatedAt + 1;
  if (record.kind === 'session' && record.data) {
    return { ...record, updatedAt, data: { ...record.data, visibility: 'private' } };
  }
  if (record.kind === 'place' && record.data) {
    return { ...record, updatedAt, data: { ...record.data, isPublic: false } };
  }
  return record;
}

/** Settles two edits that were made without sight of each other. Their order does not matter. */
function resolveConflict(a: SyncRecord, b: SyncRecord): SyncRecord {
  const winner = latest(a, b);
  const wouldExpose = (isPrivate(a) || isPrivate(b)) && !isPrivate(winner);
  return wouldExpose ? madePrivate(winner) : winner;
}

/** What the server holds after `incoming`, an edit of the version stamped `baseUpdatedAt`. */
export function merge(
  stored: SyncRecord | undefined,
  incoming: SyncRecord,
  baseUpdatedAt: number | null,
): SyncRecord {
  if (!stored) return incoming;
  // A base that is later than the stored version means that the server went back to a backup.
  if (baseUpdatedAt === null || baseUpdatedAt < stored.updatedAt) {
    return resolveConflict(stored, incoming);
  }
  if (isSameVersion(stored, incoming)) return stored;
  return { ...incoming, updatedAt: Math.max(incoming.updatedAt, stored.updatedAt + 1) };
}
