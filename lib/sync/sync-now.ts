import { createSerialQueue } from '@/core/serial';
import { UnreachableError } from '@/lib/api/api-errors';
import { causeOf } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';

import { syncProfile } from './sync-profile';
import { useSyncState, type SyncState } from './sync-state';

const inTurn = createSerialQueue();

/** Syncs whoever is signed in, and tells whether it got through. `useSyncState` says why not. */
export function syncNow(options?: { retryRefused: boolean }): Promise<boolean> {
  return inTurn(async () => {
    const { id, signedIn } = useProfile.getState();
    if (!signedIn) return false;
    let failure: SyncState['failure'] = null;
    useSyncState.setState({ isSyncing: true });
    try {
      await syncProfile(id, options);
    } catch (error) {
      failure = { message: causeOf(error), isOffline: error instanceof UnreachableError };
    }
    useSyncState.setState({ isSyncing: false, failure });
    return !failure;
  });
}
