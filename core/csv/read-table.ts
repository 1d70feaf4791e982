import Papa from 'papaparse';

import {
  COLUMNS,
  MAX_ROWS,
  REQUIRED_COLUMNS,
  wordReader,
  type Cells,
  type Column,
  type Problem,
} from './columns';

/** `line` is where the row begins in the file, from 1. A quoted cell can span several. */
export type TableRow = { line: number } & ({ cells: Cells } | { problem: Problem });
export type Table = { rows: TableRow[]; unusedColumns: string[] };

type Newline = '\n' | '\r';
type Header = { index: number; delimiter: string; names: string[]; missing: Column[] };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

const columnNamed = wordReader(COLUMNS);

/** The line, and the delimiter, that give the most required columns. */
function findHeader(lines: readonly string[]): Header {
  let best: Header = { index: 0, delimiter: ',', names: [], missing: [...REQUIRED_COLUMNS] };
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [names = []] = Papa.parse<string[]>(line.replace(/\r+$/, ''), { delimiter }).data;
      const columns = names.map(columnNamed);
      const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
      if (missing.length < best.missing.length) best = { index, delimiter, names, missing };
    }
    if (best.missing.length === 0) break;
  }
  return best;
}

function readRows(body: string, newline: Newline, header: Header): TableRow[] {
  const columns = header.names.map(columnNamed);
  const positions = COLUMNS.map((column) => [column, columns.indexOf(column)] as const);
  const rows: TableRow[] = [];
  let [nextLine, cursor] = [header.index + 2, 0];

  Papa.parse<string[]>(body, {
    delimiter: header.delimiter,
    newline,
    step({ data, errors, meta }, parser) {
      const source = body.slice(cursor, meta.cursor);
      const line = nextLine;
      nextLine += source.split(newline).length - 1;
      cursor = meta.cursor;

      if (errors.length > 0) {
        const lastLine = line + source.trimEnd().split(newline).length - 1;
        rows.push({ line, problem: { key: 'csv.row.quotes', values: { lastLine } } });
      } else if (data.every((cell) => cell.trim() === '')) {
        return;
      } else if (data.length > columns.length) {
        // Even an empty extra cell may mean that a decimal comma has shifted the others.
        rows.push({ line, problem: { key: 'csv.row.extraCells' } });
      } else {
        const entries = positions.map(([column, position]) => [column, data[position] ?? '']);
        const cells = Object.fromEntries(entries) as Cells;
        // Files that were joined repeat their header.
        if (columnNamed(cells.activity) !== 'activity') rows.push({ line, cells });
      }
      if (rows.length > MAX_ROWS) parser.abort();
    },
  });
  return rows;
}

export function readTable(text: string): Table | Problem {
  if (text.trim() === '') return { key: 'csv.file.empty' };
  // Splitting on LF reads CRLF too, even where a file mixes the two.
  const newline = /\r{0,2}\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const lines = text.split(newline, MAX_HEADER_LINE);
  const header = findHeader(lines);
  const { index, names, missing } = header;
  if (names.length === 0) return { key: 'csv.file.noHeader' };
  if (missing.length > 0) {
    return { key: 'csv.file.missingColumns', values: { columns: missing.join(', ') } };
  }
  const columns = names.map(columnNamed);
  const twice = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (twice) return { key: 'csv.file.columnTwice', values: { column: twice } };

  const body = text.slice(lines.slice(0, index + 1).join(newline).length + 1);
  const rows = readRows(body, newline, header);
  if (rows.length === 0) return { key: 'csv.file.empty' };
  if (rows.length > MAX_ROWS) return { key: 'csv.file.tooManyRows', values: { max: MAX_ROWS } };
  const unusedColumns = names.filter((name) => !columnNamed(name)).map((name) => name.trim());
  return { rows, unusedColumns: unusedColumns.filter(Boolean) };
}
