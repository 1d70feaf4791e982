import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const SOUNDS = path.join(ROOT, 'assets/sounds');
const NAMES = fs.readdirSync(SOUNDS);

const rms = (values) => Math.sqrt(values.reduce((sum, v) => sum + v * v, 0) / values.length);

function readWav(name) {
  const file = fs.readFileSync(path.join(SOUNDS, name));
  const count = file.readUInt32LE(40) / 2;
  const samples = Array.from({ length: count }, (_, i) => file.readInt16LE(44 + i * 2) / 0x8000);
  return {
    chunks: [0, 8, 12, 36].map((at) => file.toString('ascii', at, at + 4)),
    pcm: file.readUInt16LE(20) === 1,
    channels: file.readUInt16LE(22),
    rate: file.readUInt32LE(24),
    bits: file.readUInt16LE(34),
    seconds: count / file.readUInt32LE(24),
    samples,
  };
}

test.each(NAMES)('%s is a sound that both systems accept for a notification', (name) => {
  const wav = readWav(name);
  expect(name).toMatch(/^[a-z_]+\.wav$/);
  expect(wav.chunks).toEqual(['RIFF', 'WAVE', 'fmt ', 'data']);
  expect(wav).toMatchObject({ pcm: true, channels: 1, rate: 22_050, bits: 16 });
  expect(wav.seconds).toBeLessThan(30);
});

test("time's up is the longest and loudest cue, and every other ends before the next can start", () => {
  const timesUp = readWav('cue_times_up.wav');
  const others = NAMES.filter((name) => /^cue_(?!times_up)/.test(name)).map(readWav);
  expect(others).toHaveLength(5);
  expect(timesUp.seconds).toBeGreaterThan(3);
  for (const cue of others) {
    expect(cue.seconds).toBeLessThan(3);
    expect(rms(cue.samples)).toBeLessThan(rms(timesUp.samples));
  }
});

test('the water loop is soft, never silent, and has no click where it repeats', () => {
  const { samples, rate, seconds } = readWav('water_loop.wav');
  for (let tenth = 0; tenth < seconds * 10; tenth += 1) {
    const level = rms(samples.slice((tenth * rate) / 10, ((tenth + 1) * rate) / 10));
    expect(level).toBeGreaterThan(0.02);
    expect(level).toBeLessThan(0.12);
  }
  const steps = samples.map((sample, index) => sample - samples.at(index - 1));
  expect(Math.abs(steps[0])).toBeLessThan(3 * rms(steps));
});

test('the committed sounds are what the script makes', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rime-sounds-'));
  const script = ['--import', 'tsx', 'scripts/make-sounds.ts', folder];
  execFileSync(process.execPath, script, { cwd: ROOT });
  expect(fs.readdirSync(folder)).toEqual(NAMES);
  for (const name of NAMES) {
    const made = fs.readFileSync(path.join(folder, name));
    expect([name, made.equals(fs.readFileSync(path.join(SOUNDS, name)))]).toEqual([name, true]);
  }
  fs.rmSync(folder, { recursive: true });
});
