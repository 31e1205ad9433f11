import type { IncomingMessage } from 'node:http';

export const DEV_NOW_HEADER = 'x-dev-now';

/** The clock that a request asks for, so that a test which moves its own can move the server's. */
export function clockOf({ headers }: IncomingMessage): () => number {
  const asked = Math.round(Number(headers[DEV_NOW_HEADER]));
  return asked ? () => asked : Date.now;
}
