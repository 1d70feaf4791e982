import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { color, radius, size, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, variant = 'primary', icon, style, ...rest }: Props): ReactElement {
  const accent = useAccent();
  const [ink, backgroundColor, borderColor] = {
    primary: [color.onSolid, accent.solid, accent.solid],
    secondary: [accent.solid, accent.tint, accent.border],
    quiet: [accent.solid, 'transparent', 'transparent'],
    danger: [color.dangerText, color.page, color.border],
  }[variant];
  const shape = variant === 'quiet' ? styles.quiet : styles.boxed;

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, shape, { backgroundColor, borderColor }, style]}
      {...rest}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.gap },
  boxed: {
    minHeight: size.button,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  quiet: { paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
});
