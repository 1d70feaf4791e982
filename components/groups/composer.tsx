import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { color, size } from '@/constants/theme';
import { MESSAGE_MAX_LENGTH, type MessageRequest } from '@/core/groups/group';
import { useAccent } from '@/hooks/use-accent';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { attempt } from '@/lib/notices/notices';
import { queueWrite } from '@/lib/social/write-queue';

type Props = { path: string };

export function Composer({ path }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MESSAGE_MAX_LENGTH;
  useLeaveGuard(text !== '');

  async function send(): Promise<void> {
    // Cleared first, so that a second tap has nothing to send.
    setDraft('');
    const request: MessageRequest = { text };
    if (!(await attempt(() => queueWrite(path, request)))) setDraft((typed) => draft + typed);
  }

  return (
    <>
      {isTooLong && (
        <Text variant="note" color={color.danger} role="alert">
          {t('groups.errors.messageLength')}
        </Text>
      )}
      <Row>
        <TextField
          label={t('groups.chat.message')}
          placeholder={t('groups.chat.message')}
          value={draft}
          onChangeText={setDraft}
          invalid={isTooLong}
          multiline
          style={styles.draft}
          testID="chat-draft"
        />
        <IconButton
          icon="send"
          color={accent.solid}
          label={t('groups.chat.send')}
          onPress={send}
          disabled={!text || isTooLong}
          testID="chat-send"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  draft: { flex: 1, minHeight: size.button, maxHeight: size.button * 3 },
});
