import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day as `2027-01-06`. Two of them compare correctly as strings. */
export type LocalDate = string;

/** A clock reading as `2027-01-06T07:30`, in no particular zone. */
export type WallTime = string;

/** An instant in milliseconds since 1970, with the UTC offset of the place where it happened. */
export type Moment = { startedAt: number; utcOffsetMin: number };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The offset that this device's zone has at an instant, in minutes east of UTC. */
export function deviceOffsetAt(instant: number): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

export function deviceMoment(instant: number): Moment {
  return { startedAt: instant, utcOffsetMin: deviceOffsetAt(instant) };
}

export function wallTimeOf({ startedAt, utcOffsetMin }: Moment): WallTime {
  return new Date(startedAt + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 16);
}

/** The day on which something began, where it began. Travel never moves it. */
export function localDateOf(moment: Moment): LocalDate {
  return wallTimeOf(moment).slice(0, 10);
}

export function todayAt(now: number): LocalDate {
  return localDateOf(deviceMoment(now));
}

/** The day as a `Date` for date-fns and `Intl`. Noon, since some zones skip midnight. */
export function noonOf(date: LocalDate): Date {
  return new Date(`${date}T12:00`);
}

function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addCalendarDays(noonOf(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

/** A week is known by its Monday, whatever the phone's region says. */
export function mondayOf(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(noonOf(date)));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return getISODay(noonOf(date));
}
