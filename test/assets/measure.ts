import type { Wav } from './readWav';

// Jest's sandbox makes each look-up of a global slow, and these run for every sample.
const { abs, max } = Math;

export function peakDecibels(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => max(peak, abs(sample)), 0));
}

type Taps = readonly [number, number, number];

function filter(samples: Float32Array, [b0, b1, b2]: Taps, [a0, a1, a2]: Taps): Float32Array {
  const past = { x1: 0, x2: 0, y1: 0, y2: 0 };
  return samples.map((x) => {
    const y = (b0 * x + b1 * past.x1 + b2 * past.x2 - a1 * past.y1 - a2 * past.y2) / a0;
    past.x2 = past.x1;
    past.x1 = x;
    past.y2 = past.y1;
    past.y1 = y;
    return y;
  });
}

/** Moves taps designed for 48 kHz to another rate, by undoing and redoing the bilinear transform. */
function atRate(sampleRate: number, [t0, t1, t2]: Taps): Taps {
  const ratio = sampleRate / 48_000;
  const [s0, s1, s2] = [t0 + t1 + t2, 2 * (t0 - t2) * ratio, (t0 - t1 + t2) * ratio ** 2];
  return [s0 + s1 + s2, 2 * (s0 - s2), s0 - s1 + s2];
}

/** Gated, K-weighted loudness in LUFS (ITU-R BS.1770). */
export function loudness({ samples, sampleRate }: Pick<Wav, 'samples' | 'sampleRate'>): number {
  const shelved = filter(
    samples,
    atRate(sampleRate, [1.53512485958697, -2.69169618940638, 1.19839281085285]),
    atRate(sampleRate, [1, -1.69065929318241, 0.73248077421585]),
  );
  const weighted = filter(
    shelved,
    atRate(sampleRate, [1, -2, 1]),
    atRate(sampleRate, [1, -1.99004745483398, 0.99007225036621]),
  );
  const hop = Math.round(sampleRate / 10);
  const blocks = Array.from({ length: Math.floor(samples.length / hop) - 3 }, (_, index) => {
    const block = weighted.subarray(index * hop, (index + 4) * hop);
    return block.reduce((sum, sample) => sum + sample * sample, 0) / block.length;
  });
  const lufs = (powers: number[]) =>
    -0.691 + 10 * Math.log10(powers.reduce((sum, power) => sum + power, 0) / powers.length);
  const above = (gate: number) => blocks.filter((power) => lufs([power]) > gate);
  return lufs(above(lufs(above(-70)) - 10));
}

/** How sharply the wave bends where its end meets its start, and at most in the 5 ms around. */
export function seamBend({ samples, sampleRate }: Pick<Wav, 'samples' | 'sampleRate'>) {
  const at = (index: number) => samples.at(index) ?? 0;
  const bend = (index: number) => abs(at(index - 1) - 2 * at(index) + at(index + 1));
  const [atSeam = 0, ...around] = Array.from({ length: sampleRate / 200 }, (_, distance) =>
    max(bend(distance), bend(-1 - distance)),
  );
  return { atSeam, nearby: max(...around) };
}
