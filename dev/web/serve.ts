import express from 'express';
import { listen } from '../hub/listen';
import { LOOPBACK } from '../stack/addresses';

/** Serves a web export. Every unknown path gives the app, as an invite link needs. */
export function serveExport(folder: string, port: number) {
  const site = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }));
  return listen(site, port, LOOPBACK);
}
