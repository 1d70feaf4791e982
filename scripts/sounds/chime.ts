import { SAMPLE_RATE } from './wav';

/** A pitch in hertz, or 0 for a rest, and how many seconds it lasts. */
export type Note = readonly [hertz: number, seconds: number];

/** Overtones reach 2 to 5 kHz, where a phone's speaker is strongest and the ear most sensitive. */
const HARMONIC_LEVELS = [1, 0.5, 0.2];
const ATTACK_SEC = 0.006;
const RELEASE_SEC = 0.04;

function strike([hertz, seconds]: Note, decay: number): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    // A note that starts or stops abruptly clicks.
    const edges = Math.min(1, time / ATTACK_SEC, (seconds - time) / RELEASE_SEC);
    const tone = HARMONIC_LEVELS.reduce((sum, level, overtone) => {
      const harmonic = overtone + 1;
      const fade = Math.exp((-decay * Math.sqrt(harmonic) * time) / seconds);
      return sum + level * fade * Math.sin(2 * Math.PI * hertz * harmonic * time);
    }, 0);
    return edges * tone;
  });
}

/** Plays the notes in turn. With a lower `decay` each note holds its level, and sounds louder. */
export function chime(notes: readonly Note[], decay: number): Float64Array {
  return Float64Array.from(notes.flatMap((note) => strike(note, decay)));
}
