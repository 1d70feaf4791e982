import type { PlannedCue } from './planned-cues';

const claims = new Map<string, Promise<boolean>>();

/**
 * The app's timer and the notification handler both ask who sounds a cue. The first to ask decides,
 * and both get the same answer: true if the app played it, false if it is left to the system.
 */
export function claim(cue: PlannedCue, play: () => Promise<boolean>): Promise<boolean> {
  const played = claims.get(cue.key) ?? play();
  claims.set(cue.key, played);
  return played;
}

export function isClaimed(cue: PlannedCue): boolean {
  return claims.has(cue.key);
}
