import { showFailure } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';
import { forgetRemovedAccounts } from '@/lib/social/account-storage';
import { onReconnect, RETRY_MS } from '@/lib/social/reconnect';
import { flushWrites } from '@/lib/social/write-queue';

/** Sends queued writes at launch, at sign-in, and whenever the server may be back in reach. */
export function startSocial(): () => void {
  const followAccount = (): void => {
    forgetRemovedAccounts().catch(showFailure);
    void flushWrites();
  };
  followAccount();
  const retries = setInterval(flushWrites, RETRY_MS);
  const stops = [
    () => clearInterval(retries),
    onReconnect(flushWrites),
    useProfile.subscribe((profile, previous) => {
      if (profile.id !== previous.id || profile.signedIn !== previous.signedIn) followAccount();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
