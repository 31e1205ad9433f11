import express, { json, text, urlencoded } from 'express';
import type { HttpsFunction, Request } from 'firebase-functions/https';

const parsing = {
  limit: '32mb',
  verify: (request: object, _: object, rawBody: Buffer) => Object.assign(request, { rawBody }),
};

/**
 * Serves functions from one process, parsing bodies as Cloud Functions does. Tests and load runs
 * use it because the emulator starts another process for each concurrent request.
 */
export function hostInProcess(functions: Record<string, HttpsFunction>) {
  const app = express().use(json(parsing), text(parsing), urlencoded(parsing));
  for (const [name, serve] of Object.entries(functions)) {
    app.all(`/${name}`, (request, response) => serve(request as Request, response));
  }
  return app;
}
