import { readFileSync } from 'node:fs';

function chunk(file: Buffer, name: string): Buffer {
  for (let at = 12; at + 8 <= file.length;) {
    const length = file.readUInt32LE(at + 4);
    if (file.toString('ascii', at, at + 4) === name) return file.subarray(at + 8, at + 8 + length);
    at += 8 + length + (length % 2);
  }
  throw new Error(`The file has no "${name}" chunk`);
}

/** Shares no code with the script that writes the sounds, so a mistake there shows here. */
export function readWav(filePath: string) {
  const file = readFileSync(filePath);
  const format = chunk(file, 'fmt ');
  const pcm = new Int16Array(new Uint8Array(chunk(file, 'data')).buffer);
  return {
    header: {
      container: `${file.toString('ascii', 0, 4)} ${file.toString('ascii', 8, 12)}`,
      missingBytes: file.readUInt32LE(4) + 8 - file.length,
      isPcm: format.readUInt16LE(0) === 1,
      channels: format.readUInt16LE(2),
      bytesPerSecond: format.readUInt32LE(8),
      bitsPerSample: format.readUInt16LE(14),
    },
    sampleRate: format.readUInt32LE(4),
    samples: new Float32Array(pcm).map((sample) => sample / 32_768),
  };
}

export type Wav = ReturnType<typeof readWav>;
