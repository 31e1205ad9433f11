import { SAMPLE_RATE, type Signal } from './signal';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Mono 16-bit PCM, which both platforms accept as a notification's sound. */
export function encodeWav(samples: Signal): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // The format chunk's length
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // One channel
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 32_767), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return file;
}
