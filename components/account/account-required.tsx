import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSignedInUser } from '@/lib/account/signed-in';

type Props = { children: ReactNode };

/** Wraps a whole screen that needs the server. Signing in comes back to it. */
export function AccountRequired({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useSignedInUser()) return children;
  return (
    <Screen>
      <EmptyState
        icon="account-circle-outline"
        title={t('account.required.title')}
        message={t('account.required.message')}
        action={{
          label: t('account.signInOrUp'),
          onPress: () => navigation.navigate('SignIn'),
          testID: 'open-sign-in',
        }}
      />
    </Screen>
  );
}
