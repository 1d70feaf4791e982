import { addDays, daysBetween, weekdayOf, type LocalDate } from '@/core/calendar';

/** A column is a week, and row 0 is its Monday. */
export type DayCell = { date: LocalDate; column: number; row: number };

/** The most weeks that half a year can touch. */
export const GRID_COLUMNS = 28;

function gridOf(first: LocalDate, last: LocalDate): DayCell[] {
  const lead = weekdayOf(first) - 1;
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => ({
    date: addDays(first, index),
    column: Math.floor((lead + index) / 7),
    row: (lead + index) % 7,
  }));
}

export function yearBounds(year: number): [first: LocalDate, last: LocalDate] {
  return [`${year}-01-01`, `${year}-12-31`];
}

export function yearOf(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** A year as two halves, since 53 columns are too fine for a phone. */
export function yearGrids(year: number): DayCell[][] {
  const [first, last] = yearBounds(year);
  return [gridOf(first, `${year}-06-30`), gridOf(`${year}-07-01`, last)];
}
