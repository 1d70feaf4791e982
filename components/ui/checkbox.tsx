import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { radius, size, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Text } from './text';

type Props = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
};

export function Checkbox({ label, checked, onChange, testID }: Props): ReactElement {
  const accent = useAccent();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      testID={testID}
      useBuiltInState={false}
      isChecked={checked}
      onPress={() => onChange(!checked)}
      size={28}
      fillColor={accent.solid}
      iconStyle={styles.box}
      innerIconStyle={[styles.box, styles.outline]}
      textComponent={<Text style={styles.label}>{label}</Text>}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, gap: space.card },
  box: { borderRadius: radius.button },
  outline: { borderWidth: 2 },
  label: { flex: 1 },
});
