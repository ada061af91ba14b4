import { endpoints } from '@repo/contracts';
import { DAY_MS, MINUTE_MS } from '@repo/time';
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

test('a delayed repeat of a refresh does not end the token that the phone holds', async () => {
  const { body: heldTokens } = await refreshTokens(tokens);

  await refreshTokens(tokens);

  expect((await refreshTokens(heldTokens)).status).toBe(200);
});

test('using one successor ends the others', async () => {
  const { body: lostTokens } = await refreshTokens(tokens);

  await refreshTokens((await refreshTokens(tokens)).body);

  expect((await refreshTokens(lostTokens)).status).toBe(401);
});

test('a session ends after 90 days without a refresh', async () => {
  server.clock.advance(90 * DAY_MS);

  expect((await refreshTokens(tokens)).status).toBe(401);
});

test('the database holds neither token', async () => {
  const storedText = JSON.stringify(await server.collections.sessions.find().toArray());

  expect(Object.values(tokens).filter((token) => storedText.includes(token))).toEqual([]);
});

test('signing out ends both tokens', async () => {
  await createApiClient(server.url, tokens.accessToken).call(endpoints.signOut);

  expect([(await fetchUser(tokens)).status, (await refreshTokens(tokens)).status]).toEqual([401, 401]);
});
