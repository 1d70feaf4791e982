import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import { MINUTE_MS } from '@/core/calendar';
import type { Coordinates } from '@/core/places/place';

const LAST_KNOWN_MAX_AGE_MS = 10 * MINUTE_MS;

export type LocationProblem = 'denied' | 'unavailable';

function coordinatesOf({ coords }: LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Where the phone is, or `null` if that is not allowed or not known. It never asks. */
export async function readPosition(): Promise<Coordinates | null> {
  try {
    if (!(await getForegroundPermissionsAsync()).granted) return null;
    return coordinatesOf(
      (await getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS })) ??
        (await getCurrentPositionAsync({ mayShowUserSettingsDialog: false })),
    );
  } catch {
    // Location is switched off or has no fix. Nothing was asked for, so there is nothing to report.
    return null;
  }
}

/** Asks for location while the app is in use, and takes a new fix. Call it only on the user's tap. */
export async function askForPosition(): Promise<Coordinates | LocationProblem> {
  try {
    if ((await requestForegroundPermissionsAsync()).status !== 'granted') return 'denied';
    return coordinatesOf(await getCurrentPositionAsync({ accuracy: Accuracy.High }));
  } catch {
    return 'unavailable';
  }
}
