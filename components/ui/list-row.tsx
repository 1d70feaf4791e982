import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { color, space } from '@/constants/theme';

import { cardStyles } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = Pick<PressableProps, 'testID' | 'accessibilityActions' | 'onAccessibilityAction'> & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row takes no controls here, since a button cannot hold another. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A card with one line of a list. With `onPress` it ends in a chevron. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  ...rest
}: Props): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[cardStyles.card, styles.row]} {...(onPress && { onPress })} {...rest}>
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="note" color={color.textSoft}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-right" color={color.textFaint} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  words: { flex: 1 },
});
