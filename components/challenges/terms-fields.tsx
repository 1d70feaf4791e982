import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { Controller, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { METRICS } from '@/core/challenges/challenge';
import type { ChallengeForm } from '@/hooks/challenges/use-challenge-form';

type Props = { form: ChallengeForm };

const DATES = ['startsOn', 'endsOn'] as const;

/** The terms of a custom challenge. */
export function TermsFields({ form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = (error?: FieldError): string | undefined =>
    error && t(error.message as ParseKeys);
  const metrics = METRICS.map((value) => ({
    value,
    label: t(`challenges.metrics.${value}`),
    testID: `metric-${value}`,
  }));

  return (
    <>
      <Controller
        control={control}
        name="metric"
        render={({ field: { value, onChange } }) => (
          <Section title={t('challenges.form.metric')}>
            <ChipGroup
              label={t('challenges.form.metric')}
              options={metrics}
              value={value}
              onChange={onChange}
            />
          </Section>
        )}
      />
      <Controller
        control={control}
        name="goal"
        render={({ field: { value, onChange, ref }, fieldState: { error, invalid } }) => (
          <Section
            title={t('challenges.form.goal')}
            hint={t('challenges.form.goalHint')}
            error={wording(error)}
          >
            <TextField
              ref={ref}
              label={t('challenges.form.goal')}
              value={value}
              onChangeText={onChange}
              invalid={invalid}
              keyboardType="number-pad"
              testID="field-goal"
            />
          </Section>
        )}
      />
      {DATES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState: { error, invalid } }) => (
            <Section title={t(`challenges.form.${name}`)} error={wording(error)}>
              <DateTimeInput
                mode="date"
                label={t(`challenges.form.${name}`)}
                value={`${value}T12:00`}
                onChange={(time) => onChange(time.split('T')[0])}
                invalid={invalid}
                testID={`field-${name}`}
              />
            </Section>
          )}
        />
      ))}
    </>
  );
}
