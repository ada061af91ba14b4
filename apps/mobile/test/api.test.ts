import { endpoints } from '@repo/contracts';
import { createChunkedStorage } from '../src/api/chunked-storage';
import { createRequestSender } from '../src/api/send-api-request';
import { serializeCache } from '../src/api/serialize-cache';
import { loadSessionRevoker } from '../src/api/session-revoker';
import { loadSessionStore } from '../src/api/session-store';
import { readStoredText } from './support/device-events';
import { createDevice, server } from './support/render-app';

async function createSenderWithExpiredToken(replaceFetch) {
  const device = await createDevice({ ...(await server.createAccount()), accessToken: 'expired' });
  const fetchMock = jest.fn((url, init) => replaceFetch?.(url) ?? device.fetch(url, init));
  const sessionStore = await loadSessionStore(device);
  return {
    sendApiRequest: createRequestSender({ ...device, fetch: fetchMock }, sessionStore),
    sessionStore,
    fetchMock,
  };
}

test('parallel requests with an expired token share one refresh', async () => {
  const { sendApiRequest, fetchMock } = await createSenderWithExpiredToken();

  await Promise.all([1, 2, 3].map(() => sendApiRequest(endpoints.getCurrentUser, {})));

  expect(fetchMock.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a refresh that cannot reach the server keeps the session', async () => {
  const { sendApiRequest, sessionStore } = await createSenderWithExpiredToken((url) =>
    url.endsWith('/auth/refresh') ? Promise.reject(new TypeError('Network request failed')) : undefined,
  );

  await expect(sendApiRequest(endpoints.getCurrentUser, {})).rejects.toMatchObject({ code: 'unreachable' });

  expect(sessionStore.getSession()).not.toBeNull();
});

test('a response that breaks the contract is an error', async () => {
  const { sendApiRequest } = await createSenderWithExpiredToken(() => ({ status: 200, text: async () => '{"id":1}' }));

  await expect(sendApiRequest(endpoints.getCurrentUser, {})).rejects.toMatchObject({ code: 'invalid_response' });
});

test('a revocation that cannot reach the server stays queued', async () => {
  const device = await createDevice();
  const revoker = await loadSessionRevoker(device);
  await revoker.enqueueRevocation('queued-token');
  device.setOnline(false);

  await revoker.revokeQueuedSessions();

  expect(readStoredText(device)).toContain('queued-token');
});

test('the revocation of a session that has already ended leaves the queue', async () => {
  const account = await server.createAccount();
  await account.call(endpoints.signOut);
  const device = await createDevice();
  const revoker = await loadSessionRevoker(device);
  await revoker.enqueueRevocation(account.refreshToken);

  await revoker.revokeQueuedSessions();

  expect(readStoredText(device)).toBe('');
});

test('a large value is restored whole from entries under 1 MB', async () => {
  const device = await createDevice();
  const storage = createChunkedStorage(device.cacheStorage, () => true);
  const value = `a${'𠮷'.repeat(400_000)}${'田'.repeat(400_000)}`;

  await storage.setItem('session-id', value);

  const encodedEntries = Object.values(device.state.storedEntries).map((entry) => Buffer.from(entry));
  expect(Math.max(...encodedEntries.map(({ length }) => length))).toBeLessThan(1_000_000);
  expect(encodedEntries.join('') === value && (await storage.getItem('session-id')) === value).toBe(true);
});

test('an oversized cache keeps its first pages and its other queries', () => {
  const pages = Array.from({ length: 10 }, () => ({ items: ['x'.repeat(1_000_000)] }));
  const queries = [{ state: { data: { pages, pageParams: pages.map(String) } } }, { state: { data: { id: 'user' } } }];

  const [list, user] = JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

  expect([list.state.data.pages.length, user.state.data]).toEqual([4, { id: 'user' }]);
});
