import { HOUR_MS } from '@/core/calendar';
import { formatDuration } from '@/core/duration';
import { distanceKm } from '@/core/places/distance';
import type { Coordinates } from '@/core/places/place';
import { isFresh, suggestedRange, type WaterReading } from '@/core/safety/guidance';
import type { Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';

/** `Water 4.0 °C, 2 hours ago` */
export function waterText(reading: WaterReading | null, format: Format): string {
  if (!reading) return t('places.water.none');
  const now = Date.now();
  const temperature = format.temperature(reading.waterTemp);
  const hours = Math.floor((now - reading.observedAt) / HOUR_MS);
  if (hours < 1) return t('places.water.justNow', { temperature });
  return isFresh(reading, now)
    ? t('places.water.hoursAgo', { temperature, count: hours })
    : t('places.water.daysAgo', { temperature, count: Math.floor(hours / 24) });
}

export function rangeText({ waterTemp }: WaterReading): string {
  const { lowSec, highSec } = suggestedRange(waterTemp);
  return t(lowSec === highSec ? 'places.range.upTo' : 'places.range.between', {
    low: formatDuration(lowSec),
    high: formatDuration(highSec),
  });
}

export function distanceText(from: Coordinates, to: Coordinates, format: Format): string {
  return t('places.distance', { km: format.number(distanceKm(from, to)) });
}
