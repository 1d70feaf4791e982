import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ServerFrame } from '@/components/social/server-frame';
import { ShowMore } from '@/components/social/show-more';
import { EmptyState } from '@/components/ui/empty-state';
import { space } from '@/constants/theme';
import type { Message, MessageRequest } from '@/core/groups/group';
import { useQueuedWrites } from '@/hooks/social/use-queued-writes';
import { useServerList } from '@/hooks/social/use-server-read';

import { SentMessage, UnsentMessage } from './chat-message';

type Props = { path: string; moderates: boolean };

export const CHAT_POLL_MS = 4_000;

/** The newest message is at the bottom, below which come those that are still to be sent. */
export function ChatLog({ path, moderates }: Props): ReactElement {
  const { t } = useTranslation();
  const read = useServerList<Message>(path, { pollMs: CHAT_POLL_MS });
  const sent = read.value ?? [];
  const unsent = useQueuedWrites<MessageRequest>(path).filter(
    (write) => !sent.some(({ id }) => id === write.id),
  );
  const items = [...unsent.reverse(), ...sent];
  const empty = items.length === 0 && (
    <EmptyState
      icon="chat-outline"
      title={t('groups.chat.emptyTitle')}
      message={t('groups.chat.empty')}
    />
  );

  return (
    <>
      <View style={styles.status}>
        <ServerFrame read={{ ...read, showMore: undefined }}>{() => empty}</ServerFrame>
      </View>
      <FlatList
        inverted
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'person' in item ? (
            <SentMessage message={item} {...{ path, moderates }} />
          ) : (
            <UnsentMessage write={item} />
          )
        }
        ListFooterComponent={<ShowMore read={read} />}
        contentContainerStyle={styles.log}
        keyboardShouldPersistTaps="handled"
        testID="chat-log"
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.gap, paddingHorizontal: space.gutter },
  log: { gap: space.gap, padding: space.gutter },
});
