import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { message: string };

export function EmptyLog({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="waves"
      title={t('today.emptyTitle')}
      message={message}
      action={{ label: t('logbook.emptyAction'), onPress: () => navigation.navigate('Log') }}
    />
  );
}
