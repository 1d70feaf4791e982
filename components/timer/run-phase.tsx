import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { color, radius, space } from '@/constants/theme';
import type { Activity } from '@/core/sessions/session';
import { useIsShortScreen } from '@/hooks/timer/use-short-screen';
import { useRunValue } from '@/lib/timer/run-tick';

import { phaseName } from './run-look';

type Props = { activity: Activity; isPaused: boolean };

/** What is happening now, above the clock. */
export function RunPhase({ activity, isPaused }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useRunValue((view) => phaseName(view, activity));
  const round = useRunValue(({ round, rounds }) => t('timer.run.round', { round, rounds }));
  const timeIsUp = useRunValue((view) => view.timeIsUp);
  const isShort = useIsShortScreen();
  const [large, medium] = isShort
    ? (['figure', 'header'] as const)
    : (['display', 'figure'] as const);

  const notice = (title: string, message: string, ink: string, testID: string): ReactElement => (
    <View testID={testID} style={[styles.notice, isShort && styles.tightNotice]}>
      <Text variant={large} color={ink} centered maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text variant={isPaused ? 'body' : medium} color={ink} centered>
        {message}
      </Text>
    </View>
  );

  return (
    <>
      {isPaused &&
        notice(t('timer.run.paused'), t('timer.run.pausedHint'), color.text, 'timer-paused')}
      {timeIsUp &&
        !isPaused &&
        notice(
          t('cues.kinds.times_up.title'),
          t('cues.kinds.times_up.body'),
          color.dangerText,
          'timer-times-up',
        )}
      <View
        role="heading"
        aria-level={1}
        accessible
        testID="timer-phase"
        style={isShort && styles.oneLine}
      >
        {activity === 'contrast' && (
          <Text variant="header" color={color.onSolid} centered testID="timer-round">
            {round}
          </Text>
        )}
        <Text
          variant={isPaused || timeIsUp ? medium : large}
          color={color.onSolid}
          centered
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: space.card,
    marginBottom: space.gap,
    borderRadius: radius.hero,
    backgroundColor: color.page,
  },
  tightNotice: { paddingVertical: space.xs, marginBottom: 0 },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.card,
  },
});
