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

/** The innermost error: drizzle wraps the real reason in the text of the whole query. */
export function rootError(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootError(error.cause) : error;
}

export function causeOf(error: unknown): string {
  const root = rootError(error);
  return root instanceof Error ? root.message : String(root);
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
