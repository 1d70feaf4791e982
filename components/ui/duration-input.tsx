import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { formatDuration, parseDuration } from '@/core/duration';
import { clamp, type Bounds } from '@/core/numbers';

import { Stepper } from './stepper';
import { TextField, type TextFieldProps } from './text-field';

type Props = Pick<TextFieldProps, 'label' | 'invalid' | 'testID' | 'ref'> & {
  /** The text as typed. Read it with `parseDuration`. */
  value: string;
  onChange: (text: string) => void;
  stepSec: number;
  bounds: Bounds;
};

export function DurationInput({ value, onChange, stepSec, bounds, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const step = (direction: number): void => {
    const steps = (parseDuration(value) || 0) / stepSec;
    const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
    onChange(formatDuration(clamp(next * stepSec, bounds)));
  };
  return (
    <Stepper label={field.label} onStep={step} testID={field.testID}>
      <TextField
        {...field}
        value={value}
        onChangeText={onChange}
        placeholder={t('common.durationPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        style={styles.input}
      />
    </Stepper>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.number, textAlign: 'center' },
});
