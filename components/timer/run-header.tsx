import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, space } from '@/constants/theme';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';

import { VEIL } from './run-look';

type Props = { onGuard: () => void };

export function RunHeader({ onGuard }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-down"
        label={t('timer.run.leave')}
        color={color.onSolid}
        onPress={() => returnToToday(navigation)}
        testID="timer-leave"
      />
      <Touchable onPress={onGuard} testID="timer-guard" style={styles.guard}>
        <Icon name="water-outline" color={color.onSolid} />
        <Text variant="strong" color={color.onSolid} style={styles.label}>
          {t('timer.run.guardOn')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingLeft: space.gap, paddingRight: space.gutter },
  guard: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: VEIL,
  },
  label: { flexShrink: 1 },
});
