import { AppState, Platform } from 'react-native';

import { t } from '@/lib/i18n/i18n';
import { requestCueAccess, unlockAudio } from '@/lib/notifications/cue-access';

import { useSoundCheck } from './sound-check-store';

export const SOUND_CHECK_DELAY_SEC = 10;

let stopWaiting: (() => void) | undefined;

/** Waits for the cue by a timer while the app is in front, and by the clock when it comes back. */
function awaitCue(dueAt: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const moveTo = (step: 'asking' | 'notLocked'): void => {
    stopWaiting?.();
    useSoundCheck.setState({ step });
  };
  const look = (): void => {
    clearTimeout(timer);
    if (AppState.currentState !== 'active') return;
    if (Date.now() >= dueAt) moveTo('asking');
    else timer = setTimeout(() => moveTo('notLocked'), dueAt - Date.now());
  };
  const appState = AppState.addEventListener('change', look);
  look();
  return () => {
    appState.remove();
    clearTimeout(timer);
  };
}

/** Plans a real cue, which takes the same way to the speaker as a run's. Call it from a tap. */
export async function startSoundCheck(): Promise<void> {
  unlockAudio();
  await requestCueAccess();
  const plannedAt = Date.now();
  const dueAt = plannedAt + SOUND_CHECK_DELAY_SEC * 1000;
  stopWaiting?.();
  useSoundCheck.setState({ step: 'waiting', cue: { plannedAt, dueAt } });
  stopWaiting = awaitCue(dueAt);
}

export function answerSoundCheck(heard: boolean): void {
  useSoundCheck.setState({ step: heard ? 'heard' : 'missed', cue: null });
}

export function closeSoundCheck(): void {
  stopWaiting?.();
  useSoundCheck.setState({ step: 'idle', cue: null });
}

/** What to change after a missed cue: the things that the app cannot read for itself. */
export function soundCheckAdvice(): string[] {
  const system = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return Object.values(t(`cues.advice.${system}`, { returnObjects: true }));
}
