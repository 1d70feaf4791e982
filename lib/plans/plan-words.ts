import { formatDuration } from '@/core/duration';
import { lastStepValue, stepValue, type PlanTerms } from '@/core/plans/plan';
import { presetOf } from '@/core/plans/presets';
import type { Progress } from '@/core/plans/progress';
import type { CentiCelsius } from '@/core/temperature';
import { formatFor, type Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';
import { currentSettings } from '@/lib/settings/settings';

export function planName(terms: PlanTerms): string {
  return t(`plans.presets.${presetOf(terms)}.name`);
}

/** A colder plan keeps the unit that it was made in, so that its steps stay round numbers. */
export function planFormat(terms: PlanTerms): Format {
  const { locale, units } = currentSettings();
  return formatFor(locale, terms.type === 'colder' ? terms.unit : units);
}

export function waterText(terms: PlanTerms, waterTemp: CentiCelsius): string {
  return planFormat(terms).temperature(waterTemp);
}

/** A value in the terms of `startValue`, as `0:45` or `58 °F`. */
export function valueText(terms: PlanTerms, value: number): string {
  if (terms.type === 'minutes') return formatDuration(value);
  return t('plans.degrees', { degrees: planFormat(terms).number(value), unit: terms.unit });
}

export function stepText(terms: PlanTerms, level: number): string {
  return valueText(terms, stepValue(terms, level));
}

/** As `0:45`, or `2:00 at 58 °F` in a colder plan. */
export function targetText(terms: PlanTerms, level: number, targetSec: number): string {
  const time = formatDuration(targetSec);
  if (terms.type === 'minutes') return time;
  return t('plans.timeInWater', { time, water: stepText(terms, level) });
}

/** As `0:30 to 2:15 · 3 days a week · 8 weeks`. It wraps only between its parts. */
export function termsText(terms: PlanTerms): string {
  const [from, to] = [valueText(terms, terms.startValue), valueText(terms, lastStepValue(terms))];
  return [
    from === to ? from : t('plans.span', { from, to }),
    t('plans.days', { count: terms.daysPerWeek }),
    t('plans.weeks', { count: terms.weeks }),
  ]
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}

/** As `stepText`, without the unit's letter, to fit under a bar. */
export function shortStepText(terms: PlanTerms, level: number): string {
  if (terms.type === 'minutes') return stepText(terms, level);
  return `${planFormat(terms).number(stepValue(terms, level))}°`;
}

/** As `3/8`. */
export function weeksDoneText({ plan, weeksDone }: Progress): string {
  return `${weeksDone}/${plan.weeks}`;
}

export function daysDoneText({ plan, week }: Progress): string {
  const count = plan.daysPerWeek;
  return t('plans.card.daysDone', { done: Math.min(count, week.countedDays.length), count });
}
