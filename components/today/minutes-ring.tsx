import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Text } from '@/components/ui/text';
import { color, kindTone, space } from '@/constants/theme';
import { wholeMinutes } from '@/core/duration';
import type { Phase } from '@/core/sessions/session';
import { WEEKLY_TARGETS } from '@/core/streaks/streak';

type Props = { phase: Phase; seconds: number };

export function MinutesRing({ phase, seconds }: Props): ReactElement {
  const { t } = useTranslation();
  const figures = { minutes: wholeMinutes(seconds), target: WEEKLY_TARGETS[phase] };
  const { solid, tint } = kindTone[phase];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`today.ringLabel.${phase}`, figures)}
      style={styles.ring}
    >
      <CircularProgress
        size={84}
        width={8}
        rotation={0}
        lineCap="round"
        fill={Math.min(100, (seconds / 60 / figures.target) * 100)}
        tintColor={solid}
        backgroundColor={tint}
      >
        {() => (
          <Text variant="number" testID={`${phase}-minutes`} numberOfLines={1} adjustsFontSizeToFit>
            {t('today.outOf', figures)}
          </Text>
        )}
      </CircularProgress>
      <Text variant="caption" color={color.textSoft} centered>
        {t(`today.minutes.${phase}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center', gap: space.xs },
});
