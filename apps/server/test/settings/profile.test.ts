import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createApp } from '../../src/create-app';
import { RESERVED_HANDLES } from '../../src/features/auth/handles';
import { createMeetingType, createUser, listSlotTimes } from '../support/factories';
import { createOrganization } from '../support/organizations';
import { createTestServer } from '../support/test-server';

let server;
let user;
beforeEach(async () => {
  server = await createTestServer();
  user = await createUser(server);
});

const updateProfile = (body, caller = user) => caller.send(endpoints.updateProfile, { body });
const TAKEN_HANDLE_ERRORS = { handle: 'That link is taken. Try another.' };

test('a new name keeps the handle and the time zone', async () => {
  const { body } = await updateProfile({ displayName: ' Sofia  Berg ' });

  expect(body).toMatchObject({ displayName: 'Sofia Berg', handle: 'sofia', timeZone: 'Europe/London' });
});

test('a request cannot change a field outside the profile', async () => {
  const { body } = await updateProfile({ email: 'other@example.com' });

  expect(body.email).toBe('sofia@example.com');
});

test('a handle is accepted with capitals and spaces', async () => {
  const { body } = await updateProfile({ handle: ' Sofia Lind ' });

  expect(body.profileUrl).toBe('https://book.example.com/sofia-lind');
});

test('a former handle redirects to the current one', async () => {
  await updateProfile({ handle: 'lind' });

  const { status, headers } = await server.fetchPage('/sofia');

  expect([status, headers.get('Location')]).toEqual([302, '/lind']);
});

test('a booking link with a former handle redirects with its query', async () => {
  await createMeetingType(user);
  await updateProfile({ handle: 'lind' });

  const { status, headers } = await server.fetchPage('/sofia/consultation?date=2027-02-09');

  expect([status, headers.get('Location')]).toEqual([302, '/lind/consultation?date=2027-02-09']);
});

test('a user can return to their former handle', async () => {
  await updateProfile({ handle: 'lind' });

  expect((await updateProfile({ handle: 'sofia' })).body.handle).toBe('sofia');
});

test('a former handle stays reserved', async () => {
  await updateProfile({ handle: 'lind' });
  const otherUser = await createUser(server, { displayName: 'Omar Haddad' });

  expect((await updateProfile({ handle: 'sofia' }, otherUser)).body.error.fields).toEqual(TAKEN_HANDLE_ERRORS);
});

test.each(['northlight', 'API'])('the handle %s is taken', async (handle) => {
  await createOrganization(server, user);

  expect((await updateProfile({ handle })).body.error.fields).toEqual(TAKEN_HANDLE_ERRORS);
});

test('a taken handle leaves the rest of the profile unchanged', async () => {
  await updateProfile({ displayName: 'Sofia Berg', handle: 'api' });

  expect((await user.call(endpoints.getCurrentUser)).displayName).toBe('Sofia Lind');
});

test('one of two concurrent requests for a handle succeeds', async () => {
  const otherUser = await createUser(server, { displayName: 'Omar Haddad' });

  const responses = await Promise.all([user, otherUser].map((caller) => updateProfile({ handle: 'coach' }, caller)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('every path of the server starts with a reserved handle', () => {
  const firstSegments = createApp(server).routes.map(({ path }) => path.split('/')[1]);

  expect(firstSegments.filter((segment) => /^[a-z0-9-]+$/.test(segment) && !RESERVED_HANDLES.has(segment))).toEqual([]);
});

test('a new time zone does not move the working hours', async () => {
  const meetingType = await createMeetingType(user, { durationMin: 240 });

  await updateProfile({ timeZone: 'Asia/Tokyo' });

  expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '13:00']);
});

test('an unknown time zone is refused', async () => {
  expect((await updateProfile({ timeZone: 'Mars/Olympus' })).body.error.fields).toEqual({
    timeZone: 'Choose a time zone.',
  });
});

test('concurrent changes to two notification settings both apply', async () => {
  const changes = [{ pollVoted: false }, { bookingReminder: false }];

  await Promise.all(changes.map((body) => user.call(endpoints.updateNotificationSettings, { body })));

  expect((await user.call(endpoints.getCurrentUser)).notificationSettings).toEqual({
    bookingCreated: true,
    bookingCancelled: true,
    bookingRescheduled: true,
    bookingReminder: false,
    pollVoted: false,
    inviteAccepted: true,
  });
});
