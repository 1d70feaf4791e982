import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChallengeList } from '@/components/challenges/challenge-list';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Challenge } from '@/core/challenges/challenge';
import type { Contact, FeedItem } from '@/core/friends/friends';
import { NEWS_POLL_MS, usePreview } from '@/hooks/social/use-preview';
import { useServerList } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { ContactList } from './contact-list';
import { Feed } from './feed';

const SHORTCUTS = [
  ['FriendList', 'friends.list.title', 'account-multiple-outline', 'open-friend-list'],
  ['Snowflakes', 'friends.snowflakes.title', 'snowflake', 'open-snowflakes'],
  ['Groups', 'groups.title', 'account-group-outline', 'open-groups'],
  ['Events', 'events.title', 'calendar-outline', 'open-events'],
] as const;

export function FriendsOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = useServerList<Contact>('/friends?relation=received', { pollMs: NEWS_POLL_MS });
  const feed = usePreview<FeedItem>('/friends/feed');
  const challenges = usePreview<Challenge>('/challenges');

  const seeAll = (screen: 'Feed' | 'Challenges'): ReactElement => (
    <Button
      variant="quiet"
      label={t('friends.seeAll')}
      onPress={() => navigation.navigate(screen)}
      testID={`all-${screen.toLowerCase()}`}
    />
  );

  return (
    <>
      <Row wrap>
        {SHORTCUTS.map(([screen, title, icon, testID]) => (
          <Button
            key={screen}
            variant="secondary"
            icon={icon}
            label={t(title)}
            onPress={() => navigation.navigate(screen)}
            testID={testID}
            style={styles.shortcut}
          />
        ))}
      </Row>
      <ContactList title={t('friends.list.requests')} read={requests} />
      <Section title={t('friends.feed.latest')} trailing={feed.hasMore && seeAll('Feed')}>
        <Feed read={feed.read} />
      </Section>
      <Section title={t('challenges.title')} trailing={challenges.hasMore && seeAll('Challenges')}>
        <ChallengeList read={challenges.read} quiet />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, minWidth: '48%' } });
