import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, space } from '@/constants/theme';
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

export const RUN_BUTTON_HEIGHT = 88;

export function RunButton({ label, icon, action, solid, slim, testID }: Props): ReactElement {
  const ink = solid ? color.text : color.onSolid;
  return (
    <Touchable
      aria-label={label}
      onPress={() => attempt(action)}
      testID={testID}
      style={[styles.button, slim ? styles.slim : styles.tall, solid && styles.solid]}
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
    padding: space.gap,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: color.onSolid,
  },
  tall: { flex: 1, minHeight: RUN_BUTTON_HEIGHT },
  slim: { flexDirection: 'row', minHeight: 56 },
  solid: { backgroundColor: color.onSolid },
  label: { flexShrink: 1 },
});
