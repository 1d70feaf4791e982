import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function MissingSession(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-question-outline"
      title={t('sessions.missingTitle')}
      message={t('sessions.missingMessage')}
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}
