import { create } from 'zustand';

import { t } from '@/lib/i18n/i18n';

export type Notice = {
  message: string;
  /** A failure stays until it is dismissed. */
  failed?: boolean;
  action?: { label: string; onPress: () => void };
};

/** The short message at the bottom of the screen. A new one replaces the old. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(notice: Notice | null): void {
  useNotice.setState({ notice });
}

/** The innermost message: drizzle wraps SQLite's reason in the text of the whole query. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}

export function showFailure(error: unknown): void {
  showNotice({ message: t('common.failed', { cause: causeOf(error) }), failed: true });
}

/** Runs what the user asked for, shows them any failure, and tells whether it worked. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
