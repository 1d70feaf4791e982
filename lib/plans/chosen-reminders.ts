import type { Reminder } from '@/core/plans/reminders';
import { deviceValue } from '@/lib/storage/device-value';

/** By plan id. They stay on this phone, so that a second one does not ring too. */
export const chosenReminders = deviceValue<Partial<Record<string, Reminder>>>('planReminders', {});

/** `null` switches a plan's reminders off. */
export function chooseReminder(planId: string, reminder: Reminder | null): Promise<void> {
  return chosenReminders.set({ ...chosenReminders.get(), [planId]: reminder ?? undefined });
}
