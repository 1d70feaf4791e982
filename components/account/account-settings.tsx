import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSignedInUser } from '@/lib/account/signed-in';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  return (
    <Section title={t('account.title')}>
      <ListRow
        leading={<IconBadge icon="account-outline" />}
        title={user?.displayName ?? t('account.signInOrUp')}
        subtitle={user ? t('account.at', { handle: user.handle }) : t('account.required.message')}
        onPress={() => (user ? navigation.navigate('Account') : navigation.navigate('SignIn'))}
        testID="open-account"
      />
      <ListRow
        leading={<IconBadge icon="star-outline" />}
        title={t('billing.title')}
        subtitle={t(user?.isPro ? 'billing.active' : 'billing.free')}
        onPress={() => navigation.navigate('Subscribe')}
        testID="open-subscription"
      />
    </Section>
  );
}
