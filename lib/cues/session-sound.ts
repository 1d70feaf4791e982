import { Platform } from 'react-native';

import { deviceValue } from '@/lib/storage/device-value';

/** The setting: a water loop keeps an iPhone playing while locked, so cues pass its silent switch. */
export const sessionSound = deviceValue('sessionSound', false);

export function offersSessionSound(): boolean {
  return Platform.OS === 'ios';
}

export function usesSessionSound(): boolean {
  return offersSessionSound() && sessionSound.get();
}
