import { switchLanguage } from '@/lib/i18n/i18n';
import { loadProfile } from '@/lib/profiles/active-profile';
import { currentSettings } from '@/lib/settings/settings';
import { loadDeviceValues } from '@/lib/storage/device-value';

let loading: Promise<void> | undefined;

async function load(): Promise<void> {
  await loadDeviceValues();
  await loadProfile();
  await switchLanguage(currentSettings().locale);
}

/**
 * Reads what must be known before anything else runs, once: at launch, or when the system wakes
 * the app for a background task. After a failure, the next call tries again.
 */
export function loadSavedState(): Promise<void> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
