import { addNotificationResponseReceivedListener } from 'expo-notifications';

import { attempt } from '@/lib/notices/notices';

import { pressButton } from './buttons';
import { followRun } from './follow-run';
import { ongoingNotification } from './ongoing-notification';

export function startLockScreen(): () => void {
  // The background task is not run while the app is in front.
  const presses = addNotificationResponseReceivedListener(
    (response) => void attempt(() => pressButton(response)),
  );
  const stopFollowing = followRun(ongoingNotification);
  return () => {
    presses.remove();
    stopFollowing();
  };
}
