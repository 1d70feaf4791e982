import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';

import { Button } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; testID?: string };
  /** Stands below the message. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, children }: Props): ReactElement {
  return (
    <View style={styles.body}>
      <IconBadge icon={icon} size={64} />
      <Text variant="strong" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text variant="note" color={color.textSoft} centered>
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.section,
  },
  action: { marginTop: space.gap },
});
