import type { ParseKeys } from 'i18next';

import type { Problem } from '@/core/csv/columns';
import type { CellProblem } from '@/core/csv/read-session';
import type { Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';
import { sessionErrorText } from '@/lib/sessions/session-errors';

const QUOTED_LENGTH = 40;

/** `format` must be in Celsius, as the file is. */
export function problemText({ key, values }: Problem, format: Format): string {
  if (!values) return sessionErrorText(key, format);
  return t(key as ParseKeys, { defaultValue: key, replace: values });
}

export function rowProblemText(line: number, found: Problem | CellProblem, format: Format): string {
  const problem = problemText(found, format);
  if (!('cell' in found)) return t('csv.rowProblem', { line, problem });
  const { column, text } = found.cell;
  if (text === '') return t('csv.emptyCellProblem', { line, column, problem });
  const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
  return t('csv.cellProblem', { line, column, text: quoted, problem });
}
