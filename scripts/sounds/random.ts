export type RandomBetween = (low: number, high: number) => number;

/** A linear congruential generator, seeded so that every run writes the same files. */
export function seededRandom(seed: number): RandomBetween {
  let state = seed;
  return (low, high) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + ((high - low) * state) / 2 ** 32;
  };
}
