import { SAMPLE_RATE } from './wav';

const LOOP_SEC = 8;
const LENGTH = LOOP_SEC * SAMPLE_RATE;
const BUBBLES_PER_SEC = 45;

/** A fixed sequence from 0 to 1, so that every run of the script writes the same file. */
function seededRandom(): () => number {
  let state = 1;
  return () => {
    state = (state * 48_271) % 0x7fffffff;
    return state / 0x7fffffff;
  };
}

function flow(random: () => number): Float64Array {
  const noise = Float64Array.from({ length: LENGTH }, () => random() * 2 - 1);
  let treble = 0;
  let bass = 0;
  const bandPass = (sample: number, index: number): number => {
    treble += 0.25 * (sample - treble);
    bass += 0.06 * (treble - bass);
    const swell = 1 + 0.2 * Math.sin((2 * Math.PI * 3 * index) / LENGTH);
    return 0.5 * swell * (treble - bass);
  };
  // A first lap leaves the filter as the end of the loop does, so the start follows on from it.
  noise.forEach(bandPass);
  return noise.map(bandPass);
}

/** A bubble rings briefly and rises in pitch. One that passes the end wraps round to the start. */
function addBubble(samples: Float64Array, random: () => number): void {
  const start = Math.floor(random() * LENGTH);
  const hertz = 450 + 1100 * random() ** 2;
  const level = 0.08 + 0.3 * random() ** 3;
  const ringSec = 12 / hertz;
  for (let index = 0; index < 6 * ringSec * SAMPLE_RATE; index += 1) {
    const age = index / SAMPLE_RATE / ringSec;
    const envelope = Math.min(1, age * 8) * Math.exp(-age);
    const phase = 2 * Math.PI * hertz * ringSec * age * (1 + 0.06 * age);
    const at = (start + index) % LENGTH;
    samples[at] = (samples[at] ?? 0) + level * envelope * Math.sin(phase);
  }
}

/** A small stream that repeats without a seam. */
export function waterLoop(): Float64Array {
  const random = seededRandom();
  const samples = flow(random);
  for (let count = 0; count < LOOP_SEC * BUBBLES_PER_SEC; count += 1) addBubble(samples, random);
  return samples;
}
