const NO_VALUE = /^([-–—]|n\/?a|#n\/a|nan|null)$/i;
const FORMULA = /^[=+\-@]/;

/** A cell's content, or empty text where it only says that there is none. */
export function valueIn(cell: string): string {
  const value = cell.trim();
  return NO_VALUE.test(value) ? '' : value;
}

/** Looks past leading apostrophes, so that a text's own are never taken for the guard. */
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || valueIn(bare) !== bare;
}

/** Puts an apostrophe before text that a spreadsheet would run, or that an import would tidy. */
export function writeText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function readText(cell: string): string {
  // Some exports pad text with NULs, which PostgreSQL cannot store.
  const text = cell.replace(/\0/g, '');
  return text.startsWith("'") && needsGuard(text) ? text.slice(1) : valueIn(text);
}
