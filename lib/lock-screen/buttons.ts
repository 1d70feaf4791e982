import type { NotificationContent, NotificationResponse } from 'expo-notifications';

import { reconcileCues } from '@/lib/cues/reconcile';
import { loadSavedState } from '@/lib/load-saved-state';
import { finishRun, pauseRun, resumeRun } from '@/lib/timer/run-actions';
import { savedRun } from '@/lib/timer/run-store';

import { redraw, versionOf } from './follow-run';
import { ONGOING_ID, ongoingNotification, type Button } from './ongoing-notification';

const ACTIONS: Record<Button, () => Promise<unknown>> = {
  pause: pauseRun,
  resume: resumeRun,
  finish: finishRun,
};

function isButton(identifier: string): identifier is Button {
  return identifier in ACTIONS;
}

/** A listener is given `data`, but a background task gets it unparsed, as `dataString`. */
function versionShown(content: NotificationContent & { dataString?: string }): unknown {
  return (content.data ?? JSON.parse(content.dataString ?? '{}')).version;
}

/**
 * Carries out a press on the ongoing notification, and resolves once the cues and the notification
 * match the run, since a background task may be stopped straight after.
 *
 * One press reaches both the task and the listener, the latter perhaps much later. So a press
 * counts only while the run is as the notification showed it.
 */
export async function pressButton(response: NotificationResponse): Promise<void> {
  const { actionIdentifier, notification } = response;
  if (notification.request.identifier !== ONGOING_ID || !isButton(actionIdentifier)) return;
  await loadSavedState();
  if (versionShown(notification.request.content) === versionOf(savedRun.get())) {
    await ACTIONS[actionIdentifier]();
  }
  await Promise.all([reconcileCues(), redraw(ongoingNotification)]);
}
