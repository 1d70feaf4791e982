import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GLYPHS } from '@/constants/glyphs';
import { color as colors, size as sizes } from '@/constants/theme';

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; color?: string };

const Glyph = createIconSet(GLYPHS, 'material-community', font);

export const loadIconFont = Glyph.loadFont;

/** Decoration only. Its box is fixed, so nothing moves when the icon font arrives. */
export function Icon({ name, size = sizes.icon, color = colors.textSoft }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={color} allowFontScaling={false} />
    </View>
  );
}
