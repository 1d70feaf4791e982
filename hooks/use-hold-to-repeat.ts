import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_MS = 350;
const SLOWEST_MS = 160;
const FASTEST_MS = 20;
const SPEED_UP = 0.9;

type Handlers = Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress'>;

/** Handlers for a button that acts once when tapped, and ever faster while held. */
export function useHoldToRepeat(action: () => void): Handlers {
  const latest = useRef(action);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    latest.current = action;
  });
  useEffect(() => () => clearTimeout(timeout.current), []);

  function repeat(delay: number): void {
    latest.current();
    timeout.current = setTimeout(() => repeat(Math.max(FASTEST_MS, delay * SPEED_UP)), delay);
  }

  return {
    onPress: () => action(),
    onLongPress: () => repeat(SLOWEST_MS),
    onPressOut: () => clearTimeout(timeout.current),
    delayLongPress: HOLD_MS,
  };
}
