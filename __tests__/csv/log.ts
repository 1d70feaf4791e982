import { exportCsv } from '@/lib/csv/export-csv';
import { importCsv } from '@/lib/csv/import-csv';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { readLatestSessions } from '@/lib/sessions/session-reads';

import { files } from '../helpers/fake-files';

export const HEADER = 'activity,startedAt,durationSec,waterTempC,airTempC,saunaTempC,feel,note';

export function importFile(content: string | Buffer, onProgress = (_share: number) => {}): any {
  const bytes = new Uint8Array(Buffer.from(content));
  const file = { size: bytes.length, bytes: async () => bytes };
  return importCsv(file, activeProfileId(), onProgress);
}

export async function exportFile() {
  await exportCsv(() => {});
  return files.shared.at(-1)!.bytes;
}

/** Oldest first, without what a file does not carry. */
export async function readLog() {
  const sessions = await readLatestSessions(100_000);
  return sessions.reverse().map(({ id, source, ...carried }) => carried);
}

/** A file of ice baths, an hour apart. */
export function longFile(rows: number, duration = (_index: number) => 180) {
  const line = (_: unknown, index: number) =>
    `ice_bath,${new Date(Date.UTC(2015, 0, 1, index)).toISOString()},${duration(index)},4.5,,,4,`;
  return [HEADER, ...Array.from({ length: rows }, line)].join('\n');
}
