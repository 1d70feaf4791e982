import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { onForeground } from '@/lib/app-state';
import { deviceValue } from '@/lib/storage/device-value';

import { hasMutedCueChannel } from './android-channels';
import type { CueProblem } from './notification-service';
import { notifications } from './notifications';

/** Android's "priority only" and "total silence". Its "alarms only" lets a cue through. */
const SILENCING_FILTERS = [2, 3];

const askedForExactAlarms = deviceValue('askedForExactAlarms', false);

const openAppSettings = (): Promise<void> => Linking.openSettings();

async function androidProblems(interruptionFilter = 0): Promise<CueProblem[]> {
  const problems: CueProblem[] = [];
  if (!(await getExactAlarmPermissionsAsync()).granted) {
    problems.push({ id: 'exactAlarms', fix: requestExactAlarmPermissionsAsync });
  }
  if (await hasMutedCueChannel()) problems.push({ id: 'channelMuted', fix: openAppSettings });
  if (SILENCING_FILTERS.includes(interruptionFilter)) {
    const fix = (): Promise<void> => Linking.sendIntent('android.settings.SOUND_SETTINGS');
    problems.push({ id: 'doNotDisturb', fix });
  }
  return problems;
}

/** What the system's settings would do to a cue, worst first. */
export async function findCueProblems(): Promise<CueProblem[]> {
  const { status, granted, canAskAgain, ios, android } = await getPermissionsAsync();
  if (status !== 'granted') {
    // Android says `granted` when the user has switched notifications off, and asks no more.
    const fix = canAskAgain && !granted ? notifications.requestPermission : openAppSettings;
    return [{ id: 'permission', fix }];
  }
  if (Platform.OS === 'android') return androidProblems(android?.interruptionFilter);
  return ios?.allowsSound ? [] : [{ id: 'soundOff', fix: openAppSettings }];
}

/** Asks for notifications, and once ever for exact alarms, which opens a system screen. */
export async function requestCueAccess(): Promise<void> {
  const permitted = await notifications.requestPermission();
  if (!permitted || Platform.OS !== 'android' || askedForExactAlarms.get()) return;
  await askedForExactAlarms.set(true);
  await requestExactAlarmPermissionsAsync();
}

/** Settings are changed outside the app, so they are new whenever it comes back. */
export const onCueAccessChange = onForeground;

/** Only a browser needs a tap before it makes a sound. */
export function unlockAudio(): void {}
