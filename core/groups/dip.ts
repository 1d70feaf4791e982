import type { MeetingPlace } from '@/core/places/meeting-place';

/** It keeps a group's recurring dips to one page. */
export const MAX_RECURRING_DIPS = 10;

export const REPEATS = ['weekly', 'fortnightly', 'daily'] as const;
export type Repeat = (typeof REPEATS)[number];

export type RecurringDip = {
  id: string;
  repeat: Repeat;
  /** `08:00`, on the clock in `timeZone` in every season. */
  time: string;
  timeZone: string;
  place: MeetingPlace;
  /** The next few starts, which the server works out. */
  next: number[];
};
