import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { countStatuses } from '../support/count-values';
import { createUser } from '../support/factories';
import { setPassword } from '../support/sessions';
import { createTestServer, startServerInstance } from '../support/test-server';

async function requestCode(server, email, headers) {
  return (await server.send(endpoints.requestVerification, { body: { email }, headers })).status;
}

async function signIn(server, email, password = 'wrong password') {
  return (await server.send(endpoints.signInWithPassword, { body: { email, password } })).status;
}

test('one IP address may request 60 codes in an hour', async () => {
  const server = await createTestServer();

  const counts = await countStatuses(61, (index) => requestCode(server, `user${index}@example.com`));

  expect(counts).toEqual({ 202: 60, 429: 1 });
});

test('one IP address may try 100 wrong passwords in an hour', async () => {
  const server = await createTestServer();

  const counts = await countStatuses(101, (index) => signIn(server, `user${index}@example.com`));

  expect(counts).toEqual({ 401: 100, 429: 1 });
});

test('correct passwords do not count against the limit', async () => {
  const server = await createTestServer();
  await setPassword(server, await createUser(server), 'correct horse');

  expect(await countStatuses(11, () => signIn(server, 'sofia@example.com', 'correct horse'))).toEqual({ 200: 11 });
});

test('a request refused for its email does not count against its IP address', async () => {
  const server = await createTestServer({ settings: { RATE_LIMIT_CODE_REQUESTS_PER_ADDRESS: '6' } });

  await countStatuses(10, () => requestCode(server, 'sofia@example.com'));

  expect(await requestCode(server, 'omar@example.com')).toBe(202);
});

test('spellings of one email address share a limit', async () => {
  const server = await createTestServer();

  await countStatuses(5, () => requestCode(server, 'sofia@example.com'));

  expect(await requestCode(server, ' Sofia@EXAMPLE.com ')).toBe(429);
});

test('a limit holds for concurrent requests to two server instances', async () => {
  const servers = [await createTestServer(), await startServerInstance()];

  const statuses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => requestCode(servers[index % 2], 'sofia@example.com')),
  );

  expect(statuses.filter((status) => status === 202)).toHaveLength(5);
});

test.each([
  ['without a proxy, the header is ignored', 0, '192.0.2.1', '192.0.2.2', 429],
  ['behind one proxy, each client has its own limit', 1, '192.0.2.1', '192.0.2.2', 202],
  ['behind one proxy, an entry from the client is ignored', 1, '192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
  ['behind two proxies, each client has its own limit', 2, '192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1', 202],
  ['behind two proxies, the inner address is ignored', 2, '192.0.2.1, 10.0.0.1', '192.0.2.1, 10.0.0.2', 429],
  ['an IPv6 /64 counts as one address', 1, '2001:db8::1', '2001:db8::2', 429],
  ['an IPv4-mapped address counts as its IPv4 address', 1, '192.0.2.1', '::ffff:192.0.2.1', 429],
])('X-Forwarded-For: %s', async (_description, proxyCount, firstHeader, secondHeader, expectedStatus) => {
  const server = await createTestServer({
    settings: { TRUSTED_PROXY_COUNT: String(proxyCount), RATE_LIMIT_CODE_REQUESTS_PER_ADDRESS: '1' },
  });
  await requestCode(server, 'sofia@example.com', { 'X-Forwarded-For': firstHeader });

  expect(await requestCode(server, 'omar@example.com', { 'X-Forwarded-For': secondHeader })).toBe(expectedStatus);
});
