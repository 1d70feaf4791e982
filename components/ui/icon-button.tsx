import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, color, ...rest }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} size={size.iconLarge} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
