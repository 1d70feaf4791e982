import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChipOption } from '@/components/ui/chip-group';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, size, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

type Props<Value> = {
  label: string;
  /** An option with an icon shows it in place of its label. */
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Short choices that share one line, where chips would wrap and push the rest out of sight. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const accent = useAccent();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? color.onSolid : color.textSoft;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            testID={option.testID}
            style={[styles.segment, isChosen && { backgroundColor: accent.solid }]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={size.iconLarge} color={ink} />
            ) : (
              <Text variant="number" color={ink}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  segment: {
    flexGrow: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.inset,
  },
});
