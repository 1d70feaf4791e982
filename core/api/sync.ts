import type { SyncRecord } from '@/core/sync/record';
import type { RecordKind } from '@/core/sync/stamp';

import type { Refusal } from './errors';

/** The most changes in one request. The body must also stay within `MAX_BODY_BYTES`. */
export const MAX_BATCH = 500;
/** How far `sentAt` may be from the server's clock. */
export const CLOCK_TOLERANCE_MS = 60_000;

export type Change = SyncRecord & {
  /** The `updatedAt` of the server's version that was edited, or `null` if none was known. */
  baseUpdatedAt: number | null;
  /** The log that it was made in. Changes with the same one and the same token never conflict. */
  profileId?: number;
};

/** `POST /sessions/sync` pushes and pulls every kind of record. */
export type SyncRequest = {
  /** From the last reply, or `null` to pull everything. */
  cursor: string | null;
  /** Now, on the corrected clock that stamps this phone's changes. */
  sentAt: number;
  changes: Change[];
};

/**
 * - `saved`: the server holds exactly what was sent.
 * - `superseded`: it holds `record` instead, which replaces the phone's version.
 * - `refused`: nothing changed.
 *
 * After `saved`, a record that was edited during the upload takes the sent stamp as its base.
 */
export type ChangeResult = { kind: RecordKind; id: string } & (
  | { status: 'saved' }
  | { status: 'superseded'; record: SyncRecord }
  | { status: 'refused'; error: Refusal }
);

export type SyncReply = {
  databaseId: string;
  serverTime: number;
  /**
   * `sentAt` was outside the tolerance, so no change was looked at and `results` is empty. Move
   * the clock and every unsent stamp by `serverTime - sentAt`, then send them again.
   */
  clockOff: boolean;
  /**
   * The cursor is unknown here: the database was replaced, or restored from a backup. `records`
   * starts from the beginning, and the phone should upload everything again.
   */
  startOver: boolean;
  /** One for each change, in order. */
  results: ChangeResult[];
  /** What changed after the cursor, apart from what `results` has just reported. */
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
};
