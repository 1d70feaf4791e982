import { randomUUID } from 'node:crypto';

import type { Place } from '@/core/places/place';

/** A private place at the Oslo waterfront, unless told otherwise. */
export function placeNamed(name: string, fields: Partial<Place> = {}): Place {
  return { id: randomUUID(), name, lat: 59.9, lon: 10.75, isPublic: false, ...fields };
}
