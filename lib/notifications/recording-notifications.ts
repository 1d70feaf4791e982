import type { NotificationDetails, NotificationService } from './notification-service';

export type RecordedNotification = NotificationDetails & { at: number; title: string };

export type RecordingNotifications = NotificationService & {
  pending: Map<string, RecordedNotification>;
  calls: { method: 'schedule' | 'cancel' | 'requestPermission'; id?: string }[];
};

/** The version for tests: it delivers nothing and keeps what it was asked. */
export function createRecordingNotifications(permitted = true): RecordingNotifications {
  const pending: RecordingNotifications['pending'] = new Map();
  const calls: RecordingNotifications['calls'] = [];
  return {
    pending,
    calls,
    async schedule(at, title, details) {
      calls.push({ method: 'schedule', id: details.id });
      pending.set(details.id, { ...details, at, title });
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
    },
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      return permitted;
    },
    pendingIds: async () => [...pending.keys()],
    dismiss: async () => undefined,
  };
}
