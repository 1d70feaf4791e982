import type { ParseKeys } from 'i18next';

import type { Refusal } from '@/core/api/errors';
import { t } from '@/lib/i18n/i18n';
import english from '@/locales/en.json';

/** A feature words its own codes in its own part of the catalogue, under `refusals`. */
export function refusalMessage({ code, messageKey }: Refusal): string {
  const keys = Object.keys(english).map((feature) => `${feature}.refusals.${code}`);
  const defaultValue = t('account.unknownRefusal', { code });
  const message = t(keys as ParseKeys[], { defaultValue });
  // A field's message with a gap, such as for a limit, can be filled in only by its form.
  const detail = messageKey ? t(messageKey as ParseKeys, { defaultValue: message }) : message;
  return detail.includes('{{') ? message : detail;
}

/** The server answered, and said no. `message` is ready to show. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusalMessage(refusal));
  }

  get code(): string {
    return this.refusal.code;
  }
}

/** No answer from the API, in time or at all. The request may still have been carried out. */
export class UnreachableError extends Error {
  constructor() {
    super(t('account.unreachable'));
  }
}
