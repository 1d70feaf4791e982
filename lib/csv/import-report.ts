import type { Problem } from '@/core/csv/columns';
import type { CellProblem } from '@/core/csv/read-session';

export type RefusedRow = { line: number; problems: (Problem | CellProblem)[] };

/** What became of each row. The numbers are the file's own lines, in order. */
export type ImportReport = {
  added: number[];
  /** Already in the log, or earlier in the file. */
  skipped: number[];
  refused: RefusedRow[];
  /** Added, but with no minutes. */
  withoutRounds: number[];
  /** Added, but the name matched no single saved place. */
  withoutPlace: number[];
  unusedColumns: string[];
};
