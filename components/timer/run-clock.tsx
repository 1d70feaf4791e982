import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, radius, size, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { useRunView } from '@/lib/timer/run-tick';

import { clockSeconds, VEIL } from './run-look';

type Props = { isContrast: boolean };

/** Widths in the bundled font, per point of its size. */
const DIGIT_WIDTH = 0.68;
const COLON_WIDTH = 0.34;
const LARGEST_SHARE_OF_HEIGHT = 0.19;

function fontSizeToFit(text: string, width: number, height: number): number {
  const colons = text.split(':').length - 1;
  const ems = (text.length - colons) * DIGIT_WIDTH + colons * COLON_WIDTH;
  const room = Math.min(width, size.column) - 2 * space.gutter;
  return Math.floor(Math.min(room / ems, height * LARGEST_SHARE_OF_HEIGHT));
}

/** Everything that changes each second. None of it is a live region, so none of it is read out. */
export function RunClock({ isContrast }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const view = useRunView();
  if (!view) return null;

  const isStay = view.stage === 'stay';
  const showsTotal = isContrast || !isStay;
  const digits = formatDuration(clockSeconds(view));
  const fontSize = fontSizeToFit(digits, width, height);
  const share = Math.min(1, view.stageElapsedSec / view.stageSec);
  const remainder = view.timeIsUp
    ? t('timer.run.over', { time: formatDuration(view.overtimeSec) })
    : t('timer.run.left', { time: formatDuration(view.stageLeftSec) });

  return (
    <View style={styles.clock}>
      <Text
        variant="display"
        role="timer"
        color={color.onSolid}
        centered
        allowFontScaling={false}
        testID={showsTotal ? 'timer-stage-clock' : 'timer-elapsed'}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
      >
        {digits}
      </Text>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%` }]} />
      </View>
      <Row wrap style={styles.ends}>
        <Text variant="figure" color={color.onSolid}>
          {isStay
            ? t('timer.run.target', { time: formatDuration(view.stageSec) })
            : t(`timer.run.upNext.${view.phase}`)}
        </Text>
        {isStay && (
          <Text variant="figure" color={color.onSolid} testID="timer-remainder">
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
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { gap: space.gap },
  track: { height: 14, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: VEIL },
  fill: { height: '100%', backgroundColor: color.onSolid },
  ends: { justifyContent: 'space-between' },
});
