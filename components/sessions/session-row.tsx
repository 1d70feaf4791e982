import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { onDemand } from '@/components/ui/on-demand';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/sessions/session';
import { useWhen } from '@/hooks/sessions/use-when';
import { useFormat } from '@/hooks/use-format';

import { ActivityBadge } from './activity-badge';
import { useSessionActions } from './use-session-actions';

type Props = { session: Session };

// The gesture libraries are large, so the row is drawn first and learns to swipe a moment later.
const SwipeRow = onDemand(
  async () => (await import('@/components/ui/swipe-row')).SwipeRow,
  ({ children }) => children(false),
);

/** A tap opens the session, where everything that a swipe offers can be done too. */
export const SessionRow = memo(function SessionRow({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const { open, leading, trailing } = useSessionActions(session);
  const actions = [...leading, ...trailing];
  const temperature = session.waterTemp ?? session.saunaTemp;

  return (
    <SwipeRow leading={leading} trailing={trailing}>
      {(isSwiped) => (
        <ListRow
          testID="session-row"
          title={t(`sessions.activities.${session.activity}`)}
          subtitle={when(session)}
          leading={<ActivityBadge activity={session.activity} />}
          onPress={() => isSwiped || open()}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          trailing={
            <>
              {session.visibility === 'private' && (
                <Icon name="lock-outline" size={16} color={color.textFaint} />
              )}
              <View style={styles.figures}>
                <Text variant="number">{formatDuration(session.durationSec)}</Text>
                {temperature !== null && (
                  <Text variant="note" color={color.textSoft}>
                    {format.temperature(temperature)}
                  </Text>
                )}
              </View>
            </>
          }
        />
      )}
    </SwipeRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
