import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
  type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { color, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type SwipeAction = {
  label: string;
  icon: IconName;
  color: string;
  onPress: () => void;
  testID?: string;
};

type Props = {
  /** Revealed by swiping right. */
  leading: SwipeAction[];
  /** Revealed by swiping left. */
  trailing: SwipeAction[];
  /** In a browser, letting go of a dragged row clicks it, so the row must know to ignore that. */
  children: (isSwiped: boolean) => ReactNode;
};

export function SwipeRow({ leading, trailing, children }: Props): ReactElement {
  // The buttons stay out of the keyboard's and the screen reader's way until they show.
  const [open, setOpen] = useState(false);

  const renderer = (actions: SwipeAction[]): SwipeableProps['renderLeftActions'] => {
    const render = (_progress: unknown, _offset: unknown, row: SwipeableMethods): ReactElement => (
      <View style={styles.actions} aria-hidden={!open}>
        {actions.map(({ label, icon, color: backgroundColor, onPress, testID }) => (
          <Touchable
            key={label}
            testID={testID}
            tabIndex={open ? 0 : -1}
            style={[styles.action, { backgroundColor }]}
            onPress={() => {
              row.close();
              onPress();
            }}
          >
            <Icon name={icon} color={color.onSolid} />
            <Text variant="label" color={color.onSolid}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
    return actions.length > 0 ? render : undefined;
  };

  return (
    <GestureHandlerRootView style={styles.row}>
      <Swipeable
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderer(leading)}
        renderRightActions={renderer(trailing)}
        onSwipeableOpenStartDrag={() => setOpen(true)}
        onSwipeableWillOpen={() => setOpen(true)}
        onSwipeableWillClose={() => setOpen(false)}
        childrenContainerStyle={styles.cover}
      >
        {children(open)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card, overflow: 'hidden' },
  cover: { backgroundColor: color.page },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gap,
  },
});
