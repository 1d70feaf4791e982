import { upcomingReminders, type RemindedPlan } from '@/core/plans/reminders';
import { createSerialQueue } from '@/core/serial';
import { t } from '@/lib/i18n/i18n';
import { ID_PREFIX } from '@/lib/notifications/notification-service';
import { notifications } from '@/lib/notifications/notifications';

import { chosenReminders } from './chosen-reminders';
import { readCurrentPlans, readPlanSessions } from './plan-reads';
import { planName } from './plan-words';

const inTurn = createSerialQueue();

/** The text of what was scheduled since launch. After a force stop, Android lists dead alarms. */
const armed = new Map<string, string>();

async function readRemindedPlans(): Promise<RemindedPlan[]> {
  const reminded: RemindedPlan[] = [];
  for (const plan of await readCurrentPlans()) {
    const reminder = chosenReminders.get()[plan.id];
    if (reminder) reminded.push({ plan, reminder, sessions: await readPlanSessions(plan) });
  }
  return reminded;
}

async function matchSchedule(): Promise<void> {
  const wanted = upcomingReminders(await readRemindedPlans(), Date.now()).map(({ plan, at }) => ({
    id: `${ID_PREFIX.plan}${plan.id}:${at}`,
    title: planName(plan),
    at,
  }));
  const pending = (await notifications.pendingIds()).filter((id) => id.startsWith(ID_PREFIX.plan));
  // Cancelling comes first, so that reminders never take a cue's place, even for a moment.
  for (const id of pending) {
    if (!wanted.some((reminder) => reminder.id === id)) await notifications.cancel(id);
  }
  const body = t('plans.reminders.notification');
  for (const { id, title, at } of wanted) {
    if (pending.includes(id) && armed.get(id) === title + body) continue;
    await notifications.schedule(at, title, { id, kind: 'plan_reminder', body });
    armed.set(id, title + body);
  }
}

/** Makes the system's schedule match the plans, the log and the chosen reminders. */
export function reconcileReminders(): Promise<void> {
  return inTurn(matchSchedule);
}
