import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * Starts an HTTP server on 127.0.0.1 that records each request as `{ path, headers, text }`.
 * Replace `respond` to answer: it resolves to `{ status, body }`, and `body` is sent as JSON.
 */
export async function startLoopbackServer() {
  const httpServer = createServer(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const text = String(incoming.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    const request = { path: incoming.url, headers: incoming.headers, text };
    loopbackServer.requests.push(request);
    const { status = 200, body = {} } = await loopbackServer.respond(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const { port } = httpServer.address();
  const loopbackServer = {
    port,
    url: `http://127.0.0.1:${port}`,
    requests: [],
    respond: () => ({}),
    close: () => httpServer.close().closeAllConnections(),
  };
  return loopbackServer;
}
