import type { Coordinates } from '@/core/places/place';

const fresh = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user says when asked. */
  answer: 'granted' as 'granted' | 'denied',
  /** `null` is a phone with no fix. */
  position: null as Coordinates | null,
  timesAsked: 0,
});

/** The phone's location service. Set its fields before the app reads them. */
export const location = fresh();

export const resetLocation = () => void Object.assign(location, fresh());

/** Puts the phone somewhere, with location already allowed. */
export function standAt(position: Coordinates) {
  Object.assign(location, { permission: 'granted', position });
}

const permission = () => ({
  status: location.permission,
  granted: location.permission === 'granted',
});

export const expoLocation = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    location.timesAsked++;
    if (location.permission === 'undetermined') location.permission = location.answer;
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    if (!permission().granted || !location.position) throw new Error('Location is unavailable');
    return { coords: { latitude: location.position.lat, longitude: location.position.lon } };
  },
};
