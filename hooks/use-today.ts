import { useSyncExternalStore } from 'react';

import { addDays, todayAt, type LocalDate } from '@/core/calendar';
import { onForeground } from '@/lib/app-state';

const today = (): LocalDate => todayAt(Date.now());

function onNewDay(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timeout);
    listener();
    timeout = setTimeout(check, new Date(`${addDays(today(), 1)}T00:00`).getTime() - Date.now());
  };
  check();
  const stop = onForeground(check);
  return () => {
    clearTimeout(timeout);
    stop();
  };
}

/** Today's date, which moves on at midnight and when the app comes back on a later day. */
export function useToday(): LocalDate {
  return useSyncExternalStore(onNewDay, today);
}
