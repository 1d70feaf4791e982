import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, radius } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { useIsShortScreen } from '@/hooks/timer/use-short-screen';
import { useRunView } from '@/lib/timer/run-tick';

import { RunDigits } from './run-digits';
import { clockSeconds, VEIL } from './run-look';

type Props = { isContrast: boolean };

/** Everything that changes each second. None of it is a live region, so none of it is read out. */
export function RunClock({ isContrast }: Props): ReactElement | null {
  const { t } = useTranslation();
  const variant = useIsShortScreen() ? 'header' : 'figure';
  const view = useRunView();
  if (!view) return null;

  const isStay = view.stage === 'stay';
  const showsTotal = isContrast || !isStay;
  const share = Math.min(1, view.stageElapsedSec / view.stageSec);
  const remainder = view.timeIsUp
    ? t('timer.run.over', { time: formatDuration(view.overtimeSec) })
    : t('timer.run.left', { time: formatDuration(view.stageLeftSec) });

  return (
    <>
      <RunDigits
        digits={formatDuration(clockSeconds(view))}
        testID={showsTotal ? 'timer-stage-clock' : 'timer-elapsed'}
      />
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%` }]} />
      </View>
      <Row wrap style={styles.ends}>
        <Text variant={variant} color={color.onSolid}>
          {isStay
            ? t('timer.run.target', { time: formatDuration(view.stageSec) })
            : t(`timer.run.upNext.${view.phase}`)}
        </Text>
        {isStay && (
          <Text variant={variant} color={color.onSolid} testID="timer-remainder">
            {remainder}
          </Text>
        )}
      </Row>
      {showsTotal && (
        <Row wrap accessible style={styles.ends}>
          <Text color={color.onSolid}>
            {t(isContrast ? 'timer.run.counted' : 'timer.run.countedSingle', {
              time: formatDuration(view.targetSec),
            })}
          </Text>
          <Text variant="number" color={color.onSolid} testID="timer-elapsed">
            {formatDuration(view.elapsedSec)}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: VEIL },
  fill: { height: '100%', backgroundColor: color.onSolid },
  ends: { justifyContent: 'space-between' },
});
