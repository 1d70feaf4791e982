import { create } from 'zustand';

import type { Place } from '@/core/places/place';

export type PlaceRequest = {
  onPick: (place: Place) => void;
  /** Leaves the user's private places out of the picker. */
  publicOnly?: boolean;
};

/** What the field that opened the picker wants. Route params cannot hold a function. */
export const usePlaceRequest = create<{ request: PlaceRequest | null }>(() => ({ request: null }));
