import {
  DEFAULT_ACTION_IDENTIFIER,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  setNotificationHandler,
  type NotificationBehavior,
  type NotificationResponse,
} from 'expo-notifications';

import { navigationRef } from '@/lib/navigation/navigation-ref';

import { ID_PREFIX } from './notification-service';

function behaviour(alerts: boolean, isListed = alerts): NotificationBehavior {
  return {
    shouldPlaySound: alerts,
    shouldShowBanner: alerts,
    shouldShowList: isListed,
    shouldSetBadge: false,
  };
}

function openTimer(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Timer', undefined, { pop: true, merge: true });
    return;
  }
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    openTimer();
  });
}

function followTap({ actionIdentifier, notification }: NotificationResponse): void {
  const id = notification.request.identifier;
  const isTimers = id.startsWith(ID_PREFIX.cue) || id.startsWith(ID_PREFIX.ongoing);
  if (!isTimers || actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) return;
  clearLastNotificationResponse();
  openTimer();
}

/** Decides how notifications that arrive in front behave, and follows taps on the timer's. */
export function watchNotifications(shouldCueSound: (id: string) => Promise<boolean>): () => void {
  setNotificationHandler({
    async handleNotification({ request: { identifier: id } }) {
      if (id.startsWith(ID_PREFIX.ongoing)) return behaviour(false, true);
      return behaviour(!id.startsWith(ID_PREFIX.cue) || (await shouldCueSound(id)));
    },
  });
  const taps = addNotificationResponseReceivedListener(followTap);
  const launchTap = getLastNotificationResponse();
  if (launchTap) followTap(launchTap);
  return () => {
    taps.remove();
    setNotificationHandler(null);
  };
}
