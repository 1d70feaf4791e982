import type { Coordinates, Place } from '@/core/places/place';

export type PlaceMapProps<Item extends Place = Place> = {
  places: readonly Item[];
  /** The map moves here whenever it changes. */
  centre: Coordinates | null | undefined;
  onPressPlace?: (place: Item) => void;
  onPressMap?: (point: Coordinates) => void;
};
