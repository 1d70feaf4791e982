import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { MAX_FILE_MB, type Problem } from '@/core/csv/columns';
import { duplicateKey, rowReader } from '@/core/csv/read-session';
import { readTable, type TableRow } from '@/core/csv/read-table';
import { readText } from '@/core/csv/text-cell';
import type { Session } from '@/core/sessions/session';
import { transact, type Transaction } from '@/db/connection';
import { places } from '@/db/schema/places';
import { sessions } from '@/db/schema/sessions';
import { decodeText } from '@/lib/files/decode-text';
import type { IncomingFile } from '@/lib/files/incoming-file';
import { writeSessions } from '@/lib/sessions/session-writes';

import type { ImportReport, RefusedRow } from './import-report';
import { inSlices, nextTurn, type OnProgress } from './in-slices';

type GoodRow = { line: number; session: Session; placeName: string };
type Checked = { good: GoodRow[]; refused: RefusedRow[] };
type Saved = Omit<ImportReport, 'refused' | 'unusedColumns'>;

/** Saving takes most of the time. */
const CHECKING_SHARE = 0.25;

async function checkRows(rows: readonly TableRow[], onProgress: OnProgress): Promise<Checked> {
  const read = rowReader(Date.now());
  // Taken in rising order. Random ones would rewrite the id indexes all over, once per batch.
  const ids = rows
    .map(() => randomUUID())
    .sort()
    .reverse();
  const checked: Checked = { good: [], refused: [] };
  const check = async (slice: TableRow[]): Promise<void> => {
    await nextTurn();
    for (const { line, ...row } of slice) {
      if ('problem' in row) {
        checked.refused.push({ line, problems: [row.problem] });
        continue;
      }
      const result = read(row.cells, ids.pop() ?? randomUUID());
      if (Array.isArray(result)) checked.refused.push({ line, problems: result });
      else checked.good.push({ line, session: result, placeName: readText(row.cells.place) });
    }
  };
  await inSlices(rows, check, onProgress);
  return checked;
}

/** By lower-case name. A name that two places share gives `null`. */
async function readPlaceIds(tx: Transaction, owner: number): Promise<Map<string, string | null>> {
  const ids = new Map<string, string | null>();
  for (const { id, name } of await tx.select().from(places).where(eq(places.profileId, owner))) {
    ids.set(name.toLowerCase(), ids.has(name.toLowerCase()) ? null : id);
  }
  return ids;
}

/** Looks for duplicates within the transaction, so that a sync cannot bring one in between. */
async function saveRows(
  tx: Transaction,
  owner: number,
  rows: readonly GoodRow[],
  onProgress: OnProgress,
): Promise<Saved> {
  const placeIds = await readPlaceIds(tx, owner);
  const logged = await tx
    .select({ activity: sessions.activity, startedAt: sessions.startedAt })
    .from(sessions)
    .where(eq(sessions.profileId, owner));
  const taken = new Set(logged.map(duplicateKey));
  const saved: Saved = { added: [], skipped: [], withoutRounds: [], withoutPlace: [] };

  const save = (slice: GoodRow[]): Promise<void> => {
    const fresh: Session[] = [];
    for (const { line, session, placeName } of slice) {
      const key = duplicateKey(session);
      if (taken.has(key)) {
        saved.skipped.push(line);
        continue;
      }
      taken.add(key);
      const placeId = placeIds.get(placeName.toLowerCase()) ?? null;
      fresh.push({ ...session, placeId });
      saved.added.push(line);
      if (placeName && !placeId) saved.withoutPlace.push(line);
      if (session.activity === 'contrast' && !session.rounds[0]) saved.withoutRounds.push(line);
    }
    return writeSessions(tx, fresh, owner);
  };
  await inSlices(rows, save, onProgress);
  return saved;
}

/** Adds a file's good rows to a profile's log, all or none. A `Problem` refuses the whole file. */
export async function importCsv(
  file: IncomingFile,
  owner: number,
  onProgress: OnProgress,
): Promise<ImportReport | Problem> {
  if (file.size > MAX_FILE_MB * 1024 * 1024) {
    return { key: 'csv.file.tooLarge', values: { max: MAX_FILE_MB } };
  }
  const text = decodeText(await file.bytes());
  await nextTurn();
  const table = readTable(text);
  if ('key' in table) return table;

  const { good, refused } = await checkRows(table.rows, (done) =>
    onProgress(done * CHECKING_SHARE),
  );
  const saved = await transact((tx) =>
    saveRows(tx, owner, good, (done) => onProgress(CHECKING_SHARE + done * (1 - CHECKING_SHARE))),
  );
  return { ...saved, refused, unusedColumns: table.unusedColumns };
}
