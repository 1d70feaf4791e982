import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerFrame } from '@/components/social/server-frame';
import { WriteStatus } from '@/components/social/write-status';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { FeedItem, SnowflakeRequest } from '@/core/friends/friends';
import { useQueuedWrites } from '@/hooks/social/use-queued-writes';
import type { ServerRead } from '@/hooks/social/use-server-read';

import { FeedCard } from './feed-card';

type Props = { read: ServerRead<FeedItem[]> };

export function Feed({ read }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useQueuedWrites<SnowflakeRequest>('/snowflakes');
  const empty = (
    <EmptyState
      icon="account-multiple-outline"
      title={t('friends.feed.emptyTitle')}
      message={t('friends.feed.empty')}
    />
  );

  return (
    <>
      {/* A refused snowflake stands alone, since its session has usually left the feed. */}
      {unsent
        .filter(({ refusal }) => refusal)
        .map((write) => (
          <Card key={write.id}>
            <Text variant="strong">{t('friends.snowflakes.unsent')}</Text>
            <WriteStatus write={write} />
          </Card>
        ))}
      <ServerFrame read={read} empty={empty}>
        {(items) =>
          items.map((item) => (
            <FeedCard
              key={item.id}
              item={item}
              unsent={unsent.find(({ body }) => body.sessionId === item.id)}
            />
          ))
        }
      </ServerFrame>
    </>
  );
}
