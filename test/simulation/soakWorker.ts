import { parentPort } from 'node:worker_threads';
import { simulate, type Batch } from './simulate';

parentPort?.on('message', async (batch: Batch) => parentPort?.postMessage(await simulate(batch)));
