export type Bounds = { readonly min: number; readonly max: number };

const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Reads a number as people type it. Empty text is `null`, and anything else unreadable is `NaN`. */
export function parseDecimal(text: string): number | null {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  if (plain === '') return null;
  // Adding zero turns "-0" into 0.
  return DECIMAL.test(plain) ? Number(plain) + 0 : NaN;
}

export function clamp(value: number, { min, max }: Bounds): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
