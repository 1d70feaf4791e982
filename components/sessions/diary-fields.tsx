import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { VISIBILITIES } from '@/core/sessions/session';
import { useErrorAt } from '@/hooks/sessions/use-error-at';
import type { SessionFormApi } from '@/hooks/sessions/use-session-form';

import { FeelPicker } from './feel-picker';

type Props = { form: SessionFormApi };

/** How it felt, the note, and who may see the session. */
export function DiaryFields({ form }: Props): ReactElement {
  const { control } = form;
  const errorAt = useErrorAt(form);
  const { t } = useTranslation();
  const visibilities = VISIBILITIES.map((value) => ({
    value,
    label: t(`sessions.visibilities.${value}`),
    testID: `visibility-${value}`,
  }));

  return (
    <>
      <Section title={t('sessions.feel')}>
        <Controller
          control={control}
          name="feel"
          render={({ field: { value, onChange } }) => <FeelPicker {...{ value, onChange }} />}
        />
      </Section>
      <Section title={t('sessions.note')} error={errorAt('note')}>
        <Controller
          control={control}
          name="note"
          render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
            <TextField
              {...{ value, ref, invalid }}
              onChangeText={onChange}
              label={t('sessions.note')}
              multiline
              testID="field-note"
            />
          )}
        />
      </Section>
      <Section title={t('sessions.visibility')} hint={t('sessions.visibilityHint')}>
        <Controller
          control={control}
          name="visibility"
          render={({ field: { value, onChange } }) => (
            <ChipGroup
              {...{ value, onChange }}
              label={t('sessions.visibility')}
              options={visibilities}
            />
          )}
        />
      </Section>
    </>
  );
}
