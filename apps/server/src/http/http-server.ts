import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface FetchApp {
  fetch: Parameters<typeof getRequestListener>[0];
}

interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for requests in flight. */
  close: () => Promise<void>;
}

const IDLE_CONNECTION_SWEEP_MS = 50;
const CLOSE_TIMEOUT_MS = 10_000;
/** Above the usual 60 s of a proxy, so that the client closes an idle connection and never reuses a closing one. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function startHttpServer(app: FetchApp, address: { port: number; host?: string }): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, getRequestListener(app.fetch));
  server.listen(address);
  await once(server, 'listening');

  async function closeServer(): Promise<void> {
    const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
    const forceTimer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(sweepTimer);
    clearTimeout(forceTimer);
  }

  return { port: (server.address() as AddressInfo).port, close: closeServer };
}
