import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '@/components/ui/date-time-input';
import { DurationInput } from '@/components/ui/duration-input';
import { Section } from '@/components/ui/section';
import { DURATION_BOUNDS } from '@/core/sessions/session';
import { useErrorAt } from '@/hooks/sessions/use-error-at';
import type { SessionFormApi } from '@/hooks/sessions/use-session-form';

import { ActivityChips } from './activity-chips';
import { RoundsField } from './rounds-field';

type Props = { form: SessionFormApi };

/** What was done, when, and for how long. */
export function TimingFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, chooseActivity } = form;
  const errorAt = useErrorAt(form);
  const [activity, rounds] = useWatch({ control, name: ['activity', 'rounds'] });
  const isContrast = activity === 'contrast';

  return (
    <>
      <Section title={t('sessions.activity')}>
        <ActivityChips value={activity} onChange={chooseActivity} />
      </Section>
      <Section title={t('sessions.start')} error={errorAt('startedAt')}>
        <Controller
          control={control}
          name="startedAt"
          render={({ field: { value, onChange }, fieldState: { invalid } }) => (
            <DateTimeInput
              {...{ value, onChange, invalid }}
              label={t('sessions.start')}
              testID="field-start"
            />
          )}
        />
      </Section>
      {(!isContrast || rounds.length === 0) && (
        <Section
          title={t('sessions.duration')}
          error={errorAt('durationSec')}
          hint={isContrast ? t('sessions.noRounds') : undefined}
        >
          <Controller
            control={control}
            name="durationSec"
            render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
              <DurationInput
                {...{ value, onChange, ref, invalid }}
                label={t('sessions.duration')}
                stepSec={activity === 'sauna' ? 60 : 10}
                bounds={DURATION_BOUNDS}
                testID="field-duration"
              />
            )}
          />
        </Section>
      )}
      {isContrast && <RoundsField form={form} />}
    </>
  );
}
