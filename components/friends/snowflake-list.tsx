import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ServerFrame } from '@/components/social/server-frame';
import { EmptyState } from '@/components/ui/empty-state';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/constants/theme';
import type { Snowflake, SnowflakeBox } from '@/core/friends/friends';
import { useWhen } from '@/hooks/sessions/use-when';
import { useServerList } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { box: SnowflakeBox };

export function SnowflakeList({ box }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const when = useWhen();
  const read = useServerList<Snowflake>(`/snowflakes?box=${box}`);
  const empty = (
    <EmptyState
      icon="snowflake"
      title={t('friends.snowflakes.emptyTitle')}
      message={t(`friends.snowflakes.empty.${box}`)}
    />
  );
  return (
    <View style={styles.list}>
      <ServerFrame read={read} empty={empty}>
        {(snowflakes) =>
          snowflakes.map(({ id, person, session }) => (
            <ListRow
              key={id}
              title={person.displayName}
              subtitle={`${t(`sessions.activities.${session.activity}`)} · ${when(session)}`}
              leading={<IconBadge icon="snowflake" />}
              onPress={() => navigation.navigate('Person', { handle: person.handle })}
              testID="snowflake-row"
            />
          ))
        }
      </ServerFrame>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.gap } });
