import type { CentiCelsius } from '@/core/temperature';

export type WaterReading = {
  placeId: string;
  temp: CentiCelsius;
  /** Rounded down to the hour in a `community` reading, which also has no author. */
  observedAt: number;
  source: 'community' | 'own';
};

/** `GET /places/:id/water`: the latest readings, newest first. */
export type WaterReply = { readings: WaterReading[] };

export type PublicPlace = {
  id: string;
  name: string;
  lat: number;
  lon: number;
  latestWater: WaterReading | null;
};

/** `GET /places?q=&lat=&lon=`, all optional: nearest first given a position, otherwise by name. */
export type PlacesReply = { places: PublicPlace[] };
