import { useCallback, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { MissingSession } from '@/components/logbook/missing-session';
import { ShareCard } from '@/components/logbook/share-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { localDateOf } from '@/core/calendar';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveRead } from '@/hooks/use-live-read';
import { useParams } from '@/hooks/use-params';
import { useToday } from '@/hooks/use-today';
import { readShareCard } from '@/lib/logbook/share-card';
import { shareImage } from '@/lib/logbook/share-image';
import { attempt } from '@/lib/notices/notices';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id = '' } = useParams<'Share'>();
  const today = useToday();
  const card = useLiveRead(useCallback(() => readShareCard(id, today), [id, today]));
  const view = useRef<ComponentRef<typeof View>>(null);
  const [isSharing, setSharing] = useState(false);
  if (!card) return <Screen>{card === null && <MissingSession />}</Screen>;

  const share = async (): Promise<void> => {
    setSharing(true);
    await attempt(() => shareImage(view, `rime-${localDateOf(card.session)}`));
    setSharing(false);
  };
  const footer = (
    <>
      <Button
        icon="share-variant-outline"
        label={t('logbook.share.action')}
        onPress={share}
        disabled={isSharing}
        testID="share-image"
      />
      <Button
        variant="quiet"
        label={t('logbook.share.done')}
        onPress={navigation.goBack}
        testID="share-done"
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ShareCard ref={view} card={card} />
      <Text variant="note" color={color.textFaint} centered>
        {t('logbook.share.hint')}
      </Text>
    </Screen>
  );
}
