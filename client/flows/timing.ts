import type { Clock } from '@/services/device';

/** What the work resolves to, or undefined if it takes too long. The work itself goes on. */
export function within<Value>(clock: Clock, ms: number, work: Promise<Value>) {
  return new Promise<Value | undefined>((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(undefined));
    work.then(resolve, reject).finally(cancel);
  });
}

const FIRST_WAIT = 1000;
const LONGEST_WAIT = 5 * 60_000;

/** Doubles with each failure, with jitter so that phones do not all retry together. */
export const backOff = (failures: number, random: () => number): number =>
  Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures) * (0.75 + random() / 2);
