import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { attempt } from '@/lib/notices/notices';
import { discardWrite, retryWrite, type QueuedWrite } from '@/lib/social/write-queue';

type Props = { write: QueuedWrite };

/** Goes under something unsent: that it is waiting, or why it was refused and what can be done. */
export function WriteStatus({ write }: Props): ReactElement {
  const { t } = useTranslation();
  if (!write.refusal) {
    return (
      <Row testID="write-waiting">
        <Icon name="clock-outline" size={16} />
        <Text variant="note" color={color.textSoft}>
          {t('friends.waitingToSend')}
        </Text>
      </Row>
    );
  }
  return (
    <View testID="write-refused">
      <Text variant="note" color={color.dangerText} role="alert">
        {write.refusal}
      </Text>
      <Row wrap>
        <Button
          variant="quiet"
          label={t('common.tryAgain')}
          onPress={() => attempt(() => retryWrite(write.id))}
          testID="write-retry"
        />
        <Button
          variant="quiet"
          label={t('common.discard')}
          onPress={() => attempt(() => discardWrite(write.id))}
          testID="write-discard"
        />
      </Row>
    </View>
  );
}
