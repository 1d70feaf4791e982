import { Platform } from 'react-native';

import { preloadComponents } from '@/components/ui/on-demand';
import { followLanguageSetting } from '@/lib/settings/follow-language';
import { showFailure } from '@/lib/notices/notices';

/** Starts following something, and returns the function that stops it. */
type Service = () => () => void;

/** Long enough for Today to be drawn and touched first. */
const PRELOAD_DELAY_MS = 500;

function preloadScreens(): () => void {
  const timeout = setTimeout(() => Platform.OS === 'web' && preloadComponents(), PRELOAD_DELAY_MS);
  return () => clearTimeout(timeout);
}

/** What works behind the screens. Each is loaded after the first screen, the most urgent first. */
const SERVICES: (() => Promise<Service>)[] = [
  async () => followLanguageSetting,
  async () => (await import('@/lib/cues/start-cues')).startCues,
  async () => (await import('@/lib/lock-screen/start-lock-screen')).startLockScreen,
  async () => (await import('@/lib/plans/start-plans')).startPlans,
  async () => (await import('@/lib/account/start-account')).startAccount,
  async () => (await import('@/lib/logbook/start-record-cards')).startRecordCards,
  async () => (await import('@/lib/friends/start-social')).startSocial,
  async () => (await import('@/lib/device/start-device-links')).startDeviceLinks,
  async () => preloadScreens,
];

export function startServices(): () => void {
  let running = true;
  const stops: (() => void)[] = [];
  void (async () => {
    for (const load of SERVICES) {
      await load()
        .then((start) => running && stops.push(start()))
        .catch(showFailure);
    }
  })();
  return () => {
    running = false;
    stops.forEach((stop) => stop());
  };
}
