import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Icon, type IconName } from './icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone, size = 40 }: Props): ReactElement {
  const accent = useAccent();
  const { solid, tint } = tone ?? accent;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
