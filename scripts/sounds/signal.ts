/** Covers what a phone's speaker plays well, at half the size of CD audio. */
export const SAMPLE_RATE = 22_050;

/** Holds a whole number of every pattern, and is under the 30 seconds that iOS allows. */
export const LOOP_SECONDS = 24;

export const TAU = 2 * Math.PI;

export type Signal = Float64Array;

export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

export const fromDecibels = (decibels: number) => 10 ** (decibels / 20);

/** Reads a signal as a loop, so an index may lie before its start or after its end. */
export function sampleAt(loop: Signal, index: number): number {
  return loop[(index + loop.length) % loop.length] ?? 0;
}

/** A circular timeline: what rings past the end carries on at the start, so there is no seam. */
export class Loop {
  readonly samples: Signal;

  constructor(seconds = LOOP_SECONDS) {
    this.samples = new Float64Array(toSamples(seconds));
  }

  add(atSeconds: number, note: Signal, gain = 1): void {
    const start = toSamples(atSeconds);
    note.forEach((sample, offset) => {
      const index = (start + offset) % this.samples.length;
      this.samples[index] = sampleAt(this.samples, index) + gain * sample;
    });
  }
}
