import * as Notifications from 'expo-notifications';

import { kindTone } from '@/constants/theme';
import { kindOf } from '@/core/sessions/session';
import type { Run } from '@/core/timer/run';
import { t } from '@/lib/i18n/i18n';
import { ID_PREFIX } from '@/lib/notifications/notification-service';

import { BUTTON_TASK } from './background-task';
import { versionOf, type LockScreen } from './follow-run';
import { summaryOf } from './summary';

export type Button = 'pause' | 'resume' | 'finish';

/** Posting under the same id replaces the notification in place. */
export const ONGOING_ID = ID_PREFIX.ongoing;
const CHANNEL_ID = 'ongoing_v1';

/** Also renames it, after a change of language. */
export function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('lockScreen.channel'),
    description: t('lockScreen.channelDescription'),
    // Any lower counts as "silent", which a lock screen may be set to hide.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

async function createButtons(run: Run): Promise<string> {
  const category = `ongoing_${run.status}`;
  const buttons: Button[] = [run.status === 'running' ? 'pause' : 'resume', 'finish'];
  await Notifications.setNotificationCategoryAsync(
    category,
    buttons.map((button) => ({
      identifier: button,
      buttonTitle: t(`lockScreen.${button}`),
      // Opening the app would ask wet hands to unlock the phone.
      options: { opensAppToForeground: false },
    })),
  );
  return category;
}

async function show(run: Run): Promise<void> {
  const [categoryIdentifier] = await Promise.all([
    createButtons(run),
    createChannel(),
    Notifications.registerTaskAsync(BUTTON_TASK),
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: ONGOING_ID,
    content: {
      ...summaryOf(run),
      data: { version: versionOf(run) },
      categoryIdentifier,
      color: kindTone[kindOf(run.activity)].solid,
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const ongoingNotification: LockScreen = {
  show,
  clear: () => Notifications.dismissNotificationAsync(ONGOING_ID),
};
