import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

type Props = ViewProps & { wrap?: boolean };

/** Children side by side, centred, with the usual gap. */
export function Row({ wrap, style, ...rest }: Props): ReactElement {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  wrap: { flexWrap: 'wrap' },
});
