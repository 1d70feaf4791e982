import { addDays, todayAt, type WallTime } from '@/core/calendar';

/** What a new event or dip starts from. */
export function tomorrowMorning(): WallTime {
  return `${addDays(todayAt(Date.now()), 1)}T08:00`;
}

/** A time on this phone's clock, as an instant. */
export function instantOf(time: WallTime): number {
  return new Date(time).getTime();
}

export function isToCome(time: WallTime): boolean {
  return instantOf(time) > Date.now();
}
