import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '@/components/ui/date-time-input';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';

/** `name` is a field of the form in the `FormProvider` around it. */
type Props = { name: string; label: string; hint?: string };

export function LineField({ name, label, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ref },
    fieldState: { error, invalid },
  } = useController({ name });
  return (
    <Section title={label} hint={hint} error={error && t(error.message as ParseKeys)}>
      <TextField
        {...{ label, value, ref, invalid }}
        onChangeText={onChange}
        testID={`field-${name}`}
      />
    </Section>
  );
}

export function TimeField({ name, label, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController({ name });
  return (
    <Section title={label} hint={hint} error={error && t(error.message as ParseKeys)}>
      <DateTimeInput {...{ label, value, onChange, invalid }} testID={`field-${name}`} />
    </Section>
  );
}
