import { isOver, type EventDetails, type EventSummary } from '@/core/events/event';
import { latestWater } from '@/core/places/readings';
import type { Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';
import { waterText } from '@/lib/places/place-words';

/** `3 going · 1 maybe` */
export function countsText({ going, maybe }: EventSummary): string {
  const counts = [t('events.goingCount', { count: going })];
  if (maybe > 0) counts.push(t('events.maybeCount', { count: maybe }));
  return counts.join(' · ');
}

/** Why an event takes no more answers or edits, if it does not. */
export function closedText(event: EventSummary): string | null {
  if (event.cancelled) return t('events.refusals.event_cancelled');
  return isOver(event, Date.now()) ? t('events.refusals.event_over') : null;
}

export function eventWaterText({ water }: EventDetails, format: Format): string {
  const reading = water && { waterTemp: water.temp, observedAt: water.observedAt };
  return waterText(latestWater([reading], Date.now()), format);
}
