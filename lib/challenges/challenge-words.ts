import { daysBetween, type LocalDate } from '@/core/calendar';
import { hasEnded, type Challenge, type Terms } from '@/core/challenges/challenge';
import type { Format } from '@/lib/format/format';
import { t } from '@/lib/i18n/i18n';

/** A challenge is known by its goal: "12 sessions". */
export function goalText({ metric, goal }: Pick<Terms, 'metric' | 'goal'>): string {
  return t(`challenges.goals.${metric}`, { count: goal });
}

export function datesText({ startsOn, endsOn }: Terms, format: Format): string {
  return t('challenges.dates', { from: format.date(startsOn), to: format.date(endsOn) });
}

export function statusText(challenge: Challenge, today: LocalDate, format: Format): string {
  const { membership, startsOn, endsOn } = challenge;
  if (hasEnded(challenge, Date.now())) return t('challenges.status.ended');
  if (membership === 'invited') return t('challenges.status.invited');
  if (today < startsOn) return t('challenges.status.upcoming', { day: format.day(startsOn) });
  return t('challenges.status.running', { count: Math.max(1, daysBetween(today, endsOn) + 1) });
}
