/** In the order of an export. */
export const COLUMNS = [
  'activity',
  'startedAt',
  'durationSec',
  'waterTempC',
  'airTempC',
  'saunaTempC',
  'feel',
  'note',
  'rounds',
  'visibility',
  'place',
] as const;

export type Column = (typeof COLUMNS)[number];
export type Cells = Record<Column, string>;

export const REQUIRED_COLUMNS: readonly Column[] = ['activity', 'startedAt', 'durationSec'];

export const MAX_FILE_MB = 10;
export const MAX_ROWS = 50_000;

/** Why a file or a row was refused: a translation key, and what its wording quotes. */
export type Problem = { key: string; values?: Record<string, string | number> };

/** Finds a word however it is cased or spaced, so that `Ice bath` is `ice_bath`. */
export function wordReader<Word extends string>(
  words: readonly Word[],
): (text: string) => Word | undefined {
  const lettersOf = (text: string): string => text.toLowerCase().replace(/[\s_\-().°"]/g, '');
  const byLetters = new Map(words.map((word) => [lettersOf(word), word]));
  return (text) => byLetters.get(lettersOf(text));
}
