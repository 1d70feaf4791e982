import { onForeground } from '@/lib/app-state';

import type { CueProblem } from './notification-service';
import { isAudioLocked, onAudioStateChange, unlockAudio } from './web-audio.web';

export { unlockAudio };

export async function findCueProblems(): Promise<CueProblem[]> {
  const locked: CueProblem = { id: 'audioLocked', fix: async () => unlockAudio() };
  return [...(isAudioLocked() ? [locked] : []), { id: 'browser' }];
}

/** Web Audio needs no permission. */
export async function requestCueAccess(): Promise<void> {}

export function onCueAccessChange(listener: () => void): () => void {
  const stops = [onForeground(listener), onAudioStateChange(listener)];
  return () => stops.forEach((stop) => stop());
}
