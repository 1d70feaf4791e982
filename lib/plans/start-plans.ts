import { onDatabaseChange } from '@/db/connection';
import { onForeground } from '@/lib/app-state';
import { onLanguageChange } from '@/lib/i18n/i18n';
import { showFailure } from '@/lib/notices/notices';

import { reconcileReminders } from './reminder-schedule';

/** Lets a burst of writes, and the stores that follow them, settle first. */
const SETTLE_MS = 300;

/** Keeps reminders in step with the plans until the returned function is called. */
export function startPlans(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function refresh(): void {
    clearTimeout(timer);
    timer = setTimeout(() => reconcileReminders().catch(showFailure), SETTLE_MS);
  }
  const stops = [
    onDatabaseChange(refresh),
    onForeground(refresh),
    onLanguageChange(refresh),
    () => clearTimeout(timer),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
