export const SAMPLE_RATE = 22_050;

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** A mono 16-bit PCM file, which both systems accept as a notification sound. */
export function encodeWav(samples: Float64Array, peak: number): Buffer {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const dataBytes = samples.length * SAMPLE_BYTES;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * SAMPLE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_BYTES, 32);
  file.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);

  samples.forEach((sample, index) => {
    const level = Math.round((sample / loudest) * peak * 0x7fff);
    file.writeInt16LE(level, HEADER_BYTES + index * SAMPLE_BYTES);
  });
  return file;
}
