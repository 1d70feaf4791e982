import { navigationRef } from '@/lib/navigation/navigation-ref';
import { showFailure } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';
import { savedRun } from '@/lib/timer/run-store';

/** Nothing covers a timer. Today's banner leads to sign-in afterwards. */
function returnToSignIn(): void {
  if (!savedRun.get() && navigationRef.isReady()) navigationRef.navigate('SignIn');
}

/** Syncs for as long as someone is signed in. With no account, that code is never loaded. */
function syncWhileSignedIn(): () => void {
  if (!useProfile.getState().signedIn) return () => undefined;
  let isWanted = true;
  let stop: (() => void) | undefined;
  import('@/lib/sync/keep-synced').then(({ keepSynced }) => {
    if (isWanted) stop = keepSynced();
  }, showFailure);
  return () => {
    isWanted = false;
    stop?.();
  };
}

export function startAccount(): () => void {
  let stopSyncing = syncWhileSignedIn();
  const unsubscribe = useProfile.subscribe((profile, previous) => {
    if (profile.id === previous.id && profile.signedIn === previous.signedIn) return;
    stopSyncing();
    stopSyncing = syncWhileSignedIn();
    if (profile.id === previous.id && !profile.signedIn) returnToSignIn();
  });
  return () => {
    unsubscribe();
    stopSyncing();
  };
}
