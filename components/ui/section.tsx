import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Row } from './row';
import { Text } from './text';

type Props = {
  title: string;
  /** At the end of the title's line, such as a quiet button. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  children?: ReactNode;
};

/** A labelled part of a screen, or a field of a form with its hint and error. */
export function Section({ title, trailing, hint, error, children }: Props): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.section}>
      <Row>
        <View style={[styles.bar, { backgroundColor: accent.solid }]} />
        <Text variant="label" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
      {error ? (
        <Text variant="note" color={color.danger} role="alert">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="note" color={color.textFaint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.gap },
  bar: { width: 3, height: 14, borderRadius: radius.pill },
  title: { flex: 1 },
});
