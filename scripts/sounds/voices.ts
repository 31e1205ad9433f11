import { SAMPLE_RATE, type Signal, TAU, toSamples } from './signal';

const HIGHEST_HZ = 0.42 * SAMPLE_RATE;
const TAPER_HZ = 2_500;
const DECAYS_TO_SILENCE = 7;

/** Rises smoothly from 0 to 1 as `progress` does, and is flat on both sides. */
export function ease(progress: number): number {
  if (progress >= 1) return 1;
  return progress <= 0 ? 0 : (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Fades a partial out well before half the sample rate, so that nothing aliases. */
const bandLimit = (hz: number) => ease((HIGHEST_HZ - hz) / TAPER_HZ);

/** One way an object vibrates. `decay` is the seconds it takes to fall to 1/e. */
export type Mode = readonly [ratio: number, level: number, decay: number];

interface Strike {
  /** Longer is a softer mallet. */
  attack?: number;
  /** When a hand or a damper stops the ringing. */
  mutedAfter?: number;
}

/** Modal synthesis: anything struck or plucked is a sum of decaying sine waves. */
export function struck(
  pitch: number,
  modes: readonly Mode[],
  { attack = 0.001, mutedAfter = Infinity }: Strike = {},
): Signal {
  const longestDecay = Math.max(...modes.map(([, , decay]) => decay));
  const seconds = Math.min(mutedAfter, DECAYS_TO_SILENCE * longestDecay);
  return new Float64Array(toSamples(seconds)).map((_, index) => {
    const time = index / SAMPLE_RATE;
    let sum = 0;
    for (const [ratio, level, decay] of modes) {
      const hz = pitch * ratio;
      sum += level * bandLimit(hz) * Math.exp(-time / decay) * Math.sin(TAU * hz * time);
    }
    return sum * ease(time / attack) * ease((seconds - time) / 0.015);
  });
}

interface Tone {
  seconds: number;
  /** The frequency, as `progress` runs from 0 to 1. */
  pitch: (progress: number) => number;
  /** The level of each harmonic, counted from 1, at a time in seconds. */
  timbre: (harmonic: number, time: number) => number;
  /** The length of both the attack and the release. */
  edge?: number;
}

/** Additive synthesis, for anything sung, blown or electronic. */
export function sustained({ seconds, pitch, timbre, edge = 0.004 }: Tone): Signal {
  let phase = 0;
  return new Float64Array(toSamples(seconds)).map((_, index) => {
    const time = index / SAMPLE_RATE;
    const hz = pitch(time / seconds);
    let sum = 0;
    for (let harmonic = 1; harmonic * hz < HIGHEST_HZ; harmonic++) {
      sum += timbre(harmonic, time) * bandLimit(harmonic * hz) * Math.sin(harmonic * phase);
    }
    phase += (TAU * hz) / SAMPLE_RATE;
    return edge === 0 ? sum : sum * ease(time / edge) * ease((seconds - time) / edge);
  });
}
