import { formatDuration, parseDuration } from '@/core/duration';
import { parseDecimal } from '@/core/numbers';
import { fromDegrees, toDegrees, type Unit } from '@/core/temperature';

import type { PlanTerms } from './plan';
import { boundsOf, type TermsField } from './plan-schema';

/** A plan's numbers as they are typed. */
export type TermsText = Partial<Record<TermsField, string>>;

export function fieldsOf(terms: PlanTerms): TermsField[] {
  return Object.keys(boundsOf(terms)) as TermsField[];
}

export function isTimeField(terms: PlanTerms, field: TermsField): boolean {
  return field === 'holdSec' || (field === 'startValue' && terms.type === 'minutes');
}

function writeField(terms: PlanTerms, field: TermsField, value: number, unit: Unit): string {
  if (isTimeField(terms, field)) return formatDuration(value);
  return String(field === 'usualWaterTemp' ? toDegrees(value, unit) : value);
}

/** `NaN` when the text is empty or unreadable. */
function readField(terms: PlanTerms, field: TermsField, text: string, unit: Unit): number {
  if (isTimeField(terms, field)) return parseDuration(text);
  const value = parseDecimal(text) ?? NaN;
  return field === 'usualWaterTemp' ? fromDegrees(value, unit) : value;
}

export function writeTerms(terms: PlanTerms, unit: Unit): TermsText {
  const numbers: Partial<Record<TermsField, number | null>> = terms;
  return Object.fromEntries(
    fieldsOf(terms).map((field) => [field, writeField(terms, field, numbers[field] ?? NaN, unit)]),
  );
}

/** `base` with its numbers replaced by what was typed. */
export function readTerms(base: PlanTerms, text: TermsText, unit: Unit): PlanTerms {
  const numbers = fieldsOf(base).map((field) => [
    field,
    readField(base, field, text[field] ?? '', unit),
  ]);
  return { ...base, ...Object.fromEntries(numbers) };
}
