import { useEffect } from 'react';

import type { Place } from '@/core/places/place';
import { useSignedInUser } from '@/lib/account/signed-in';
import { attempt } from '@/lib/notices/notices';
import { refreshWater } from '@/lib/places/place-api';

/** Fetches a public place's reading in the background. Live reads show it when it comes. */
export function useWaterRefresh(place: Place | null | undefined): void {
  const id = useSignedInUser() && place?.isPublic ? place.id : null;
  useEffect(() => {
    if (id) void attempt(() => refreshWater(id));
  }, [id]);
}
