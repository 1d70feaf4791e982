import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

type Props = ViewProps & { tinted?: boolean };

export function Card({ tinted, style, ...rest }: Props): ReactElement {
  const accent = useAccent();
  const tint = tinted && { backgroundColor: accent.tint, borderColor: accent.border };
  return <View style={[cardStyles.card, tint, style]} {...rest} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.card,
  },
});
