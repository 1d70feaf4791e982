import { addDays, todayAt, weekdayOf } from '@/core/calendar';
import type { Session } from '@/core/sessions/session';

import { nextSession } from './next-session';
import type { Plan } from './plan';
import { replay } from './progress';

/** iOS keeps 64 pending notifications, and the timer's cues may need 48. */
export const MAX_PENDING_REMINDERS = 16;

/** `weekdays` run from 1 for Monday, and `time` is a wall time such as `07:30`. */
export type Reminder = { weekdays: number[]; time: string };

export type RemindedPlan = { plan: Plan; sessions: readonly Session[]; reminder: Reminder };
export type DueReminder = { plan: Plan; at: number };

/** Spread out, so that there are rest days between. */
const SPREAD_WEEKDAYS = [[3], [2, 5], [1, 3, 5], [1, 3, 5, 7], [1, 2, 4, 5, 7]];

export function defaultReminder({ daysPerWeek }: Plan): Reminder {
  return { weekdays: SPREAD_WEEKDAYS[daysPerWeek - 1] ?? [], time: '07:00' };
}

function remindersFor({ plan, sessions, reminder }: RemindedPlan, now: number): DueReminder[] {
  const due: DueReminder[] = [];
  if (!reminder.weekdays.some((weekday) => weekday >= 1 && weekday <= 7)) return due;
  // With no further sessions every plan lapses, which ends the loop.
  for (let date = todayAt(now); due.length < MAX_PENDING_REMINDERS; date = addDays(date, 1)) {
    if (!reminder.weekdays.includes(weekdayOf(date))) continue;
    const progress = replay(plan, sessions, date);
    if (progress.status !== 'active') break;
    const next = nextSession(progress);
    // Read in the phone's zone on that date, so daylight saving leaves the wall time alone.
    const at = new Date(`${date}T${reminder.time}`).getTime();
    if (at > now && next !== 'doneToday' && next !== 'weekDone') due.push({ plan, at });
  }
  return due;
}

/** The soonest reminders of all plans, leaving out days and weeks that are already done. */
export function upcomingReminders(plans: readonly RemindedPlan[], now: number): DueReminder[] {
  return plans
    .flatMap((plan) => remindersFor(plan, now))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING_REMINDERS);
}
