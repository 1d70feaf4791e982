import { useCallback } from 'react';

import type { SavedPlace } from '@/core/places/place';
import { useLiveRead } from '@/hooks/use-live-read';
import { readPlace } from '@/lib/places/place-reads';

/** `undefined` until it has been read, and `null` if this phone has no such place. */
export function usePlace(id: string | null | undefined): SavedPlace | null | undefined {
  const found = useLiveRead(useCallback(async () => ({ id, place: await readPlace(id) }), [id]));
  return found?.id === id ? found?.place : undefined;
}
