import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { buildSync } from 'esbuild';
import type { Tally } from './run';
import type { Result } from './simulate';

const STORIES_IN_A_BATCH = 100;
const USAGE = 'Usage: npm run soak -- [--mornings N] [--seed S] [--workers W], all whole numbers.';

function readOptions() {
  const option = (fallback: string) => ({ type: 'string', default: fallback }) as const;
  const { values } = parseArgs({
    options: { mornings: option('100000'), seed: option('1'), workers: option('2') },
  });
  const isValid = Object.values(values).every((value) => /^\d+$/.test(value));
  if (!isValid || Number(values.workers) === 0) throw new Error(USAGE);
  return {
    mornings: Number(values.mornings),
    seed: Number(values.seed),
    workers: Number(values.workers),
  };
}

/** In a bundle the app's lazy imports need no file reads, so a seed always gives the same run. */
function bundleWorker(): string {
  const outfile = path.join(__dirname, '../../.cache/soak/worker.js');
  const entryPoints = [path.join(__dirname, 'soakWorker.ts')];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node' });
  return outfile;
}

async function soak() {
  const { mornings, seed, workers } = readOptions();
  const startedAt = Date.now();
  const file = bundleWorker();
  const results: Result[] = [];
  const total: Tally = {};
  let started = 0;
  let counted = 0;
  let violation: string | null = null;
  const isDone = () => violation !== null || (total.mornings ?? 0) >= mornings;

  // Batches count in their own order, so the totals do not depend on which worker was quicker.
  function countFinished() {
    for (let result; !isDone() && (result = results[counted]); counted++) {
      violation = result.violation;
      for (const [what, n] of Object.entries(result.tally)) total[what] = (total[what] ?? 0) + n;
      if (counted % 10 === 9)
        console.log(`${total.mornings?.toLocaleString('en')} mornings so far`);
    }
  }

  async function work() {
    const worker = new Worker(file, { resourceLimits: { maxYoungGenerationSizeMb: 192 } });
    while (!isDone()) {
      const index = started++;
      worker.postMessage({ seed: seed * 100_003 + index, storyCount: STORIES_IN_A_BATCH });
      [results[index]] = await once(worker, 'message');
      countFinished();
    }
    await worker.terminate();
  }

  await Promise.all(Array.from({ length: workers }, work));
  if (violation) throw new Error(violation);
  for (const what of Object.keys(total).sort()) {
    console.log(`${total[what]?.toLocaleString('en').padStart(12)}  ${what}`);
  }
  console.log(
    `No violation with seed ${seed}, in ${Math.round((Date.now() - startedAt) / 1000)} s.`,
  );
}

soak().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
