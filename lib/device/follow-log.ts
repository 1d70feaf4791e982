import { AppState } from 'react-native';

import { createSerialQueue } from '@/core/serial';
import { onDatabaseChange } from '@/db/connection';
import { onLanguageChange } from '@/lib/i18n/i18n';
import { useProfile } from '@/lib/profiles/active-profile';

/** Lets the screens read first, and turns a burst of writes into one run. */
export const SETTLE_MS = 1000;

/**
 * Runs `work` soon after start-up and after each change to the data, the profile or the language,
 * one run at a time. `work` deals with its own failures.
 */
export function followLog(work: () => Promise<unknown>): () => void {
  const inTurn = createSerialQueue();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function runNow(): void {
    clearTimeout(timeout);
    void inTurn(work);
  }
  function runSoon(): void {
    clearTimeout(timeout);
    // Timers stop in the background.
    if (AppState.currentState === 'background') runNow();
    else timeout = setTimeout(runNow, SETTLE_MS);
  }

  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? runSoon() : runNow(),
  );
  const stops = [
    onDatabaseChange(runSoon),
    useProfile.subscribe(runSoon),
    onLanguageChange(runSoon),
  ];
  runSoon();
  return () => {
    clearTimeout(timeout);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
