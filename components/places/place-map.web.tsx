import type { PlaceMapProps } from './place-map-props';

/** A browser has no map of its own, and the app uses no tile service, so places are a list. */
export function hasMap(): boolean {
  return false;
}

export function PlaceMap(_props: PlaceMapProps): null {
  return null;
}
