import {
  AndroidAudioUsage,
  AndroidImportance,
} from 'expo-notifications/build/NotificationChannelManager.types';

import { addEvent, removeEvents } from './clock';
import { hear, system } from './system';

const IOS_PENDING_LIMIT = 64;
/** How late Android is with an alarm that is inexact, or exact but no alarm clock. */
export const DEFERRED_MS = 180_000;

const SHOW_ALL = { shouldPlaySound: true, shouldShowBanner: true, shouldShowList: true };

function iosSound({ content }) {
  const { allowsSound, silentSwitch, focus, permission } = system.settings;
  const isHeldBack = focus && content.interruptionLevel !== 'timeSensitive';
  if (!allowsSound || silentSwitch || isHeldBack || permission === 'provisional') return null;
  return content.sound === true ? 'default' : content.sound;
}

/** ExpoNotificationBuilder.kt: the channel decides the sound, and the content can only silence it. */
function androidSound({ content, trigger }) {
  const channel = system.channels.get(trigger?.channelId) ?? {
    importance: AndroidImportance.HIGH,
    sound: 'default',
  };
  const filter = system.settings.interruptionFilter;
  const isAlarm = channel.audioAttributes?.usage === AndroidAudioUsage.ALARM;
  const isFiltered = filter === 3 || (filter !== 1 && !isAlarm);
  const isSilent = content.sound === false || channel.importance < AndroidImportance.DEFAULT;
  return isFiltered || isSilent ? null : channel.sound;
}

function present(request, behaviour, at: number) {
  const { permission, notificationsEnabled } = system.settings;
  if (!['granted', 'provisional'].includes(permission) || !notificationsEnabled) return;
  if (!request.content.title && !request.content.body) return;
  if (behaviour.shouldShowBanner || behaviour.shouldShowList) {
    system.presented.set(request.identifier, request);
  }
  const sound = system.os === 'ios' ? iosSound(request) : androidSound(request);
  if (sound && behaviour.shouldPlaySound) hear(sound, 'system', at);
}

/** The handler is asked only in front, which on iOS includes `inactive`. With none, it all shows. */
export function deliver(request, at: number) {
  const handler = system.appState !== 'background' && system.process?.handler;
  if (!handler) return present(request, SHOW_ALL, at);
  void handler
    .handleNotification({ date: at, request })
    .then((behaviour) => present(request, behaviour, Date.now()));
}

export function cancel(id: string) {
  const alarm = system.pending.get(id)?.alarm;
  removeEvents((event) => event === alarm);
  system.pending.delete(id);
}

function setAlarm(request, at: number, byWallClock: boolean) {
  cancel(request.identifier);
  const run = (firedAt) => {
    system.pending.delete(request.identifier);
    deliver(request, firedAt);
  };
  const alarm = addEvent({ kind: 'system', at, run, byWallClock });
  system.pending.set(request.identifier, { request, alarm });
}

/** TriggerRecords.swift: a date is floored to the second, and an interval must be above zero. */
function scheduleOnIos(request) {
  const { type, seconds, date } = request.trigger;
  const at =
    type === 'date'
      ? Math.floor(Number(date) / 1000) * 1000
      : Date.now() + Math.round(seconds * 1000);
  if (!(at > Date.now())) throw new Error('time interval must be greater than 0');
  setAlarm(request, at, false);
  const soonestFirst = [...system.pending.values()].sort((a, b) => a.alarm.at - b.alarm.at);
  for (const dropped of soonestFirst.slice(IOS_PENDING_LIMIT)) cancel(dropped.request.identifier);
}

/** ExpoSchedulingDelegate.kt: a past date is dropped, and exactness is settled when it is set. */
function scheduleOnAndroid(request) {
  const { type, seconds, date, delivery } = request.trigger;
  const at = type === 'date' ? Number(date) : Date.now() + seconds * 1000;
  if (at < Date.now()) return cancel(request.identifier);
  const isOnTime = system.settings.exactAlarms && type === 'date' && delivery === 'alarmClock';
  setAlarm(request, isOnTime ? at : at + DEFERRED_MS, true);
}

export function schedule(request) {
  if (!request.trigger?.type) deliver(request, Date.now());
  else if (system.os === 'ios') scheduleOnIos(request);
  else scheduleOnAndroid(request);
}

/** Android forgets the alarms, while the library's own store still lists them. */
export function dropAlarms() {
  const alarms = [...system.pending.values()].map(({ alarm }) => alarm);
  removeEvents((event) => alarms.includes(event));
}

/** The library sets its stored alarms again when Android has booted. */
export function restoreAlarms() {
  for (const { request } of [...system.pending.values()]) schedule(request);
}
