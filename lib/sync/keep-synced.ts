import { addNetworkStateListener } from 'expo-network';

import { onDatabaseChange } from '@/db/connection';
import { refreshUser } from '@/lib/account/user';
import { onForeground } from '@/lib/app-state';
import { showFailure } from '@/lib/notices/notices';
import { activeProfileId } from '@/lib/profiles/active-profile';

import { syncNow } from './sync-now';
import { useSyncState } from './sync-state';
import { hasVersions, waitingOf } from './unsent';

/** Lets the screen redraw first, and gathers a burst of changes into one request. */
const SETTLE_MS = 200;
const RETRY_MS = { first: 5_000, longest: 5 * 60_000 };

/** Syncs at once, after a change, on foreground and on reconnect, and retries after a failure. */
export function keepSynced(): () => void {
  let isRunning = true;
  let retryMs = RETRY_MS.first;
  let settling: ReturnType<typeof setTimeout> | undefined;
  let retrying: ReturnType<typeof setTimeout> | undefined;

  async function sync(retryRefused: boolean): Promise<void> {
    const gotThrough = await syncNow({ retryRefused });
    clearTimeout(retrying);
    if (!isRunning) return;
    if (gotThrough) {
      retryMs = RETRY_MS.first;
      sendSoon();
    } else {
      retrying = setTimeout(catchUp, retryMs);
      retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
    }
  }

  function catchUp(): void {
    // The cached user stands until the next try, and a failing sync reports the same cause.
    refreshUser().catch(() => undefined);
    void sync(true);
  }

  function sendSoon(): void {
    // A sync's own writes arrive here too. It sends whatever changes while it runs.
    if (useSyncState.getState().isSyncing) return;
    clearTimeout(settling);
    settling = setTimeout(() => {
      hasVersions(waitingOf(activeProfileId())).then(
        (found) => void (found && sync(false)),
        showFailure,
      );
    }, SETTLE_MS);
  }

  useSyncState.setState({ failure: null });
  const network = addNetworkStateListener(({ isConnected }) => isConnected && catchUp());
  const stops = [onDatabaseChange(sendSoon), onForeground(catchUp), () => network.remove()];
  catchUp();
  return () => {
    isRunning = false;
    [settling, retrying].forEach((timeout) => clearTimeout(timeout));
    stops.forEach((stop) => stop());
  };
}
