import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/core/duration';
import { stepSetup, TARGET_PRESETS } from '@/core/timer/setup';

import { Segments } from './segments';
import type { SetupProps } from './setup-row';

type Props = SetupProps & {
  plan: { targetSec: number; reason: string; followsPlan: boolean; follow: () => void } | null;
};

export function TargetField({ setup, onChange, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const { activity, targetSec } = setup;
  const label = t('timer.setup.target');
  const choose = (seconds: number): void => onChange('targetSec', seconds);
  const presets = TARGET_PRESETS[activity].map((value) => ({
    value,
    label: formatDuration(value),
    testID: `target-${value}`,
  }));

  return (
    <Section title={label} hint={activity === 'sauna' ? t('safety.rules.sauna.text') : undefined}>
      <Card>
        <Stepper
          label={label}
          onStep={(direction) => choose(stepSetup('targetSec', targetSec, direction))}
          testID="timer-target"
        >
          <Text variant="display" centered aria-live="polite" testID="timer-target">
            {formatDuration(targetSec)}
          </Text>
        </Stepper>
      </Card>
      <Segments label={label} options={presets} value={targetSec} onChange={choose} />
      {plan?.followsPlan && (
        <Banner
          tone="info"
          icon="stairs-up"
          title={t('timer.setup.planTarget')}
          message={plan.reason}
          testID="timer-plan-reason"
        />
      )}
      {plan && !plan.followsPlan && (
        <Button
          variant="secondary"
          label={t('timer.setup.backToPlan', { time: formatDuration(plan.targetSec) })}
          onPress={plan.follow}
          testID="timer-follow-plan"
        />
      )}
    </Section>
  );
}
