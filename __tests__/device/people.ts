import { act } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { transact } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { upsert } from '@/db/upsert';
import { SETTLE_MS } from '@/lib/device/follow-log';
import { showNotice } from '@/lib/notices/notices';
import { welcomed } from '@/lib/onboarding';
import { chosenProfileId, loadProfile } from '@/lib/profiles/active-profile';
import { loadDeviceValues } from '@/lib/storage/device-value';

/** Lets whatever follows the log catch up. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_MS * 3));

/** Makes a profile the active one, as signing in or out does. Profile 1 has no account. */
export async function become(id, { userId = `user-${id}`, isPro = false } = {}) {
  const account = { serverUrl: `https://${id}.example.com`, userId, user: { isPro } };
  const row = { id, settings: DEFAULT_SETTINGS, ...account };
  if (id !== 1) await transact((tx) => upsert(tx, profiles, [profiles.id], [row]));
  await chosenProfileId.set(id);
  await loadProfile();
}

/** Runs one service without the screens, from noon on Wednesday 6 January 2027. */
export function runningService(start) {
  let stop;
  const launch = async () => {
    stop?.();
    await loadDeviceValues();
    await loadProfile();
    stop = start();
    await settle();
  };
  beforeEach(async () => {
    const now = new Date('2027-01-06T12:00');
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
    showNotice(null);
    await welcomed.set(true);
    await launch();
  });
  afterEach(() => {
    stop();
    stop = undefined;
    jest.useRealTimers();
  });
  return { relaunch: launch };
}
