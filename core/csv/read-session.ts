import { parseDecimal } from '@/core/numbers';
import { ACTIVITIES, PHASES, VISIBILITIES, type Session } from '@/core/sessions/session';
import { sessionSchema } from '@/core/sessions/session-schema';
import { parseTemperature, type CentiCelsius } from '@/core/temperature';

import { wordReader, type Cells, type Column, type Problem } from './columns';
import { readStart } from './start-cell';
import { readText, valueIn } from './text-cell';

/** A problem with one cell. */
export type CellProblem = Problem & { cell: { column: Column; text: string } };
export type RowReader = (cells: Cells, id: string) => Session | CellProblem[];

const activityNamed = wordReader(ACTIVITIES);
const phaseNamed = wordReader(PHASES);
const visibilityNamed = wordReader(VISIBILITIES);

/** The columns that are not named as their field. */
const COLUMN_OF: Record<string, Column> = {
  utcOffsetMin: 'startedAt',
  waterTemp: 'waterTempC',
  airTemp: 'airTempC',
  saunaTemp: 'saunaTempC',
};

/** The form's wording suggests `2:30`, where a file needs seconds. */
const FILE_WORDING: Partial<Record<Column, string>> = {
  durationSec: 'csv.row.duration',
  rounds: 'csv.row.rounds',
};

/** `1.200` and `1,200` are each a thousand times more in some countries than in others. */
const GROUPED_OR_DECIMAL = /^\d{1,2}[.,]\d{3}$/;

function readSeconds(text: string): number | null {
  return GROUPED_OR_DECIMAL.test(text) ? NaN : parseDecimal(text.replace(/\s(?=\d{3}\b)/, ''));
}

function readCelsius(cell: string): CentiCelsius | null {
  return parseTemperature(valueIn(cell).replace(/(\d)\s*°?C?$/, '$1'), 'C');
}

function readRounds(text: string): unknown[] {
  if (text === '') return [];
  return text.split(/\s+/).map((round) => {
    const [, phase = '', seconds] = /^(\w+):(\d+)$/.exec(round) ?? [];
    return { phase: phaseNamed(phase), durationSec: Number(seconds) };
  });
}

/** Reads rows, and holds them to the rules of every session. The place is left to the caller. */
export function rowReader(now: number): RowReader {
  const schema = sessionSchema(now);

  return (cells, id) => {
    const start = readStart(valueIn(cells.startedAt));
    const duration = valueIn(cells.durationSec);
    const result = schema.safeParse({
      id,
      activity: activityNamed(cells.activity),
      ...(typeof start === 'object' && start),
      durationSec: readSeconds(duration),
      targetSec: null,
      rounds: readRounds(valueIn(cells.rounds)),
      waterTemp: readCelsius(cells.waterTempC),
      airTemp: readCelsius(cells.airTempC),
      saunaTemp: readCelsius(cells.saunaTempC),
      placeId: null,
      feel: parseDecimal(valueIn(cells.feel)),
      note: readText(cells.note),
      source: 'import',
      externalId: null,
      visibility: visibilityNamed(valueIn(cells.visibility) || 'private'),
    });
    if (result.success) return result.data;

    const keys = new Map<Column, string>();
    for (const { path, message } of result.error.issues) {
      const field = String(path[0]);
      const column = COLUMN_OF[field] ?? (field as Column);
      const aboutAllRounds = column === 'rounds' && path.length === 1;
      keys.set(column, aboutAllRounds ? message : (FILE_WORDING[column] ?? message));
    }
    if (typeof start === 'string') keys.set('startedAt', `csv.start.${start}`);
    if (GROUPED_OR_DECIMAL.test(duration)) keys.set('durationSec', 'csv.row.groupedNumber');
    return [...keys].map(([column, key]) => ({
      key,
      cell: { column, text: cells[column].trim() },
    }));
  };
}

/** Two sessions are the same when they share an activity and start in the same second. */
export function duplicateKey(session: Pick<Session, 'activity' | 'startedAt'>): string {
  return `${session.activity} ${Math.floor(session.startedAt / 1000)}`;
}
