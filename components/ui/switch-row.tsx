import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

/** The whole row is the switch, which suits cold hands better than a small toggle. */
export function SwitchRow({ title, subtitle, value, onChange, ...rest }: Props): ReactElement {
  const accent = useAccent();
  const toggle = (
    <View
      style={[styles.track, value && { backgroundColor: accent.solid, alignItems: 'flex-end' }]}
    >
      <View style={styles.knob} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...rest}
    >
      <ListRow title={title} subtitle={subtitle} trailing={toggle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.textFaint,
  },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: color.page },
});
