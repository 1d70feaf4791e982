import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FriendsOverview } from '@/components/friends/friends-overview';
import { PeopleResults } from '@/components/friends/people-results';
import { socialScreen } from '@/components/social/social-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { HANDLE_LENGTH, normalHandle } from '@/core/api/account';

export const FriendsScreen = socialScreen(function Friends(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const handle = normalHandle(typed);
  return (
    <Screen>
      <Row>
        <TextField
          label={t('friends.search.label')}
          placeholder={t('friends.search.label')}
          value={typed}
          onChangeText={setTyped}
          maxLength={HANDLE_LENGTH.max * 2}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          testID="friend-search"
          style={styles.search}
        />
        {typed ? (
          <IconButton
            icon="close"
            label={t('friends.search.clear')}
            onPress={() => setTyped('')}
            testID="clear-search"
          />
        ) : null}
      </Row>
      {handle ? <PeopleResults typed={handle} /> : <FriendsOverview />}
    </Screen>
  );
});

const styles = StyleSheet.create({ search: { flex: 1 } });
