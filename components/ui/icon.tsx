import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { color as colors, size as sizes } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration only. Its box is fixed, so nothing moves when the icon font arrives. */
export function Icon({ name, size = sizes.icon, color = colors.textSoft }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} allowFontScaling={false} />
    </View>
  );
}
