import { roughPosition } from '@/core/places/distance';
import type { Coordinates } from '@/core/places/place';

/** It holds a position, so keep no cached copy under this path. */
export function nearbyPath(position: Coordinates): string {
  const { lat, lon } = roughPosition(position);
  return `/events/nearby?lat=${lat}&lon=${lon}`;
}
