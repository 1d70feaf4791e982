import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, size, space } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/timer/use-short-screen';
import { attempt } from '@/lib/notices/notices';

type Props = {
  label: string;
  icon: IconName;
  action: () => Promise<unknown>;
  solid?: boolean;
  /** For a button that is not needed with numb hands. */
  slim?: boolean;
  testID: string;
};

/** The height of a button for numb hands. */
export function useRunButtonHeight(): number {
  return useIsShortScreen() ? 72 : 88;
}

export function RunButton({ label, icon, action, solid, slim, testID }: Props): ReactElement {
  const tall = useRunButtonHeight();
  const minHeight = slim ? Math.max(size.touch, tall - 32) : tall;
  const ink = solid ? color.text : color.onSolid;
  return (
    <Touchable
      aria-label={label}
      onPress={() => attempt(action)}
      testID={testID}
      style={[
        styles.button,
        slim ? styles.slim : styles.tall,
        solid && styles.solid,
        { minHeight },
      ]}
    >
      <Icon name={icon} size={28} color={ink} />
      <Text variant="header" color={ink} centered maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: color.onSolid,
  },
  tall: { flex: 1 },
  slim: { flexDirection: 'row' },
  solid: { backgroundColor: color.onSolid },
  label: { flexShrink: 1 },
});
