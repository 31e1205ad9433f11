import express from 'express';
import { join } from 'node:path';
import { listen } from '../hub/listen';
import { exportApp } from './exportApp';

/** Serves an Expo root's web export. Every unknown path gives the app, as an invite link needs. */
export async function exportAndServe(root: string, port: number) {
  const folder = join(root, 'dist', String(port));
  await exportApp(root, ['--platform', 'web', '--output-dir', folder]);
  const site = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }));
  return listen(site, port);
}
