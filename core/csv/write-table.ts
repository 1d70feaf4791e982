import Papa from 'papaparse';

import type { Session } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';

import { COLUMNS, type Cells } from './columns';
import { writeStart } from './start-cell';
import { writeText } from './text-cell';

export type ExportedSession = Session & { placeName: string | null };

const NEWLINE = '\r\n';

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const HEADER_LINE = `\uFEFF${COLUMNS.join(',')}${NEWLINE}`;

function writeCelsius(temperature: CentiCelsius | null): string {
  return temperature === null ? '' : String(temperature / 100);
}

function cellsOf(session: ExportedSession): Cells {
  return {
    activity: session.activity,
    startedAt: writeStart(session),
    durationSec: String(session.durationSec),
    waterTempC: writeCelsius(session.waterTemp),
    airTempC: writeCelsius(session.airTemp),
    saunaTempC: writeCelsius(session.saunaTemp),
    feel: String(session.feel ?? ''),
    note: writeText(session.note),
    rounds: session.rounds.map(({ phase, durationSec }) => `${phase}:${durationSec}`).join(' '),
    visibility: session.visibility,
    place: writeText(session.placeName ?? ''),
  };
}

/** The lines that follow `HEADER_LINE`, for one session or more. */
export function writeLines(sessions: readonly ExportedSession[]): string {
  const lines = Papa.unparse(sessions.map(cellsOf), {
    columns: [...COLUMNS],
    header: false,
    newline: NEWLINE,
    // Some spreadsheets split on these as well as on commas.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return lines + NEWLINE;
}
