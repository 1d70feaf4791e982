import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, size, space } from '@/constants/theme';

import { useRunButtonHeight } from './run-button';
import { VEIL } from './run-look';

type Props = { onUnlock: () => void };

const HOLD_MS = 1000;

/** In a browser, a keyboard or a screen reader presses with a click count of zero. Water cannot. */
function isWithoutTouch({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail === 0;
}

/** The splash guard's one control. A screen reader activates it with no hold. */
export function HoldToUnlock({ onUnlock }: Props): ReactElement {
  const { t } = useTranslation();
  const minHeight = useRunButtonHeight();
  const [held] = useState(() => new Animated.Value(0));
  const [mayMove, setMayMove] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setMayMove(!isReduced));
  }, []);

  const fill = (): void => {
    const timing = { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver: false };
    if (mayMove) Animated.timing(held, timing).start();
  };

  return (
    <Touchable
      aria-label={t('timer.run.guardOff')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      delayLongPress={HOLD_MS}
      onLongPress={onUnlock}
      onPress={(event) => isWithoutTouch(event) && onUnlock()}
      onPressIn={fill}
      onPressOut={() => held.setValue(0)}
      testID="timer-unlock"
      style={[styles.button, { minHeight }]}
    >
      <Animated.View
        testID="timer-unlock-fill"
        style={[styles.fill, { transform: [{ scaleX: held }] }]}
      />
      <Row>
        <Icon name="lock-outline" size={size.iconLarge} color={color.onSolid} />
        <Text variant="header" color={color.onSolid} selectable={false} style={styles.label}>
          {t('timer.run.guardTitle')}
        </Text>
      </Row>
      <Text color={color.onSolid} centered selectable={false}>
        {t('timer.run.guardHint')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gap,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: color.onSolid,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left', backgroundColor: VEIL },
  label: { flexShrink: 1 },
});
