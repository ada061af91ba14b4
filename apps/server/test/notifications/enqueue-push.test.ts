import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { enqueuePush } from '../../src/features/notifications/enqueue-push';
import { createBooking, createMeetingType, createUser } from '../support/factories';
import { createOrganization } from '../support/organizations';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createTestServer } from '../support/test-server';

let server;
let owner;
let member;
let meetingType;
let bookingId;
beforeEach(async () => {
  server = await createTestServer();
  owner = await createUser(server);
  member = await createUser(server, { displayName: 'Omar Haddad', timeZone: 'Asia/Tokyo' });
  await createOrganization(server, owner, { members: [member] });
  meetingType = await createMeetingType(member);
  await createBooking(server, meetingType, '2027-02-09T01:00:00Z');
  bookingId = (await server.collections.bookings.findOne())._id;
  await server.runDueJobs();
  await registerPushToken(owner);
  await registerPushToken(member);
});

function enqueueTeamPush(request) {
  return enqueuePush(server, {
    userIds: [owner.id, member.id],
    data: { type: 'booking.created', bookingId },
    title: 'New booking',
    body: 'Mei Tanaka',
    ...request,
  });
}

const listNotifiedTokens = async () => (await deliverPushes(server)).map(({ token }) => token).sort();

const removeMember = () =>
  server.collections.memberships.updateOne({ userId: member.id }, { $set: { status: 'removed' } });

test('a push carries its title, body and data', async () => {
  await enqueueTeamPush({ userIds: [owner.id] });

  expect(await deliverPushes(server)).toEqual([
    {
      token: 'ExpoPushToken[sofia]',
      title: 'New booking',
      body: 'Mei Tanaka',
      data: { type: 'booking.created', bookingId },
    },
  ]);
});

test('each recipient sees the time in their own zone', async () => {
  await enqueueTeamPush({ time: new Date('2027-02-09T16:30:00Z') });

  const bodies = Object.fromEntries((await deliverPushes(server)).map(({ token, body }) => [token, body]));

  expect(bodies).toEqual({
    'ExpoPushToken[sofia]': 'Mei Tanaka · Tue 9 Feb, 16:30',
    'ExpoPushToken[omar]': 'Mei Tanaka · Wed 10 Feb, 01:30',
  });
});

test('a long body is truncated and keeps its time', async () => {
  await enqueueTeamPush({ userIds: [owner.id], body: '😀'.repeat(2000), time: new Date('2027-02-09T16:30:00Z') });

  expect((await deliverPushes(server))[0].body).toBe(`${'😀'.repeat(500)}… · Tue 9 Feb, 16:30`);
});

test('the user who acted gets no push', async () => {
  await enqueueTeamPush({ actorId: owner.id });

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[omar]']);
});

test.each([
  ['bookingCreated', 'booking.created'],
  ['bookingCancelled', 'booking.cancelled'],
  ['bookingRescheduled', 'booking.rescheduled'],
  ['bookingReminder', 'booking.reminder'],
  ['pollVoted', 'poll.voted'],
  ['inviteAccepted', 'invite.accepted'],
])('disabling %s stops %s for that user only', async (settingName, type) => {
  await owner.call(endpoints.updateNotificationSettings, { body: { [settingName]: false } });

  await enqueueTeamPush({ data: { type } });

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[omar]']);
});

test('a member removed before delivery gets no push about a booking', async () => {
  await enqueueTeamPush();

  await removeMember();

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[sofia]']);
});

test('a member removed before delivery gets no push about a meeting type', async () => {
  await enqueueTeamPush({ data: { type: 'poll.voted', meetingTypeId: meetingType.id } });

  await removeMember();

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[sofia]']);
});

test('a member removed before delivery gets no push about an invitation', async () => {
  await enqueueTeamPush({ data: { type: 'invite.accepted' } });

  await removeMember();

  expect(await listNotifiedTokens()).toEqual(['ExpoPushToken[sofia]']);
});
