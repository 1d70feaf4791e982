import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsPro } from '@/lib/billing/subscription';

type Props = {
  /** Names what is locked. */
  title: string;
  /** Of the locked card. */
  testID?: string;
  children: ReactNode;
};

/** Its children for a subscriber. Anyone else sees a locked card that opens the Paywall. */
export function SubscriberOnly({ title, testID = 'locked', children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useIsPro()) return children;
  return (
    <ListRow
      title={title}
      subtitle={t('billing.locked')}
      leading={<IconBadge icon="lock-outline" />}
      onPress={() => navigation.navigate('Subscribe')}
      testID={testID}
    />
  );
}
