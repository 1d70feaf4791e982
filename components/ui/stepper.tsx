import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { color, radius, size } from '@/constants/theme';
import { useHoldToRepeat } from '@/hooks/use-hold-to-repeat';

import { Icon } from './icon';
import { Row } from './row';
import { Touchable } from './touchable';

type Props = {
  /** What is being changed, for the buttons' labels. */
  label: string;
  /** Called with 1 or −1, again and ever faster while a button is held. */
  onStep: (direction: 1 | -1) => void;
  /** The value between the buttons: text or a field. */
  children: ReactNode;
  /** The buttons get this with `-minus` and `-plus`. */
  testID?: string;
};

export function Stepper({ label, onStep, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const down = useHoldToRepeat(() => onStep(-1));
  const up = useHoldToRepeat(() => onStep(1));
  return (
    <Row>
      <Touchable
        aria-label={t('common.decrease', { label })}
        testID={testID && `${testID}-minus`}
        style={styles.button}
        {...down}
      >
        <Icon name="minus" size={size.iconLarge} color={color.text} />
      </Touchable>
      <View style={styles.value}>{children}</View>
      <Touchable
        aria-label={t('common.increase', { label })}
        testID={testID && `${testID}-plus`}
        style={styles.button}
        {...up}
      >
        <Icon name="plus" size={size.iconLarge} color={color.text} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.inset,
  },
  value: { flex: 1 },
});
