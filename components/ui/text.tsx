import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { color as colors, typography } from '@/constants/theme';

type Props = TextProps & { variant?: keyof typeof typography; color?: string; centered?: boolean };

export function Text({
  variant = 'body',
  color = colors.text,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const textAlign = centered ? 'center' : undefined;
  return <NativeText style={[typography[variant], { color, textAlign }, style]} {...rest} />;
}
