import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/core/duration';
import type { Phase } from '@/core/sessions/session';
import { countedSeconds, stagesOf } from '@/core/timer/stages';

import { SetupRow, type SetupProps } from './setup-row';

export function ContrastFields(props: SetupProps): ReactElement {
  const { t } = useTranslation();
  const stages = stagesOf(props.setup);
  const timeIn = (phase: Phase): string =>
    formatDuration(countedSeconds(stages.filter((stage) => stage.phase === phase)));
  return (
    <Section title={t('timer.setup.target')}>
      <SetupRow field="rounds" {...props} />
      <SetupRow field="heatSec" {...props} />
      <SetupRow field="coldSec" {...props} />
      <SetupRow field="changeoverSec" hint={t('timer.setup.changeoverHint')} {...props} />
      <Text variant="label" testID="contrast-total">
        {t('timer.setup.total', {
          total: formatDuration(countedSeconds(stages)),
          heat: timeIn('heat'),
          cold: timeIn('cold'),
        })}
      </Text>
    </Section>
  );
}
