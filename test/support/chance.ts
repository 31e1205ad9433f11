import type { Chance } from '@/services/device';

export const numberedId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** The same numbers and ids for the same seed. */
export function seededChance(seed: number): Chance {
  let state = seed;
  let ids = 0;
  return {
    random() {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      return state / 2 ** 32;
    },
    uuid: () => numberedId(seed * 1_000_000 + ++ids),
  };
}
