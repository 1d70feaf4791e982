import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_ICONS } from '@/components/sessions/activity-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import type { Run } from '@/core/timer/run';
import { needsLateAnswer, sessionOf } from '@/core/timer/run-session';
import type { RunView } from '@/core/timer/run-view';
import { useAccent } from '@/hooks/use-accent';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRunValue } from '@/lib/timer/run-tick';

import { clockSeconds, groundOf, phaseName } from './run-look';

type Props = { run: Run };

function HeroClock({ run }: Props): ReactElement | null {
  const seconds = useRunValue((view) =>
    run.status === 'finished' ? sessionOf(run, run.changedAt).durationSec : clockSeconds(view),
  );
  if (seconds === undefined || needsLateAnswer(run)) return null;
  return (
    <Text variant="figure" color={color.onSolid} testID="run-banner-clock">
      {formatDuration(seconds)}
    </Text>
  );
}

export function RunHero({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accent = useAccent();
  const isUnsaved = run.status === 'finished';

  const describe = (view: RunView): string => {
    if (isUnsaved) return t(needsLateAnswer(run) ? 'timer.late.title' : 'timer.banner.unsaved');
    if (view.status === 'paused') return t('timer.run.paused');
    if (view.timeIsUp) return t('timer.banner.timeIsUp');
    const isPlain = run.activity !== 'contrast' && view.stage === 'stay';
    return isPlain ? t('timer.banner.running') : phaseName(view, run.activity);
  };
  const state = useRunValue(describe);
  const backgroundColor = useRunValue((view) => (isUnsaved ? accent.solid : groundOf(view)));
  const activity = t(`sessions.activities.${run.activity}`);

  return (
    <Touchable
      // A label with no clock in it, so that a screen reader does not repeat it each second.
      aria-label={t('timer.banner.label', { activity, state })}
      accessibilityHint={t(isUnsaved ? 'timer.banner.save' : 'timer.banner.open')}
      onPress={() =>
        isUnsaved ? navigation.navigate('Log', { run: run.id }) : navigation.navigate('Timer')
      }
      testID="run-banner"
      style={[styles.hero, { backgroundColor }]}
    >
      <Icon name={ACTIVITY_ICONS[run.activity]} size={28} color={color.onSolid} />
      <View style={styles.words}>
        <Text variant="header" color={color.onSolid}>
          {activity}
        </Text>
        <Text variant="note" color={color.onSolid}>
          {state}
        </Text>
      </View>
      <HeroClock run={run} />
      <Icon name="chevron-right" color={color.onSolid} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    padding: space.gutter,
    borderRadius: radius.hero,
  },
  words: { flex: 1 },
});
