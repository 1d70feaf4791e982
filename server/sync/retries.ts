import { merge } from '@/core/sync/merge';
import type { SyncRecord } from '@/core/sync/record';
import { sha256 } from '@/server/accounts/secrets';

import type { Envelope } from './changes';
import { recordOf, type RecordRow } from './rows';

/** A retry that comes after more edits than this is settled as a conflict, which exposes nothing. */
const REMEMBERED_UPLOADS = 20;

type Upload = { incoming: SyncRecord; envelope: Envelope; tokenHash: string };
type Outcome = { merged: SyncRecord } & Pick<RecordRow, 'author' | 'uploads'>;

const fingerprint = (...parts: unknown[]): string => sha256(JSON.stringify(parts)).slice(0, 16);

/**
 * A phone that never heard a reply still names its old base, which looks like a conflict. It is
 * none if this very upload was taken before, or if the stored version is that phone's own.
 */
export function mergeUpload(
  row: RecordRow | undefined,
  { incoming, envelope, tokenHash }: Upload,
): Outcome {
  const upload = fingerprint(envelope.updatedAt, incoming.data);
  if (row?.uploads.includes(upload)) {
    return { merged: recordOf(row), author: row.author, uploads: row.uploads };
  }

  // A backup restored to a second phone has the same profile, but not the token.
  const { profileId } = envelope;
  const author = profileId === undefined ? null : fingerprint(tokenHash, profileId);
  const followsOwn = author && row?.author === author && incoming.updatedAt > row.updatedAt;
  const base = followsOwn ? row.updatedAt : envelope.baseUpdatedAt;
  const merged = merge(row && recordOf(row), incoming, base);
  return {
    merged,
    author: merged.data === incoming.data ? author : null,
    uploads: [...(row?.uploads ?? []), upload].slice(-REMEMBERED_UPLOADS),
  };
}
