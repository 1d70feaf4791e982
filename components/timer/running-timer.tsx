import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';
import type { Run } from '@/core/timer/run';
import { useIsShortScreen } from '@/hooks/timer/use-short-screen';
import { useSplashGuard } from '@/hooks/timer/use-splash-guard';
import { useRunValue } from '@/lib/timer/run-tick';

import { CueProblems } from './cue-problems';
import { HoldToUnlock } from './hold-to-unlock';
import { RunClock } from './run-clock';
import { RunControls } from './run-controls';
import { RunHeader } from './run-header';
import { groundOf } from './run-look';
import { RunPhase } from './run-phase';

type Props = { run: Run };

/** Fills the screen in its phase's colour. Of its parts, only `RunClock` redraws each second. */
export function RunningTimer({ run }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundColor = useRunValue(groundOf);
  const [isGuarded, setGuarded] = useSplashGuard();
  const isContrast = run.activity === 'contrast';
  const isShort = useIsShortScreen();
  const gap = isShort ? space.gap : space.card;

  return (
    <View
      testID="timer-running"
      style={[
        styles.page,
        { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        {!isGuarded && <RunHeader onGuard={() => setGuarded(true)} />}
      </View>
      <View style={[styles.middle, { gap }, isGuarded && styles.untouchable]}>
        {/* Only very large text makes the face scroll. A warning stands outside it, always whole. */}
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.face, { gap: isShort ? space.xs : space.gap }]}
        >
          <RunPhase activity={run.activity} isPaused={run.status === 'paused'} />
          <RunClock isContrast={isContrast} />
        </ScrollView>
        <CueProblems only="worst" />
      </View>
      <View style={[styles.controls, { gap, paddingTop: gap }]}>
        {isGuarded ? (
          <HoldToUnlock onUnlock={() => setGuarded(false)} />
        ) : (
          <RunControls isPaused={run.status === 'paused'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { minHeight: 56, justifyContent: 'center' },
  middle: { flex: 1, paddingHorizontal: space.gutter },
  untouchable: { pointerEvents: 'none' },
  face: { flexGrow: 1, justifyContent: 'center' },
  controls: { padding: space.gutter },
});
