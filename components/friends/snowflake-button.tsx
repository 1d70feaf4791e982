import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, size } from '@/constants/theme';
import type { FeedItem, SnowflakeRequest } from '@/core/friends/friends';
import { useAccent } from '@/hooks/use-accent';
import { attempt } from '@/lib/notices/notices';
import { queueWrite } from '@/lib/social/write-queue';

type Props = { item: FeedItem; queued: boolean };

export function SnowflakeButton({ item, queued }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const name = item.person.displayName;
  const request: SnowflakeRequest = { sessionId: item.id };

  if (item.cheered || queued) {
    return (
      <View
        accessible
        role="img"
        aria-label={
          item.cheered ? t('friends.snowflakes.done', { name }) : t('friends.waitingToSend')
        }
        testID={item.cheered ? 'snowflake-sent' : 'snowflake-queued'}
        style={[styles.circle, { backgroundColor: accent.solid, borderColor: accent.solid }]}
      >
        <Icon name="snowflake-check" size={size.iconLarge} color={color.onSolid} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('friends.snowflakes.send', { name })}
      onPress={() => attempt(() => queueWrite('/snowflakes', request))}
      testID="send-snowflake"
      style={[styles.circle, { backgroundColor: color.page, borderColor: accent.border }]}
    >
      <Icon name="snowflake" size={size.iconLarge} color={accent.solid} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
