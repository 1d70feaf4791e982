import { formatDuration } from '@/core/duration';
import { clamp } from '@/core/numbers';
import { lastStepValue, type PlanTerms } from '@/core/plans/plan';
import { boundsOf, type TermsField, type TermsProblem } from '@/core/plans/plan-schema';
import { limitsOf } from '@/core/plans/presets';
import { isTimeField } from '@/core/plans/terms-text';
import { t } from '@/lib/i18n/i18n';

import { planFormat, valueText, waterText } from './plan-words';

export function fieldLabel(terms: PlanTerms, field: TermsField): string {
  const { unit } = planFormat(terms);
  if (terms.type === 'colder' && (field === 'startValue' || field === 'stepPerWeek')) {
    return t(`plans.fields.colder.${field}`, { unit });
  }
  return t(`plans.fields.${field}`, { unit });
}

/** Names what is allowed, in the terms of the field. */
export function problemText(terms: PlanTerms, problem: TermsProblem): string {
  if (problem === 'lastStep') {
    const last = lastStepValue(terms);
    const limit = clamp(last, limitsOf(terms).value);
    return t('plans.errors.lastStep', {
      last: valueText(terms, last),
      limit: valueText(terms, limit),
    });
  }
  const ends = (write: (value: number) => string): { min: string; max: string } => {
    const { min = 0, max = 0 } = boundsOf(terms)[problem] ?? {};
    return { min: write(min), max: write(max) };
  };
  if (isTimeField(terms, problem)) return t('plans.errors.time', ends(formatDuration));
  if (problem === 'usualWaterTemp') {
    return t(
      'plans.errors.between',
      ends((water) => waterText(terms, water)),
    );
  }
  if (terms.type === 'colder' && (problem === 'startValue' || problem === 'stepPerWeek')) {
    return t(
      'plans.errors.between',
      ends((degrees) => valueText(terms, degrees)),
    );
  }
  return t('plans.errors.whole', ends(String));
}
