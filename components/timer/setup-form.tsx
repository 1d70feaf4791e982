import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaceField } from '@/components/places/place-field';
import { SafetyReminder } from '@/components/safety/safety-reminder';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { usesPlaceWater } from '@/core/places/readings';
import { hasPhase, type Activity } from '@/core/sessions/session';
import type { SetupField } from '@/core/timer/setup';
import { countedSeconds, stagesOf } from '@/core/timer/stages';
import { usePlanTarget } from '@/hooks/plans/use-plan-target';
import { useBegin } from '@/hooks/timer/use-begin';
import { guardsFromBegin } from '@/hooks/timer/use-splash-guard';
import { useWaterEntry } from '@/hooks/timer/use-water-entry';
import { attempt } from '@/lib/notices/notices';
import { rememberedSetup, rememberSetup } from '@/lib/timer/remembered-setups';

import { ContrastFields } from './contrast-fields';
import { CueProblems } from './cue-problems';
import { SetupRow } from './setup-row';
import { SoundCheck } from './sound-check';
import { TargetField } from './target-field';
import { WaterField } from './water-field';

type Props = { activity: Activity; planId?: string; children: ReactNode };

export function SetupForm({ activity, planId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const begin = useBegin();
  const water = useWaterEntry(activity);
  const planTarget = usePlanTarget(planId, water.waterTemp);
  const isGuarded = guardsFromBegin.use();
  const [chosen, setChosen] = useState(() => rememberedSetup(activity));
  const [wantsPlan, setFollowsPlan] = useState(planId !== undefined);
  const [wasRefused, setRefused] = useState(false);

  const followsPlan = wantsPlan && planTarget !== null;
  // A plan's target depends on the water, so it is not shown or begun until both are read.
  const isLoading = followsPlan && (planTarget === undefined || water.isLoading);
  const setup = followsPlan && planTarget ? { ...chosen, targetSec: planTarget.targetSec } : chosen;
  const waterError = wasRefused ? water.error : undefined;

  const change = (field: SetupField, value: number): void => {
    if (field === 'targetSec') setFollowsPlan(false);
    setChosen({ ...chosen, [field]: value });
  };
  const submit = async (): Promise<void> => {
    if (water.error) return setRefused(true);
    const { waterTemp, placeId } = water;
    await begin(setup, { waterTemp, placeId, remember: !followsPlan });
    // The lead-in is the user's own choice, even when the target is a plan's.
    if (followsPlan) await attempt(() => rememberSetup(chosen));
  };

  if (isLoading) return <Screen />;

  const footer = (
    <>
      {waterError ? (
        <Text variant="note" color={color.danger} centered>
          {t('timer.setup.checkWater')}
        </Text>
      ) : null}
      <SafetyReminder />
      <Button
        icon="play"
        label={t('timer.setup.beginFor', { time: formatDuration(countedSeconds(stagesOf(setup))) })}
        onPress={submit}
        testID="timer-begin"
        style={styles.begin}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      <CueProblems only="fixable" />
      {activity === 'contrast' ? (
        <ContrastFields setup={setup} onChange={change} />
      ) : (
        <TargetField
          setup={setup}
          onChange={change}
          plan={
            planTarget ? { ...planTarget, followsPlan, follow: () => setFollowsPlan(true) } : null
          }
        />
      )}
      {hasPhase(activity, 'cold') && (
        <WaterField
          water={water}
          error={waterError}
          staySec={activity === 'contrast' ? setup.coldSec : setup.targetSec}
        />
      )}
      <PlaceField
        value={water.placeId}
        onChange={water.choosePlace}
        showsWater={usesPlaceWater(activity)}
        testID="timer-place"
      />
      <Section title={t('timer.setup.beforeYouGo')}>
        <SetupRow
          field="leadInSec"
          hint={t('timer.setup.leadInHint')}
          setup={setup}
          onChange={change}
        />
        <SwitchRow
          title={t('timer.setup.guard')}
          subtitle={t('timer.setup.guardHint')}
          value={isGuarded}
          onChange={(isOn) => attempt(() => guardsFromBegin.set(isOn))}
          testID="guard-from-begin"
        />
        <SoundCheck />
        <CueProblems only="lasting" />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  begin: { minHeight: 56 },
});
