import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import type { Person } from '@/core/api/account';
import { useAccent } from '@/hooks/use-accent';

type Props = { person: Person; large?: boolean };

/** The first letter of a name, in a circle. */
export function Avatar({ person, large }: Props): ReactElement {
  const accent = useAccent();
  const [initial = ''] = person.displayName;
  const side = large ? 64 : 40;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: side, height: side, backgroundColor: accent.tint }]}
    >
      <Text variant={large ? 'figure' : 'strong'} color={accent.solid} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
