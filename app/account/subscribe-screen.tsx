import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Offers } from '@/components/billing/offers';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { useSignedInUser } from '@/lib/account/signed-in';
import { refusalMessage } from '@/lib/api/api-errors';

const BENEFITS = [
  ['stats', 'chart-line'],
  ['friends', 'account-multiple-outline'],
  ['events', 'calendar-outline'],
  ['watch', 'watch'],
  ['csv', 'file-delimited-outline'],
  ['theme', 'palette-outline'],
] as const;

export function SubscribeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { refusal } = useParams<'Subscribe'>();
  const user = useSignedInUser();
  const signIn = (
    <Button
      label={t('account.signInOrUp')}
      onPress={() => navigation.navigate('SignIn')}
      testID="open-sign-in"
    />
  );
  return (
    <Screen footer={user ? <Offers /> : signIn}>
      {refusal && !user?.isPro && (
        <Banner tone="info" message={refusalMessage({ code: refusal })} />
      )}
      <Section title={t('billing.unlocks')} hint={t('billing.alwaysFree')}>
        {BENEFITS.map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            leading={<IconBadge icon={icon} />}
            title={t(`billing.benefits.${benefit}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
