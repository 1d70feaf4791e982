import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ServerRead } from '@/hooks/social/use-server-read';

type Props = { read: ServerRead<unknown> };

export function ShowMore({ read: { showMore, loadingMore } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!showMore) return null;
  return (
    <Button
      variant="quiet"
      label={t('friends.showMore')}
      onPress={showMore}
      disabled={loadingMore}
      testID="show-more"
    />
  );
}
