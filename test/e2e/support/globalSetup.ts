import { fromRoot } from '../../../dev/stack/paths';
import { exportAndServe } from '../../../dev/web/serve';

export default async function serveTheApp() {
  const port = Number(process.env.TWINBELL_BASE_PORT);
  if (!port) throw new Error('Run these with `npm run test:e2e`, which starts the emulators.');
  return (await exportAndServe(fromRoot('dev'), port)).stop;
}
