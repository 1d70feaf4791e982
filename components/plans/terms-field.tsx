import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DurationInput } from '@/components/ui/duration-input';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { TemperatureInput } from '@/components/ui/temperature-input';
import { TextField } from '@/components/ui/text-field';
import { typography } from '@/constants/theme';
import { clamp, parseDecimal } from '@/core/numbers';
import type { PlanTerms } from '@/core/plans/plan';
import { boundsOf, type TermsField as Field } from '@/core/plans/plan-schema';
import { limitsOf } from '@/core/plans/presets';
import { isTimeField } from '@/core/plans/terms-text';
import { fieldLabel, problemText } from '@/lib/plans/field-words';
import { planFormat } from '@/lib/plans/plan-words';

type Props = {
  terms: PlanTerms;
  field: Field;
  value: string;
  invalid: boolean;
  onChange: (text: string) => void;
};

const HOLD_GRAIN_SEC = 5;

function Input({ terms, field, onChange, ...shown }: Props): ReactElement | null {
  const input = { ...shown, label: fieldLabel(terms, field), testID: `plan-field-${field}` };
  const bounds = boundsOf(terms)[field];
  if (!bounds) return null;
  if (field === 'usualWaterTemp') {
    return <TemperatureInput {...input} measures="waterTemp" onChange={onChange} />;
  }
  const paceGrain = limitsOf(terms).grain;
  if (isTimeField(terms, field)) {
    const stepSec = field === 'holdSec' ? HOLD_GRAIN_SEC : paceGrain;
    return <DurationInput {...input} stepSec={stepSec} bounds={bounds} onChange={onChange} />;
  }

  const grain = field === 'weeks' || field === 'daysPerWeek' ? 1 : paceGrain;
  const step = (direction: number): void => {
    const next = (parseDecimal(shown.value) || 0) + direction * grain;
    onChange(planFormat(terms).number(clamp(next, bounds)));
  };
  return (
    <Stepper label={input.label} onStep={step} testID={input.testID}>
      <TextField
        {...input}
        onChangeText={onChange}
        keyboardType="decimal-pad"
        selectTextOnFocus
        style={styles.input}
      />
    </Stepper>
  );
}

/** One number of a plan, with its label and, when it is out of bounds, the reason. */
export function TermsField(props: Props): ReactElement {
  const { terms, field, invalid } = props;
  return (
    <Section
      title={fieldLabel(terms, field)}
      error={invalid ? problemText(terms, field) : undefined}
    >
      <Input {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({ input: { ...typography.number, textAlign: 'center' } });
