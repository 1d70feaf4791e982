import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

import { watchSessionSchema } from '@/core/watch/watch-message-schema';
import { formatFor } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';
import { showNotice } from '@/lib/notices/notices';
import { sessionErrorText } from '@/lib/sessions/session-errors';
import { currentSettings } from '@/lib/settings/settings';

import { putInInbox } from './watch-inbox';

function causeOf({ issues: [issue] }: z.ZodError): string {
  const { locale, units } = currentSettings();
  return issue?.message.startsWith('sessions.errors.')
    ? sessionErrorText(issue.message, formatFor(locale, units))
    : t('device.watch.unreadable', { field: issue?.path.join('.') || 'externalId' });
}

/** Keeps a valid message, and says what is wrong with any other. */
export async function receiveMessage(message: unknown): Promise<void> {
  // The lasting id depends on the subscriber, so it is given on leaving the inbox.
  const { data, error } = watchSessionSchema(randomUUID(), Date.now()).safeParse(message);
  if (error) {
    showNotice({ message: t('device.watch.refused', { cause: causeOf(error) }), failed: true });
  } else if (data.externalId) {
    await putInInbox({ ...data, externalId: data.externalId });
  }
}
