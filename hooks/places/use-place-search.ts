import { useEffect, useState } from 'react';

import type { BathingPlace, Coordinates, SavedPlace } from '@/core/places/place';
import { latestWater } from '@/core/places/readings';
import { useLiveRead } from '@/hooks/use-live-read';
import { useSignedInUser } from '@/lib/account/signed-in';
import { searchPlaces } from '@/lib/places/place-api';
import { readSavedPlaces } from '@/lib/places/place-reads';

const TYPING_PAUSE_MS = 300;

export type SearchStatus = 'needsAccount' | 'searching' | 'failed' | 'done';

export type PlaceSearch = {
  /** Every place on this phone, whatever the query. `undefined` until they have been read. */
  saved: SavedPlace[] | undefined;
  /** The server's matches that are not on this phone. */
  found: BathingPlace[];
  status: SearchStatus;
  /** When the server last answered, or the search was opened. */
  now: number;
};

type Answer = { query?: string; places: BathingPlace[] | null; at: number };

export function usePlaceSearch(query: string, position: Coordinates | null): PlaceSearch {
  const userId = useSignedInUser()?.id;
  const stored = useLiveRead(readSavedPlaces);
  const [answer, setAnswer] = useState<Answer>(() => ({ places: null, at: Date.now() }));

  useEffect(() => {
    if (!userId) return;
    let isWanted = true;
    const search = async (): Promise<void> => {
      const places = await searchPlaces(query, position).catch(() => null);
      if (isWanted) setAnswer({ query, places, at: Date.now() });
    };
    const timeout = setTimeout(search, query ? TYPING_PAUSE_MS : 0);
    return () => {
      isWanted = false;
      clearTimeout(timeout);
    };
  }, [userId, query, position]);

  const served = answer.places ?? [];
  const outcome = answer.places ? 'done' : 'failed';
  const progress = answer.query === query ? outcome : 'searching';
  return {
    saved: stored?.map((place) => {
      const shared = served.find(({ id }) => id === place.id)?.water;
      return { ...place, water: latestWater([place.water, shared], answer.at) };
    }),
    found: served.filter(({ id }) => !stored?.some((place) => place.id === id)),
    status: userId ? progress : 'needsAccount',
    now: answer.at,
  };
}
