import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { CUE_KINDS, type CueKind } from '@/core/timer/cues';
import { t } from '@/lib/i18n/i18n';

import { soundFileOf } from './cue-sounds';
import type { NotificationKind } from './notification-service';

/** Android fixes a channel's sound and vibration when it is created. Raise this to change them. */
const CHANNEL_VERSION = 1;

/** Milliseconds off, on, off, on. */
const VIBRATIONS: Record<CueKind, number[]> = {
  start: [0, 600],
  halfway: [0, 200, 150, 200],
  to_cold: [0, 150, 100, 150, 100, 700],
  to_heat: [0, 700, 100, 150, 100, 150],
  times_up: [0, 800, 200, 800, 200, 800, 200, 800],
  still_running: [0, 150, 400, 150, 400, 150],
};

function channelIdOf(kind: NotificationKind): string {
  return `${kind}_v${CHANNEL_VERSION}`;
}

/** Creates the kind's channel, or renames it after a change of language, and returns its id. */
export async function ensureChannel(kind: NotificationKind): Promise<string> {
  const id = channelIdOf(kind);
  await setNotificationChannelAsync(
    id,
    kind === 'plan_reminder'
      ? { name: t('cues.planChannel'), importance: AndroidImportance.DEFAULT }
      : {
          name: t(`cues.kinds.${kind}.title`),
          importance: AndroidImportance.HIGH,
          sound: soundFileOf(kind),
          audioAttributes: {
            usage: AndroidAudioUsage.ALARM,
            contentType: AndroidAudioContentType.SONIFICATION,
          },
          enableVibrate: true,
          vibrationPattern: VIBRATIONS[kind],
          lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        },
  );
  return id;
}

/** Gives the channels that exist their names in the current language. */
export async function renameChannels(): Promise<void> {
  const ids = (await getNotificationChannelsAsync()).map(({ id }) => id);
  const kinds: NotificationKind[] = [...CUE_KINDS, 'plan_reminder'];
  await Promise.all(kinds.filter((kind) => ids.includes(channelIdOf(kind))).map(ensureChannel));
}

/** Whether the user has blocked a cue's channel, made it silent or taken its sound away. */
export async function hasMutedCueChannel(): Promise<boolean> {
  const cueIds = CUE_KINDS.map(channelIdOf);
  return (await getNotificationChannelsAsync()).some(
    ({ id, importance, sound }) =>
      cueIds.includes(id) && (importance < AndroidImportance.DEFAULT || sound === null),
  );
}
