import type { ParseKeys } from 'i18next';

import { NOTE_MAX_LENGTH } from '@/core/sessions/session';
import { TEMPERATURE_BOUNDS, type TemperatureField } from '@/core/temperature';
import type { Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';

/** Words one of the session schema's keys, with any temperature bounds in the reader's unit. */
export function sessionErrorText(key: string, format: Format): string {
  const field = key.split('.').pop() ?? '';
  const bounds = field in TEMPERATURE_BOUNDS && TEMPERATURE_BOUNDS[field as TemperatureField];
  const limits = bounds
    ? { min: format.temperature(bounds.min), max: format.temperature(bounds.max) }
    : { max: NOTE_MAX_LENGTH };
  return t(key as ParseKeys, { defaultValue: key, replace: limits });
}
