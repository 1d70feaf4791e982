import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityBadge } from '@/components/sessions/activity-badge';
import { WriteStatus } from '@/components/social/write-status';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import type { FeedItem } from '@/core/friends/friends';
import { useWhen } from '@/hooks/sessions/use-when';
import { useFormat } from '@/hooks/use-format';
import type { QueuedWrite } from '@/lib/social/write-queue';

import { PersonLink } from './person-link';
import { SnowflakeButton } from './snowflake-button';

type Props = { item: FeedItem; unsent?: QueuedWrite };

const MEASURES = ['water', 'sauna', 'air'] as const;

export function FeedCard({ item, unsent }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const temperatures = MEASURES.flatMap((measure) => {
    const value = item[`${measure}Temp`];
    if (value === null) return [];
    return t(`friends.feed.${measure}`, { temperature: format.temperature(value) });
  });
  const details = [...temperatures, item.placeName].filter(Boolean).join(' · ');

  return (
    <Card testID="feed-item">
      <Row>
        <PersonLink person={item.person} detail={when(item)} />
        <SnowflakeButton item={item} queued={unsent !== undefined} />
      </Row>
      <Row style={styles.session}>
        <ActivityBadge activity={item.activity} />
        <View style={styles.words}>
          <Text>{t(`sessions.activities.${item.activity}`)}</Text>
          {details ? (
            <Text variant="note" color={color.textSoft}>
              {details}
            </Text>
          ) : null}
        </View>
        <Text variant="number">{formatDuration(item.durationSec)}</Text>
      </Row>
      {unsent && !unsent.refusal && <WriteStatus write={unsent} />}
    </Card>
  );
}

const styles = StyleSheet.create({ session: { gap: space.card }, words: { flex: 1 } });
