import { fromDecibels, SAMPLE_RATE, type Signal, toSamples } from './signal';

type Coefficients = readonly [number, number, number];

function biquad(signal: Signal, [b0, b1, b2]: Coefficients, [a0, a1, a2]: Coefficients): Signal {
  let next = 0;
  let afterNext = 0;
  return signal.map((input) => {
    const output = (b0 * input + next) / a0;
    next = b1 * input - a1 * output + afterNext;
    afterNext = b2 * input - a2 * output;
    return output;
  });
}

/** The bilinear transform of `gain·s² + √gain·s/q + 1`, centred on a frequency. */
function secondOrder(hz: number, q: number, gain = 1): Coefficients {
  const k = Math.tan((Math.PI * hz) / SAMPLE_RATE);
  const damping = (Math.sqrt(gain) * k) / q;
  return [gain + damping + k * k, 2 * (k * k - gain), gain - damping + k * k];
}

function kWeighted(signal: Signal): Signal {
  const shelf = (gain: number) => secondOrder(1_682, Math.SQRT1_2, gain);
  const brightened = biquad(signal, shelf(fromDecibels(4)), shelf(1));
  return biquad(brightened, [1, -2, 1], secondOrder(38.1, 0.5));
}

const mean = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value) / values.length;

/** Integrated loudness in LUFS, after ITU-R BS.1770: K-weighted, with the pauses left out. */
export function loudnessOf(signal: Signal): number {
  const weighted = kWeighted(signal);
  const blockLength = toSamples(0.4);
  const powers: number[] = [];
  for (let start = 0; start + blockLength <= weighted.length; start += toSamples(0.1)) {
    const block = weighted.subarray(start, start + blockLength);
    powers.push(block.reduce((sum, sample) => sum + sample * sample, 0) / blockLength);
  }
  const gate = mean(powers) / 10;
  return -0.691 + 10 * Math.log10(mean(powers.filter((power) => power > gate)));
}
