import { nativeCall } from './clock';
import { cancel, schedule } from './delivery';
import { system } from './system';

// The part of expo-notifications that the app uses. Its enums are the library's own.
export * from 'expo-notifications/build/NotificationChannelManager.types';
export * from 'expo-notifications/build/Notifications.types';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** NotificationPermissionsModule.kt and ExpoNotificationsPermissionsRequester.swift. */
function permissions() {
  const { permission, notificationsEnabled, allowsSound, interruptionFilter } = system.settings;
  const granted = permission === 'granted';
  const canAskAgain = permission !== 'denied';
  if (system.os === 'android') {
    const status = granted && notificationsEnabled ? 'granted' : 'denied';
    return { status, granted, canAskAgain, android: { interruptionFilter } };
  }
  const status = permission === 'provisional' ? 'undetermined' : permission;
  return { status, granted, canAskAgain, ios: { allowsSound: granted && allowsSound } };
}

function exactAlarms() {
  const granted = system.os === 'ios' || system.settings.exactAlarms;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: true };
}

export const getPermissionsAsync = nativeCall('getPermissions', permissions);
export const requestPermissionsAsync = nativeCall('requestPermissions', () => {
  const { settings } = system;
  if (['undetermined', 'provisional'].includes(settings.permission)) {
    settings.permission = settings.allowsWhenAsked ? 'granted' : 'denied';
  }
  return permissions();
});

export const getExactAlarmPermissionsAsync = nativeCall('getExactAlarms', exactAlarms);
export const requestExactAlarmPermissionsAsync = nativeCall('requestExactAlarms', () => {
  system.settings.exactAlarms ||= system.settings.allowsWhenAsked;
  return exactAlarms();
});

export const scheduleNotificationAsync = nativeCall('schedule', (request) => {
  schedule(request);
  return request.identifier;
});
export const cancelScheduledNotificationAsync = nativeCall('cancel', cancel);
export const getAllScheduledNotificationsAsync = nativeCall('list', () =>
  [...system.pending.values()].map(({ request }) => request),
);
export const getPresentedNotificationsAsync = nativeCall('listPresented', () =>
  [...system.presented.values()].map((request) => ({ request })),
);
export const dismissNotificationAsync = nativeCall('dismiss', (id) => {
  system.presented.delete(id);
});

/** Only the name of a channel that exists can change. */
export const setNotificationChannelAsync = nativeCall('setChannel', (id, channel) => {
  const fixed = system.channels.get(id) ?? { sound: 'default', ...channel };
  system.channels.set(id, { ...fixed, id, name: channel.name });
});
export const getNotificationChannelsAsync = nativeCall('listChannels', () =>
  [...system.channels.values()].map(({ sound, ...channel }) => ({
    ...channel,
    sound: sound && sound !== 'default' ? 'custom' : sound,
  })),
);

export const setNotificationCategoryAsync = nativeCall('setCategory', (id, actions) => {
  system.categories.set(id, actions);
});
export const registerTaskAsync = nativeCall('registerTask', (name) => {
  system.tasks.add(name);
});

export function setNotificationHandler(handler) {
  system.process!.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  const { tapListeners } = system.process!;
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export const getLastNotificationResponse = () => system.process!.lastTap;

export function clearLastNotificationResponse() {
  system.process!.lastTap = null;
}
