import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { stepSetup, type Setup, type SetupField } from '@/core/timer/setup';

export type SetupProps = { setup: Setup; onChange: (field: SetupField, value: number) => void };
type Props = SetupProps & { field: Exclude<SetupField, 'targetSec'>; hint?: string };

/** One number of the setup, with its name and a stepper. */
export function SetupRow({ field, hint, setup, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`timer.setup.${field}`);
  const value = setup[field];
  const time = value === 0 ? t('timer.setup.off') : formatDuration(value);
  return (
    <Card style={styles.row}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <View style={styles.stepper}>
        <Stepper
          label={label}
          onStep={(direction) => onChange(field, stepSetup(field, value, direction))}
          testID={`setup-${field}`}
        >
          <Text variant="number" centered aria-live="polite" testID={`setup-${field}`}>
            {field === 'rounds' ? value : time}
          </Text>
        </Stepper>
      </View>
      {hint ? (
        <Text variant="note" color={color.textSoft} style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1000 },
  stepper: { flexGrow: 1, flexBasis: 184 },
  hint: { width: '100%' },
});
