// Writes assets/sounds. Usage: npx tsx scripts/make-sounds.ts [folder]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chime, type Note } from './sounds/chime';
import { waterLoop } from './sounds/water';
import { encodeWav } from './sounds/wav';

const [G5, A5, C6, D6, E6, G6, A6] = [784, 880, 1047, 1175, 1319, 1568, 1760];

const play = (seconds: number, ...pitches: number[]): Note[] =>
  pitches.map((hertz) => [hertz, seconds]);
const rest = (seconds: number): Note[] => play(seconds, 0);
const repeat = (times: number, ...bars: Note[][]): Note[] =>
  Array.from({ length: times }, () => bars.flat()).flat();

const cue = (...bars: Note[][]): Buffer => encodeWav(chime(bars.flat(), 1.8), 0.8);
const alarm = (...bars: Note[][]): Buffer => encodeWav(chime(bars.flat(), 0.4), 0.98);

// Running water masks timbre, so each cue has a rhythm and a contour of its own.
const SOUNDS: Record<string, Buffer> = {
  // Two pips and a long note an octave up, like a race start.
  cue_start: cue(repeat(2, play(0.14, A5), rest(0.16)), play(0.8, A6)),
  // Two even strokes on one pitch.
  cue_halfway: cue(play(0.55, E6, E6)),
  // A quick run downwards, twice.
  cue_to_cold: cue(repeat(2, play(0.13, A6, G6, E6, C6), play(0.55, G5), rest(0.15))),
  // Three slow steps upwards, twice.
  cue_to_heat: cue(repeat(2, play(0.32, G5, C6), play(0.55, G6), rest(0.15))),
  // Four bursts of a fast trill, then a held note.
  cue_times_up: alarm(repeat(4, repeat(3, play(0.12, A6, E6)), rest(0.28)), play(1, A6)),
  // A slow doorbell.
  cue_still_running: cue(play(0.7, D6), play(1.2, A5)),
  water_loop: encodeWav(waterLoop(), 0.3),
};

const folder = process.argv[2] ?? path.join(__dirname, '../assets/sounds');
mkdirSync(folder, { recursive: true });
for (const [name, file] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(folder, `${name}.wav`), file);
}
