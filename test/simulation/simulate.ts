import fc from 'fast-check';
import { play } from './play';
import type { Tally } from './run';
import { stories, type Story } from './story';

const LONGEST_SHRINK_MS = 30_000;

export interface Batch {
  seed: number;
  storyCount: number;
}

export interface Result {
  tally: Tally;
  /** What was violated, and the shortest story found that still violates something. */
  violation: string | null;
}

export async function simulate({ seed, storyCount }: Batch): Promise<Result> {
  const tally: Tally = {};
  let stopShrinkingAt = Infinity;
  async function playInTime(story: Story) {
    try {
      if (Date.now() < stopShrinkingAt) await play(story, tally);
    } catch (error) {
      stopShrinkingAt = Math.min(stopShrinkingAt, Date.now() + LONGEST_SHRINK_MS);
      throw error;
    }
  }
  const { counterexample, errorInstance } = await fc.check(fc.asyncProperty(stories, playInTime), {
    seed,
    numRuns: storyCount,
    unbiased: true,
  });
  if (!counterexample) return { tally, violation: null };
  const [{ steps, ...start }] = counterexample;
  const lines = [start, ...steps].map((line) => JSON.stringify(line));
  return { tally, violation: [String(errorInstance), 'Shrunk story:', ...lines].join('\n') };
}
