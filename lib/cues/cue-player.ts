import { AppState } from 'react-native';

import { attempt } from '@/lib/notices/notices';
import { notifications } from '@/lib/notifications/notifications';

import { announce } from './announce';
import { claim, isClaimed } from './claims';
import { onPlannedCuesChange, plannedCues, type PlannedCue } from './planned-cues';
import { sessionSound, usesSessionSound } from './session-sound';
import { playCue, startLoop, stopCue, stopLoop } from './speaker';

/** Any later, and the cue is left to its notification. */
const LATEST_START_MS = 2000;

let timer: ReturnType<typeof setTimeout> | undefined;

const isAway = (): boolean => AppState.currentState === 'background' && !usesSessionSound();

async function playIfAble(cue: PlannedCue): Promise<boolean> {
  const withinMs = Math.min(LATEST_START_MS, cue.dueAt + LATEST_START_MS - Date.now());
  const isActive = AppState.currentState === 'active';
  // While `inactive` the phone may be locking, which would cut the clip short.
  if (withinMs <= 0 || !(isActive || usesSessionSound())) return false;
  if (isActive) announce(cue.title);
  const played = await playCue(cue.kind, withinMs);
  // A backstop or an inexact alarm is still to come. If this fails, the handler mutes it.
  if (played) notifications.cancel(cue.id).catch(() => undefined);
  return played;
}

/** Waits for the next cue, and keeps the session sound playing until there is none. */
function awaitNextCue(): void {
  clearTimeout(timer);
  const next = plannedCues().find((cue) => !isClaimed(cue));
  if (!next || !usesSessionSound()) stopLoop();
  else if (AppState.currentState === 'active') void attempt(startLoop);
  if (next && !isAway()) timer = setTimeout(() => void sound(next), next.dueAt - Date.now());
}

async function sound(cue: PlannedCue): Promise<boolean> {
  const played = await claim(cue, () => playIfAble(cue));
  awaitNextCue();
  return played;
}

/** What fell due while the app was away or dead was the system's to sound, and is never replayed. */
function leavePastCuesToSystem(): void {
  for (const cue of plannedCues()) {
    if (cue.dueAt <= Date.now()) void claim(cue, async () => false);
  }
}

/** For a cue's notification that arrives in front. One from before a Pause or Finish is muted. */
export async function shouldNotificationSound(id: string): Promise<boolean> {
  const cue = plannedCues().find((planned) => planned.id === id);
  return cue !== undefined && !(await sound(cue));
}

export function startCuePlayer(): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const appState = AppState.addEventListener('change', (state) => {
    if (wasInBackground) leavePastCuesToSystem();
    wasInBackground = state === 'background';
    if (isAway()) stopCue();
    awaitNextCue();
  });
  const stopFollowingSetting = sessionSound.subscribe(awaitNextCue);
  const stopFollowingCues = onPlannedCuesChange(() => {
    if (plannedCues().length === 0) stopCue();
    awaitNextCue();
  });
  leavePastCuesToSystem();
  awaitNextCue();

  return () => {
    appState.remove();
    stopFollowingSetting();
    stopFollowingCues();
    clearTimeout(timer);
    stopCue();
    stopLoop();
  };
}
