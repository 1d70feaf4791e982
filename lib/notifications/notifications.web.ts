import type { NotificationService } from './notification-service';
import { cancelSound, scheduleSound, scheduledSoundIds } from './web-audio.web';

/** A browser sounds cues on the Web Audio clock, and has no reminders. */
export const notifications: NotificationService = {
  async schedule(at, _title, { id, kind }) {
    if (kind !== 'plan_reminder') await scheduleSound(id, kind, at);
  },
  cancel: async (id) => cancelSound(id),
  requestPermission: async () => false,
  pendingIds: async () => scheduledSoundIds(),
  dismiss: async () => undefined,
};
