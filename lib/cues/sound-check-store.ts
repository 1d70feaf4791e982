import { create } from 'zustand';

export type SoundCheck = {
  /**
   * `waiting` asks the user to lock the phone, and `asking` whether they heard the cue. `notLocked`
   * means that the app stayed in front and played the cue itself, which proves nothing.
   */
  step: 'idle' | 'waiting' | 'asking' | 'notLocked' | 'heard' | 'missed';
  cue: { plannedAt: number; dueAt: number } | null;
};

export const useSoundCheck = create<SoundCheck>(() => ({ step: 'idle', cue: null }));
