import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several can be chosen. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  testID?: string;
};

export function Chip({ label, selected, role = 'radio', icon, ...rest }: Props): ReactElement {
  const accent = useAccent();
  const ink = selected ? color.onSolid : color.textSoft;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.chip,
        selected && { backgroundColor: accent.solid, borderColor: accent.solid },
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant="chip" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.inset,
  },
  label: { flexShrink: 1 },
});
