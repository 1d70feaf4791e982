import {
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  type NotificationContentInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ensureChannel } from './android-channels';
import { soundFileOf } from './cue-sounds';
import type { NotificationKind, NotificationService } from './notification-service';

/** Android drops a time that passes before the call arrives, and iOS refuses it. */
const SOONEST_MS = 250;

function alertOf(kind: NotificationKind): NotificationContentInput {
  if (kind === 'plan_reminder') return { sound: true };
  return { sound: soundFileOf(kind), interruptionLevel: 'timeSensitive', priority: 'high' };
}

/** An interval, since iOS would floor a date to the second. */
function iosTrigger(at: number): NotificationTriggerInput {
  const seconds = Math.max(SOONEST_MS, at - Date.now()) / 1000;
  return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds };
}

/** A date, since only that can be an alarm clock, which Doze and battery savers leave alone. */
async function androidTrigger(
  at: number,
  kind: NotificationKind,
): Promise<NotificationTriggerInput> {
  const channelId = await ensureChannel(kind);
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Math.max(at, Date.now() + SOONEST_MS),
    channelId,
    ...(kind !== 'plan_reminder' && { delivery: 'alarmClock' }),
  };
}

export const notifications: NotificationService = {
  async schedule(at, title, { id, kind, body }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, ...alertOf(kind) },
      trigger: Platform.OS === 'android' ? await androidTrigger(at, kind) : iosTrigger(at),
    });
  },

  cancel: (id) => cancelScheduledNotificationAsync(id),

  async requestPermission() {
    const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    // On Android, `granted` stays true when notifications are switched off.
    return answer.status === 'granted';
  },

  async pendingIds() {
    return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  async dismiss(isOver) {
    const ids = (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    await Promise.all(ids.filter(isOver).map((id) => dismissNotificationAsync(id)));
  },
};
