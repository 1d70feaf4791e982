import type { Coordinates } from '@/core/places/place';

/** The server learns the position only to about a kilometre. Keep no cached copy under this path. */
export function nearbyPath({ lat, lon }: Coordinates): string {
  return `/events/nearby?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`;
}
