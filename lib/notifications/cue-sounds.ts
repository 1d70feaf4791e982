import type { CueKind } from '@/core/timer/cues';

/** For playing in the app. */
export const CUE_SOUNDS: Record<CueKind, number> = {
  start: require('@/assets/sounds/cue_start.wav'),
  halfway: require('@/assets/sounds/cue_halfway.wav'),
  to_cold: require('@/assets/sounds/cue_to_cold.wav'),
  to_heat: require('@/assets/sounds/cue_to_heat.wav'),
  times_up: require('@/assets/sounds/cue_times_up.wav'),
  still_running: require('@/assets/sounds/cue_still_running.wav'),
};

/** The same file, as the system knows it from the native build. */
export function soundFileOf(kind: CueKind): string {
  return `cue_${kind}.wav`;
}
