import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from '../stack/addresses';

/** Serves on the given port, or on any free one. */
export async function listen(listener: RequestListener, port = 0, host = LOOPBACK) {
  const server = createServer(listener).listen(port, host);
  // Closing an idle connection races with a client that is about to use it again.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
