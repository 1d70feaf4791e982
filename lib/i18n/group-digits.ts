import type { FormatterModule } from 'i18next';

import { formatFor } from '@/lib/format/format';

/** These placeholders name something, and do not count it. */
const LABELS = ['year', 'line', 'lastLine'];

/** Writes every large number in a string as its language does, such as 20,000 or 20 000. */
export const groupDigits: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format(value, _format, language = 'en', options) {
    const isLarge = typeof value === 'number' && Math.abs(value) >= 1000;
    const isLabel = LABELS.includes(options?.interpolationkey);
    return isLarge && !isLabel ? formatFor(language, 'C').number(value) : value;
  },
};
