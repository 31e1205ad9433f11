import { loudnessOf } from './loudness';
import { fromDecibels, sampleAt, type Signal, toSamples } from './signal';

const CEILING = fromDecibels(-1);
const LOOK_AHEAD = toSamples(0.003);
const RELEASE_PER_SAMPLE = 1 / toSamples(0.03);
const TOLERANCE_DB = 0.1;
const MAX_PASSES = 20;

const SINC_REACH = 8;
const sinc = (x: number) => Math.sin(Math.PI * x) / (Math.PI * x);
const INTERPOLATORS = [0.25, 0.5, 0.75].map((fraction) =>
  Array.from({ length: 2 * SINC_REACH }, (_, tap) => {
    const distance = tap - SINC_REACH + fraction;
    return sinc(distance) * sinc(distance / SINC_REACH);
  }),
);

/** Includes the peaks between samples, which would clip when a phone resamples the file. */
function truePeaks(loop: Signal): Signal {
  return loop.map((sample, index) => {
    let peak = Math.abs(sample);
    for (const weights of INTERPOLATORS) {
      const between = weights.reduce(
        (sum, weight, tap) => sum + weight * sampleAt(loop, index + tap - SINC_REACH),
        0,
      );
      peak = Math.max(peak, Math.abs(between));
    }
    return peak;
  });
}

/** A look-ahead limiter's gain. It turns down smoothly, where clipping would distort and alias. */
function limiterGains(peaks: Signal, drive: number): Signal {
  const held = new Float64Array(peaks.length).fill(1);
  peaks.forEach((peak, index) => {
    const allowed = CEILING / (drive * peak);
    if (allowed >= 1) return;
    for (let before = index - LOOK_AHEAD; before <= index; before++) {
      held[(before + held.length) % held.length] = Math.min(allowed, sampleAt(held, before));
    }
  });

  let gain = 1;
  const release = (allowed: number) =>
    (gain = Math.min(allowed, gain + (1 - gain) * RELEASE_PER_SAMPLE));
  // A first lap leaves the gain where the loop's end does, so it is continuous across the seam.
  held.forEach(release);
  const released = held.map(release);

  let sum = released.subarray(-LOOK_AHEAD).reduce((total, value) => total + value);
  return released.map((value, index) => {
    sum += value - sampleAt(released, index - LOOK_AHEAD);
    return sum / LOOK_AHEAD;
  });
}

interface Mastered {
  samples: Signal;
  lufs: number;
  /** How far the limiter turned the highest peak down. */
  limitedDb: number;
}

/** Brings a loop to a loudness while its peaks stay under the ceiling. */
export function master(loop: Signal, targetLufs: number): Mastered {
  const peaks = truePeaks(loop);
  let drive = fromDecibels(targetLufs - loudnessOf(loop));
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const gains = limiterGains(peaks, drive);
    const samples = loop.map((sample, index) => sample * drive * sampleAt(gains, index));
    const lufs = loudnessOf(samples);
    if (Math.abs(targetLufs - lufs) < TOLERANCE_DB) {
      const lowestGain = gains.reduce((lowest, gain) => Math.min(lowest, gain));
      return { samples, lufs, limitedDb: 20 * Math.log10(1 / lowestGain) };
    }
    drive *= fromDecibels(targetLufs - lufs);
  }
  throw new Error(`Cannot reach ${targetLufs} LUFS. Lengthen the notes or shorten the pauses.`);
}
