import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Feed } from '@/components/friends/feed';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { FeedItem } from '@/core/friends/friends';
import { useServerList } from '@/hooks/social/use-server-read';

export const FeedScreen = socialScreen(function WholeFeed(): ReactElement {
  const { t } = useTranslation();
  const read = useServerList<FeedItem>('/friends/feed');
  return (
    <Screen>
      <Section title={t('friends.feed.latest')}>
        <Feed read={read} />
      </Section>
    </Screen>
  );
});
