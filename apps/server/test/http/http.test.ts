import { API_BASE_PATH, endpoints } from '@repo/contracts';
import { MongoClient } from 'mongodb';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../src/adapters/logger';
import { parseConfig } from '../../src/config';
import { createApp } from '../../src/create-app';
import { createHostWithMeetingType, submitBooking } from '../support/factories';
import { createTestServer, mongodbUrl, startServerInstance } from '../support/test-server';

/** Starts a TCP proxy to MongoDB whose `pause` stops forwarding, as a frozen server would. */
async function connectThroughProxy() {
  const { hostname, port, pathname } = new URL(mongodbUrl);
  const sockets = [];
  let isPaused = false;
  const proxy = createServer((socket) => {
    const upstream = connect(Number(port), hostname);
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, () => undefined);
    if (isPaused) socket.cork();
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const client = await MongoClient.connect(`mongodb://127.0.0.1:${proxy.address().port}${pathname}`, {
    directConnection: true,
  });
  function pauseProxy() {
    isPaused = true;
    for (const socket of sockets) socket.cork();
  }
  onTestFinished(async () => {
    isPaused = false;
    for (const socket of sockets) socket.uncork();
    await client.close();
    proxy.close();
  });
  return { database: client.db(), pause: pauseProxy };
}

test('the health endpoint answers 200', async () => {
  const server = await createTestServer();

  expect((await server.fetchPage('/health')).status).toBe(200);
});

test('a database that stops answering gives 503', async () => {
  const { database, pause } = await connectThroughProxy();
  const server = await startServerInstance({ database, settings: { LOG_LEVEL: 'silent' } });
  await server.send(endpoints.getCurrentUser);
  pause();

  const response = await server.send(endpoints.getCurrentUser);

  expect([response.status, response.body.error.code]).toEqual([503, 'service_unavailable']);
});

test('every endpoint of the table has a route', async () => {
  const routes = createApp(await createTestServer()).routes.map(({ method, path }) => `${method} ${path}`);

  const expectedRoutes = Object.values(endpoints).map(({ method, path }) => `${method} ${API_BASE_PATH}${path}`);

  expect(routes).toEqual(expect.arrayContaining(expectedRoutes));
});

test('the OpenAPI document describes request bodies', async () => {
  const server = await createTestServer();

  const { paths } = JSON.parse((await server.fetchPage('/api/v1/openapi.json')).html);

  const { schema } = paths['/public/{handle}/{slug}/bookings'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['start', 'name', 'email', 'timeZone']);
});

test('a validation error does not echo the request', async () => {
  const server = await createTestServer();

  const response = await server.send(endpoints.signInWithPassword, { body: 'secret-password' });

  expect(response.status).toBe(400);
  expect(JSON.stringify(response.body)).not.toContain('secret-password');
});

test('a body over 1 MB is refused', async () => {
  const server = await createTestServer();

  expect((await server.send(endpoints.signInWithPassword, { body: 'x'.repeat(1024 * 1024) })).status).toBe(413);
});

test('logs hold no client data, also from an error message', async () => {
  const lines = [];
  const server = await createTestServer({ logger: createLogger('info', { write: (line) => lines.push(line) }) });
  const { meetingType } = await createHostWithMeetingType(server);
  server.mailer.failure = new Error('mailbox mei@example.com is full');

  await submitBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await server.runDueJobs();

  expect(lines.join('')).toContain('job failed');
  expect(lines.join('')).not.toMatch(/mei|sofia/i);
});

test('a missing setting is named', () => {
  expect(() => parseConfig({ MONGODB_URL: 'mongodb://localhost/app', SECRET_KEY: 'short' })).toThrow(
    'PUBLIC_URL is required\nSECRET_KEY must have at least 32 characters\nSMTP_URL is required\nMAIL_FROM is required',
  );
});
