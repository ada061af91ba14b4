import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/factories';
import { runAfterNextCall } from '../support/interleaving';
import { setPassword, startAnotherSession } from '../support/sessions';
import { createTestServer } from '../support/test-server';

let server;
let user;
beforeEach(async () => {
  server = await createTestServer();
  user = await createUser(server);
  await setPassword(server, user, 'correct horse');
});

const changePassword = (currentPassword, newPassword = 'battery staple') =>
  user.send(endpoints.changePassword, { body: { currentPassword, newPassword } });

const getSignInStatus = async (password) =>
  (await server.send(endpoints.signInWithPassword, { body: { email: user.email, password } })).status;

test('an account without a password sets one without a current password', async () => {
  const newUser = await createUser(server, { displayName: 'Omar Haddad' });

  const { hasPassword } = await newUser.call(endpoints.changePassword, { body: { newPassword: 'battery staple' } });

  expect(hasPassword).toBe(true);
});

test('the new password replaces the old one', async () => {
  await changePassword('correct horse');

  expect([await getSignInStatus('correct horse'), await getSignInStatus('battery staple')]).toEqual([401, 200]);
});

test('a change ends the other sessions and keeps the current one', async () => {
  const otherSession = await startAnotherSession(server, user);

  await changePassword('correct horse');

  const responses = await Promise.all([user, otherSession].map(({ send }) => send(endpoints.getCurrentUser)));
  expect(responses.map(({ status }) => status)).toEqual([200, 401]);
});

test('a sign-in that read the old password before a change gets no session', async () => {
  runAfterNextCall(server.collections.users, 'findOne', () => changePassword('correct horse'));

  const status = await getSignInStatus('correct horse');

  expect(status).toBe(401);
  expect(await server.collections.sessions.countDocuments()).toBe(1);
});

test.each([
  [undefined, 'Enter your current password.'],
  ['wrong password', 'That isn’t your current password.'],
])('currentPassword=%s is a field error', async (currentPassword, expectedMessage) => {
  const { status, body } = await changePassword(currentPassword);

  expect([status, body.error.fields]).toEqual([400, { currentPassword: expectedMessage }]);
});

test('a short new password is refused', async () => {
  expect((await changePassword('correct horse', 'short')).body.error.fields).toEqual({
    newPassword: 'Use at least 8 characters.',
  });
});

test('ten wrong current passwords block the correct one', async () => {
  for (let index = 0; index < 10; index += 1) await changePassword('wrong password');

  expect((await changePassword('correct horse')).status).toBe(429);
});
