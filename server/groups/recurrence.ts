import { TZDate } from '@date-fns/tz';
import { RRule } from 'rrule';

import { HOUR_MS, type WallTime } from '@/core/calendar';
import { REPEATS, type Repeat } from '@/core/groups/dip';
import { found } from '@/server/http/errors';

const NEXT_STARTS = 3;
const DAY_MS = 24 * HOUR_MS;
/** Holds the next starts of the rarest rule. */
const LOOK_AHEAD_MS = 60 * DAY_MS;

const RULES: Record<Repeat, { freq: number; interval: number }> = {
  daily: { freq: RRule.DAILY, interval: 1 },
  weekly: { freq: RRule.WEEKLY, interval: 1 },
  fortnightly: { freq: RRule.WEEKLY, interval: 2 },
};

/** The rule gives calendar days, held as midnights in UTC, so the server's own zone plays no part. */
export type Recurrence = { rrule: string; time: string; timeZone: string };

export function recurrenceOf(firstAt: WallTime, repeat: Repeat, timeZone: string): Recurrence {
  const rule = new RRule({ ...RULES[repeat], dtstart: new Date(firstAt.slice(0, 10)) });
  return { rrule: rule.toString(), time: firstAt.slice(11), timeZone };
}

export function repeatOf({ rrule }: Recurrence): Repeat {
  const { freq, interval } = RRule.parseString(rrule);
  return found(
    REPEATS.find((each) => RULES[each].freq === freq && RULES[each].interval === interval),
  );
}

function startOn(day: Date, { time, timeZone }: Recurrence): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const date = [day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()] as const;
  return new TZDate(...date, hour, minute, timeZone).getTime();
}

/** `NaN` if the zone is unknown. */
export function firstStart(recurrence: Recurrence): number {
  return startOn(RRule.fromString(recurrence.rrule).options.dtstart, recurrence);
}

export function nextStarts(recurrence: Recurrence, now: number): number[] {
  const rule = RRule.fromString(recurrence.rrule);
  // West of UTC, a start that is still to come can belong to a day that began two days ago.
  const from = Math.max(now - 2 * DAY_MS, rule.options.dtstart.getTime());
  return rule
    .between(new Date(from), new Date(from + LOOK_AHEAD_MS), true)
    .map((day) => startOn(day, recurrence))
    .filter((start) => start > now)
    .slice(0, NEXT_STARTS);
}
