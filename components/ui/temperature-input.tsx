import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { clamp, parseDecimal } from '@/core/numbers';
import { TEMPERATURE_BOUNDS, toDegrees, type TemperatureField } from '@/core/temperature';
import { useFormat } from '@/hooks/use-format';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Stepper } from './stepper';
import { TextField, type TextFieldProps } from './text-field';

type Props = Pick<TextFieldProps, 'label' | 'invalid' | 'testID' | 'ref'> & {
  /** The text as typed, in the user's unit. Read it with `parseTemperature`. */
  value: string;
  onChange: (text: string) => void;
  measures: TemperatureField;
};

/** Where the buttons start when the field is empty. */
const STARTING_POINTS = { waterTemp: 1_000, airTemp: 1_000, saunaTemp: 8_000 };

export function TemperatureInput({ value, onChange, measures, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inUnit = (temperature: number): number => toDegrees(temperature, format.unit);
  const { min, max } = TEMPERATURE_BOUNDS[measures];
  const bounds = { min: inUnit(min), max: inUnit(max) };

  const step = (direction: number): void => {
    const typed = parseDecimal(value) ?? NaN;
    const next = Number.isNaN(typed)
      ? inUnit(STARTING_POINTS[measures])
      : (Math.round(typed * 10) + direction) / 10;
    onChange(format.tenths(clamp(next, bounds)));
  };
  // The iPhone's decimal pad has no minus key.
  const flipSign = (): void => onChange(/^[-−]/.test(value) ? value.slice(1) : `−${value}`);

  return (
    <Stepper label={field.label} onStep={step} testID={field.testID}>
      <Row>
        <TextField
          {...field}
          value={value}
          onChangeText={onChange}
          placeholder={format.unitSymbol}
          keyboardType="decimal-pad"
          selectTextOnFocus
          style={styles.input}
        />
        {bounds.min < 0 && (
          <IconButton
            icon="plus-minus-variant"
            label={t('common.flipSign', { label: field.label })}
            onPress={flipSign}
          />
        )}
      </Row>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.number, flex: 1, textAlign: 'center' },
});
