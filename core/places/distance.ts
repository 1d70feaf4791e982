import type { Coordinates } from './place';

const EARTH_RADIUS_KM = 6371;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The distance along the globe, by the haversine formula. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const north = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const east = Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  const haversine = north + east * Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function nearestFirst<Item extends Coordinates>(
  items: readonly Item[],
  from: Coordinates,
): Item[] {
  return [...items].sort((a, b) => distanceKm(from, a) - distanceKm(from, b));
}

/** All that a server is told of where someone is: about a kilometre. */
export function roughPosition({ lat, lon }: Coordinates): Record<keyof Coordinates, string> {
  return { lat: lat.toFixed(2), lon: lon.toFixed(2) };
}
