import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  message: string;
  title?: string;
  tone?: 'warning' | 'info' | 'success' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress: () => void; testID?: string };
  testID?: string;
};

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  testID,
}: Props): ReactElement {
  const accent = useAccent();
  const look = (
    {
      warning: { ink: color.warningText, fill: color.warningTint, icon: 'alert-outline' },
      info: { ink: color.textSoft, fill: accent.tint, icon: 'information-outline' },
      success: { ink: color.success, fill: color.successTint, icon: 'check-circle-outline' },
      danger: { ink: color.dangerText, fill: color.dangerTint, icon: 'alert-circle-outline' },
    } as const
  )[tone];

  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: look.fill }]}
    >
      <Icon name={icon ?? look.icon} color={look.ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" color={look.ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="note" color={look.ink}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            testID={action.testID}
            style={[styles.action, { borderColor: look.ink }]}
          >
            <Text variant="label" color={look.ink}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.gap, padding: space.card, borderRadius: radius.card },
  words: { flex: 1, gap: space.xs, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: space.xs,
    paddingHorizontal: space.card,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
