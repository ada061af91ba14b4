import { endpoints } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import { beforeEach, expect, test } from 'vitest';
import { createBooking, createHostWithMeetingType, createUser } from '../support/factories';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { startAnotherSession } from '../support/sessions';
import { createTestServer } from '../support/test-server';

let server;
let host;
let meetingType;
beforeEach(async () => {
  server = await createTestServer();
  ({ host, meetingType } = await createHostWithMeetingType(server));
  await registerPushToken(host, 'ExpoPushToken[phone]');
});

async function listNotifiedTokens() {
  await createBooking(server, meetingType, '2027-06-08T09:00:00Z');
  return (await deliverPushes(server)).map(({ token }) => token).sort();
}

test('each signed-in phone gets a push', async () => {
  await registerPushToken(await startAnotherSession(server, host), 'ExponentPushToken[tablet]');

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[phone]', 'ExponentPushToken[tablet]']);
});

test('a phone that signs in twice gets one push', async () => {
  await registerPushToken(await startAnotherSession(server, host), 'ExpoPushToken[phone]');

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[phone]']);
});

test('a new token replaces the previous token of its session', async () => {
  await registerPushToken(host, 'ExpoPushToken[renewed]');

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[renewed]']);
});

test('a token belongs to the account that last signed in on the phone', async () => {
  await registerPushToken(await createUser(server, { displayName: 'Omar Haddad' }), 'ExpoPushToken[phone]');

  expect(await listNotifiedTokens()).toEqual([]);
});

test('a removed token gets no push', async () => {
  await host.call(endpoints.removePushToken);

  expect(await listNotifiedTokens()).toEqual([]);
});

test('signing out ends the pushes to that phone', async () => {
  await host.call(endpoints.signOut);

  expect(await listNotifiedTokens()).toEqual([]);
});

test('a password change ends the pushes to the other phones', async () => {
  const tablet = await startAnotherSession(server, host);
  await registerPushToken(tablet, 'ExpoPushToken[tablet]');

  await tablet.call(endpoints.changePassword, { body: { newPassword: 'battery staple' } });

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[tablet]']);
});

test('an expired session gets no push', async () => {
  server.clock.advance(90 * DAY_MS);

  expect(await listNotifiedTokens()).toEqual([]);
});

test('a token that is not an Expo push token is refused', async () => {
  const response = await host.send(endpoints.registerPushToken, { body: { token: 'a1b2c3' } });

  expect([response.status, Object.keys(response.body.error.fields)]).toEqual([400, ['token']]);
});
