import { endpoints } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import { beforeEach, expect, test } from 'vitest';
import { createSession } from '../../src/features/auth/sessions';
import { createApiClient } from '../support/api-client';
import { createUser } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
let tokens;
beforeEach(async () => {
  server = await createTestServer();
  tokens = await createSession(server, (await createUser(server)).id);
});

const refreshTokens = ({ refreshToken }) => server.send(endpoints.refreshSession, { body: { refreshToken } });
const fetchUser = ({ accessToken }) => createApiClient(server.url, accessToken).send(endpoints.getCurrentUser);

test('an access token expires after 15 minutes', async () => {
  server.clock.advance(15 * MINUTE_MS);

  expect((await fetchUser(tokens)).status).toBe(401);
});

test('a refresh gives a working access token', async () => {
  server.clock.advance(15 * MINUTE_MS);

  const { body: newTokens } = await refreshTokens(tokens);

  expect((await fetchUser(newTokens)).status).toBe(200);
});

test('a refresh token still works after a lost response', async () => {
  await refreshTokens(tokens);

  expect((await refreshTokens(tokens)).status).toBe(200);
});

test('a refresh token ends when its successor is used', async () => {
  await refreshTokens((await refreshTokens(tokens)).body);

  expect((await refreshTokens(tokens)).status).toBe(401);
});

test('signing out ends both tokens', async () => {
  await createApiClient(server.url, tokens.accessToken).call(endpoints.signOut);

  expect([(await fetchUser(tokens)).status, (await refreshTokens(tokens)).status]).toEqual([401, 401]);
});
