import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { TemperatureInput } from '@/components/ui/temperature-input';
import { asksFor } from '@/core/sessions/session-form-schema';
import { useAirPrefill } from '@/hooks/places/use-air-prefill';
import { useErrorAt } from '@/hooks/sessions/use-error-at';
import type { SessionFormApi } from '@/hooks/sessions/use-session-form';
import { useFormat } from '@/hooks/use-format';

type Props = { form: SessionFormApi };

const FIELDS = [
  { name: 'waterTemp', testID: 'field-water' },
  { name: 'saunaTemp', testID: 'field-sauna' },
  { name: 'airTemp', testID: 'field-air' },
] as const;

export function TemperatureFields({ form }: Props): ReactElement[] {
  const { control, original } = form;
  const errorAt = useErrorAt(form);
  const { t } = useTranslation();
  const { unitSymbol } = useFormat();
  const airHint = useAirPrefill(form) ? t('places.airPrefilled') : undefined;
  const activity = useWatch({ control, name: 'activity' });

  return FIELDS.filter(({ name }) => asksFor(name, activity, original)).map(({ name, testID }) => {
    const label = t(`sessions.${name}`, { unit: unitSymbol });
    return (
      <Section
        key={name}
        title={label}
        error={errorAt(name)}
        hint={name === 'airTemp' ? airHint : undefined}
      >
        <Controller
          control={control}
          name={name}
          render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
            <TemperatureInput
              {...{ value, onChange, ref, invalid, label, testID }}
              measures={name}
            />
          )}
        />
      </Section>
    );
  });
}
