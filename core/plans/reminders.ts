import { addDays, todayAt, weekdayOf } from '@/core/calendar';
import type { Session } from '@/core/sessions/session';

import type { Plan } from './plan';
import { replay } from './progress';
import { datesOfWeek } from './week';

/** iOS keeps 64 pending notifications, and the timer's cues may need 48. */
const MAX_PENDING_REMINDERS = 16;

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
  // With no further sessions every plan lapses, which ends the loop.
  for (let date = todayAt(now); due.length < MAX_PENDING_REMINDERS;) {
    const { status, week } = replay(plan, sessions, date);
    if (status !== 'active') break;
    for (const day of week.done ? [] : datesOfWeek(week.monday)) {
      // Read in the phone's zone on that day, so daylight saving leaves the wall time alone.
      const at = new Date(`${day}T${reminder.time}`).getTime();
      const isOpen = at > now && !week.countedDays.includes(day);
      if (isOpen && reminder.weekdays.includes(weekdayOf(day))) due.push({ plan, at });
    }
    date = addDays(week.monday, 7);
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
