import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';
import { useFormat } from '@/hooks/use-format';

type Props = {
  title: string;
  values: number[];
  labelOf: (index: number) => string;
  /** For columns too narrow for a label and a figure each. */
  labelEvery?: number;
  testID: string;
};

const [LOWEST, TALLEST] = [2, 64];

export function ColumnChart({
  title,
  values,
  labelOf,
  labelEvery = 1,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accent = useAccent();
  const most = Math.max(1, ...values);
  const isRoomy = labelEvery === 1;
  const spoken = values.flatMap((value, index) =>
    value > 0 ? [t('logbook.patterns.bar', { label: labelOf(index), value })] : [],
  );

  return (
    <Card>
      <Text variant="label">{title}</Text>
      <View accessible role="img" aria-label={spoken.join(', ')} testID={testID}>
        <View style={[styles.row, isRoomy && styles.roomy]}>
          {values.map((value, index) => (
            <View key={index} style={styles.slot}>
              {isRoomy && (
                <Text variant="caption" color={color.textSoft} centered numberOfLines={1}>
                  {format.number(value)}
                </Text>
              )}
              <View
                style={{
                  height: Math.max(LOWEST, (value / most) * TALLEST),
                  backgroundColor: value > 0 ? accent.solid : color.border,
                }}
              />
            </View>
          ))}
        </View>
        <View style={[styles.row, styles.axis, isRoomy && styles.roomy]}>
          {Array.from({ length: values.length / labelEvery }, (_, index) => (
            <Text
              key={index}
              variant="caption"
              color={color.textFaint}
              centered={isRoomy}
              style={styles.slot}
            >
              {labelOf(index * labelEvery)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  roomy: { gap: space.gap },
  slot: { flex: 1 },
  axis: { marginTop: space.xs },
});
