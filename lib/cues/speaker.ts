import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

import type { CueKind } from '@/core/timer/cues';
import { CUE_SOUNDS } from '@/lib/notifications/cue-sounds';

const HAPTICS: Record<CueKind, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  halfway: () => impactAsync(ImpactFeedbackStyle.Medium),
  to_cold: () => notificationAsync(NotificationFeedbackType.Warning),
  to_heat: () => notificationAsync(NotificationFeedbackType.Success),
  times_up: () => notificationAsync(NotificationFeedbackType.Error),
  still_running: () => impactAsync(ImpactFeedbackStyle.Soft),
};

let loop: AudioPlayer | undefined;
let dropClip: (() => void) | undefined;

/** Each call replaces the whole mode. Music ducks under a cue, but not under a whole run's loop. */
function applyMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: loop !== undefined,
    interruptionMode: loop ? 'mixWithOthers' : 'duckOthers',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}

function discard(player: AudioPlayer): void {
  player.pause();
  player.release();
}

/** Resolves to true once the cue is really playing, or to false if it cannot start in time. */
export function playCue(kind: CueKind, withinMs: number): Promise<boolean> {
  stopCue();
  return new Promise<boolean>((resolve, reject) => {
    const player = createAudioPlayer(CUE_SOUNDS[kind]);
    const deadline = setTimeout(stopCue, withinMs);
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error || status.didJustFinish) stopCue();
      else if (status.playing) {
        clearTimeout(deadline);
        resolve(true);
      }
    });
    const drop = (): void => {
      clearTimeout(deadline);
      updates.remove();
      resolve(false);
      discard(player);
    };
    dropClip = drop;
    applyMode()
      .then(() => dropClip === drop && player.play())
      .catch(reject);
  }).then(
    (playing) => {
      // A phone with no motor still plays the sound.
      if (playing) HAPTICS[kind]().catch(() => undefined);
      return playing;
    },
    () => {
      stopCue();
      return false;
    },
  );
}

/** Drops the clip rather than pausing it, since a paused one would carry on at unlock. */
export function stopCue(): void {
  dropClip?.();
  dropClip = undefined;
}

/** Starts the water loop, or starts it again after a call has interrupted it. */
export async function startLoop(): Promise<void> {
  loop ??= createAudioPlayer(require('@/assets/sounds/water_loop.wav'));
  loop.loop = true;
  await applyMode();
  // It may have been stopped in the meantime.
  loop?.play();
}

export function stopLoop(): void {
  if (loop) discard(loop);
  loop = undefined;
}
