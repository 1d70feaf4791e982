import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/groups/group-row';
import { Note } from '@/components/social/note';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { GROUP_NAME_MAX_LENGTH, type Group } from '@/core/groups/group';
import { useServerList } from '@/hooks/social/use-server-read';
import { useSettled } from '@/hooks/social/use-settled';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const rows = (groups: Group[]): ReactElement[] =>
  groups.map((group) => <GroupRow key={group.id} group={group} />);

export const GroupsScreen = socialScreen(function Groups(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const text = useSettled(typed.trim());
  const query = text ? `q=${encodeURIComponent(text)}` : 'mine=none';
  const joined = useServerList<Group>('/groups?mine=joined');
  const found = useServerList<Group>(`/groups?${query}`, { cached: !text });
  const showsJoined = !text && Boolean(joined.value?.length);

  const empty = text ? (
    <Note>{t('groups.noMatch', { text })}</Note>
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('groups.emptyTitle')}
      message={t('groups.empty')}
    />
  );
  const footer = (
    <Button
      icon="plus"
      label={t('groups.new')}
      onPress={() => navigation.navigate('NewGroup')}
      testID="new-group"
    />
  );
  return (
    <Screen footer={footer}>
      <TextField
        label={t('groups.search')}
        placeholder={t('groups.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={GROUP_NAME_MAX_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        testID="group-search"
      />
      {showsJoined && (
        <Section title={t('groups.yours')}>
          <ServerFrame read={joined}>{rows}</ServerFrame>
        </Section>
      )}
      {!(showsJoined && found.value?.length === 0) && (
        <Section title={t(text ? 'groups.results' : showsJoined ? 'groups.others' : 'groups.all')}>
          <ServerFrame read={found} empty={empty} quiet={showsJoined}>
            {rows}
          </ServerFrame>
        </Section>
      )}
    </Screen>
  );
});
