import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { activeProfileId, useProfile } from '@/lib/profiles/active-profile';
import { hasVersions, refusedOf } from '@/lib/sync/unsent';

const readHasRefused = (): Promise<boolean> => hasVersions(refusedOf(activeProfileId()));

/** Shows only when sync needs the user. Being offline does not. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedOut = useProfile(({ userId, signedIn }) => userId !== null && !signedIn);
  const hasRefused = useLiveRead(readHasRefused);

  if (isSignedOut) {
    return (
      <Banner
        message={t('account.sync.signedOut')}
        action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (!hasRefused) return null;
  return (
    <Banner
      message={t('account.sync.refused')}
      action={{ label: t('account.sync.why'), onPress: () => navigation.navigate('Account') }}
    />
  );
}
