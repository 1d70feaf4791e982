import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemoveButton } from '@/components/social/remove-button';
import { WriteStatus } from '@/components/social/write-status';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { deviceMoment } from '@/core/calendar';
import type { Message, MessageRequest } from '@/core/groups/group';
import { useWhen } from '@/hooks/sessions/use-when';
import { useSignedInUser } from '@/lib/account/signed-in';
import type { QueuedWrite } from '@/lib/social/write-queue';

type SentProps = { message: Message; path: string; moderates: boolean };
type UnsentProps = { write: QueuedWrite<MessageRequest> };

export function SentMessage({ message, path, moderates }: SentProps): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { id, person, text, sentAt } = message;
  const isOwn = useSignedInUser()?.id === person.id;
  return (
    <Row style={isOwn && styles.own}>
      <Card tinted={isOwn} style={styles.bubble} testID="message">
        {!isOwn && <Text variant="label">{person.displayName}</Text>}
        <Text selectable>{text}</Text>
        <Text variant="caption" color={color.textSoft}>
          {when(deviceMoment(sentAt))}
        </Text>
      </Card>
      {(isOwn || moderates) && (
        <RemoveButton
          path={`${path}/${id}`}
          label={t('groups.chat.remove', { name: person.displayName })}
          title={t('groups.chat.removeTitle')}
          message={t('groups.chat.removeMessage')}
        />
      )}
    </Row>
  );
}

export function UnsentMessage({ write }: UnsentProps): ReactElement {
  return (
    <Row style={styles.own}>
      <Card tinted style={styles.bubble} testID="unsent-message">
        <Text selectable>{write.body.text}</Text>
        <WriteStatus write={write} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  own: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, maxWidth: '85%', gap: space.xs, paddingVertical: space.gap },
});
