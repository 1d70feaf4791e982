import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** "Never bathe alone", leading to the rules. It is small enough to stay in a footer. */
export function SafetyReminder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accent = useAccent();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Safety')}
      testID="safety-link"
      style={styles.row}
    >
      <Icon name="lifebuoy" color={accent.solid} />
      <Text variant="note" color={color.textSoft} style={styles.words}>
        {t('safety.short')}{' '}
        <Text variant="label" color={accent.solid}>
          {t('timer.setup.readRules')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
});
