import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { deviceValue } from '@/lib/storage/device-value';

/** The setting: whether the running timer opens with its guard on. */
export const guardsFromBegin = deviceValue('splashGuard', false);

/** While the guard is on, a wet edge of the screen cannot swipe back either. */
export function useSplashGuard(): [isOn: boolean, setOn: (isOn: boolean) => void] {
  const navigation = useAppNavigation();
  const [isOn, setOn] = useState(guardsFromBegin.get);

  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: !isOn }), [navigation, isOn]);
  useFocusEffect(
    useCallback(() => {
      if (!isOn || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => back.remove();
    }, [isOn]),
  );

  return [isOn, setOn];
}
