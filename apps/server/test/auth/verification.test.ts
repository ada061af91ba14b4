import { endpoints } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createUser, listSlotTimes, createMeetingType } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const email = 'sofia@example.com';

async function requestCode(purpose) {
  await server.call(endpoints.requestVerification, { body: { email, purpose } });
  const [{ text }] = await server.deliverEmails();
  const [url, token] = text.match(/http\S+token=(\S+)/);
  return { code: text.match(/^\d{6}$/m)[0], url, token };
}

const submitCode = (code) => server.send(endpoints.verifyCode, { body: { email, code } });
const submitLink = (token) => server.send(endpoints.verifyLink, { body: { token } });
const signIn = (password) => server.send(endpoints.signInWithPassword, { body: { email, password } });

async function submitWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index += 1) await submitCode(wrongCode);
}

async function signUp(profile) {
  const { verificationToken } = (await submitCode((await requestCode()).code)).body;
  const body = { verificationToken, displayName: 'Sofia Lind', timeZone: 'Europe/Berlin', ...profile };
  return createApiClient(server.url, (await server.call(endpoints.signUp, { body })).accessToken);
}

async function resetPassword(password) {
  const { verificationToken } = (await submitCode((await requestCode('password_reset')).code)).body;
  await server.call(endpoints.resetPassword, { body: { verificationToken, password } });
}

test('a verified address signs up with a name and a time zone', async () => {
  const user = await signUp();

  expect(await user.call(endpoints.getCurrentUser)).toMatchObject({
    email,
    handle: 'sofia',
    timeZone: 'Europe/Berlin',
    hasPassword: false,
  });
});

test('a new user is available from 09:00 to 17:00 in their zone', async () => {
  const meetingType = await createMeetingType(await signUp(), { durationMin: 240 });

  expect(await listSlotTimes(server, meetingType)).toEqual(['08:00', '12:00']);
});

test.each([
  ['Sofia Berg', /^sofia-berg$/],
  ['API', /^api-\d+$/],
  ['田中', /^user-\d+$/],
])('the name %s gets a free handle', async (displayName, expectedHandle) => {
  await createUser(server, { email: 'other@example.com' });

  const user = await signUp({ displayName });

  expect((await user.call(endpoints.getCurrentUser)).handle).toMatch(expectedHandle);
});

test.each([
  ['Asia/Calcutta', '03:30'],
  ['Asia/Kolkata', '03:30'],
  ['Europe/Kiev', '07:00'],
  ['europe/kyiv', '07:00'],
])('a user in %s starts work at %s UTC', async (timeZone, expectedTime) => {
  const meetingType = await createMeetingType(await signUp({ timeZone }));

  expect((await listSlotTimes(server, meetingType))[0]).toBe(expectedTime);
});

test('no account exists before its address is verified', async () => {
  await requestCode();

  expect(await server.collections.users.countDocuments()).toBe(0);
});

test('a reset request gets the same response with and without an account', async () => {
  await createUser(server);
  const requestReset = (address) =>
    server.send(endpoints.requestVerification, { body: { email: address, purpose: 'password_reset' } });

  expect(await requestReset('unknown@example.com')).toEqual(await requestReset(email));
});

test('the token of an email cannot create an account without being verified', async () => {
  const { token } = await requestCode();

  const response = await server.send(endpoints.signUp, {
    body: { verificationToken: token, displayName: 'Sofia', timeZone: 'UTC' },
  });

  expect(response.body.error.code).toBe('link_expired');
});

test('a code typed with a space signs an existing user in', async () => {
  await createUser(server);
  const { code } = await requestCode();

  expect((await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).body.status).toBe('signed_in');
});

test('a code works once', async () => {
  const { code } = await requestCode();
  await submitCode(code);

  expect((await submitCode(code)).body.error.code).toBe('invalid_code');
});

test('a magic link expires after 15 minutes', async () => {
  const { token } = await requestCode();
  server.clock.advance(15 * MINUTE_MS);

  expect((await submitLink(token)).body.error.code).toBe('link_expired');
});

test('opening the magic link page does not use the token up', async () => {
  const { url, token } = await requestCode();

  const { html } = await server.fetchPage(url);

  expect(html).toContain(`href="meetingadmin://magic-link?token=${token}"`);
  expect((await submitLink(token)).status).toBe(200);
});

test('five wrong codes block the code but not the magic link', async () => {
  const { code, token } = await requestCode();

  await submitWrongCodes(code, 5);

  expect([(await submitCode(code)).status, (await submitLink(token)).status]).toEqual([429, 200]);
});

test('a resend does not unblock an earlier code', async () => {
  const { code } = await requestCode();
  await submitWrongCodes(code, 5);

  await requestCode();

  expect((await submitCode(code)).body.error.code).toBe('invalid_code');
});

test('a resent code works after the earlier one is blocked', async () => {
  await submitWrongCodes((await requestCode()).code, 5);

  expect((await submitCode((await requestCode()).code)).status).toBe(200);
});

test('an earlier code still works after a resend', async () => {
  const { code } = await requestCode();

  await requestCode();

  expect((await submitCode(code)).status).toBe(200);
});

test('ten wrong codes in a day block a resent code', async () => {
  await submitWrongCodes((await requestCode()).code, 5);
  server.clock.advance(MINUTE_MS);
  await submitWrongCodes((await requestCode()).code, 5);
  server.clock.advance(MINUTE_MS);

  expect((await submitCode((await requestCode()).code)).status).toBe(429);
});

test('the sixth code request in an hour is refused', async () => {
  for (let index = 0; index < 5; index += 1) await requestCode();

  expect((await server.send(endpoints.requestVerification, { body: { email } })).status).toBe(429);
});

test('the database holds neither the code nor the token', async () => {
  const { code, token } = await requestCode();

  const storedValues = Object.values(await server.collections.verifications.findOne());

  expect(storedValues.filter((value) => value === code || value === token)).toEqual([]);
});

test('a password signs in with the email address in any case', async () => {
  await signUp({ password: 'correct horse' });

  const response = await server.send(endpoints.signInWithPassword, {
    body: { email: ' Sofia@Example.com ', password: 'correct horse' },
  });

  expect(response.status).toBe(200);
});

test('a wrong password and an unknown address get the same response', async () => {
  const unknownAddressResponse = await signIn('wrong password');
  await signUp({ password: 'correct horse' });

  expect(await signIn('wrong password')).toEqual({ ...unknownAddressResponse, status: 401 });
});

test('ten wrong passwords block the correct one', async () => {
  await signUp({ password: 'correct horse' });
  for (let index = 0; index < 10; index += 1) await signIn('wrong password');

  expect((await signIn('correct horse')).status).toBe(429);
});

test('a reset replaces the password', async () => {
  await signUp({ password: 'correct horse' });

  await resetPassword('battery staple');

  expect([(await signIn('correct horse')).status, (await signIn('battery staple')).status]).toEqual([401, 200]);
});

test('a reset ends the other sessions', async () => {
  const user = await createUser(server);

  await resetPassword('battery staple');

  expect((await user.send(endpoints.getCurrentUser)).status).toBe(401);
});
