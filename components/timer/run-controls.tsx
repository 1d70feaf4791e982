import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { finishRun, goToNextPhase, pauseRun, resumeRun } from '@/lib/timer/run-actions';
import { useRunValue } from '@/lib/timer/run-tick';

import { RunButton } from './run-button';

type Props = { isPaused: boolean };

export function RunControls({ isPaused }: Props): ReactElement {
  const { t } = useTranslation();
  const stage = useRunValue((view) => view.stage);
  const hasNextPhase = useRunValue((view) => view.hasNextPhase);
  const toggle = isPaused ? 'resume' : 'pause';
  // Finishing during the lead-in keeps nothing, so the button says so.
  const isLeadIn = stage === 'lead_in';

  return (
    <>
      {hasNextPhase && (
        <RunButton
          slim
          icon="skip-next"
          label={t(stage === 'stay' ? 'timer.run.nextPhase' : 'timer.run.startNow')}
          action={goToNextPhase}
          testID="timer-next"
        />
      )}
      <View style={styles.pair}>
        <RunButton
          solid={isPaused}
          icon={isPaused ? 'play' : 'pause'}
          label={t(`timer.run.${toggle}`)}
          action={isPaused ? resumeRun : pauseRun}
          testID={`timer-${toggle}`}
        />
        <RunButton
          solid={!isPaused && !isLeadIn}
          icon={isLeadIn ? 'close' : 'stop'}
          label={t(isLeadIn ? 'common.cancel' : 'timer.run.finish')}
          action={finishRun}
          testID="timer-finish"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.card },
});
