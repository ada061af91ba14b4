import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { insertHourlyBookings, listBookings } from '../support/bookings';
import { findEmail, parseInvitation } from '../support/emails';
import { buildPublicRequest, createBooking, createMeetingType, createUser, inviteMember } from '../support/factories';
import { createTeam, listHostNames, sendWithExpiredDeadline } from '../support/organizations';
import { registerPushToken } from '../support/pushes';
import { createAfternoonSchedule } from '../support/schedules';
import { createTestServer } from '../support/test-server';

/** Returns the names of the collections that contain one of `texts`, ignoring case. */
async function findCollectionsContaining(server, texts) {
  const collectionNames = [];
  for (const collection of await server.database.collections()) {
    const content = JSON.stringify(await collection.find().toArray()).toLowerCase();
    if (texts.some((text) => content.includes(text.toLowerCase()))) collectionNames.push(collection.collectionName);
  }
  return collectionNames.sort();
}

/** Also runs the jobs that are due within an hour, such as the check of push receipts. */
async function deliverAllNotices(server) {
  await server.runDueJobs();
  server.clock.advance(HOUR_MS);
  return server.deliverEmails();
}

async function createPollWithVote(server, user, voter) {
  const slotStarts = ['2027-02-10T10:00:00Z'];
  const poll = { candidateSlots: slotStarts, maxVotesPerInvitee: 1, closesAt: '2027-02-08T00:00:00Z' };
  const meetingType = await createMeetingType(user, { kind: 'poll', scope: 'personal', poll });
  await server.call(endpoints.createPublicVote, {
    ...buildPublicRequest(meetingType),
    body: { ...voter, timeZone: 'Europe/London', slotStarts },
  });
}

/** Gives `user` a record in every collection that can hold personal data, and returns texts that identify them. */
async function createPersonalRecords(server, user) {
  const pushToken = await registerPushToken(user);
  const schedule = await createAfternoonSchedule(user, { scope: 'personal' });
  const meetingType = await createMeetingType(user, { name: 'Therapy', scope: 'personal', scheduleId: schedule.id });
  const invitee = { name: 'Omar Aziz', email: 'omar@example.com', phone: '+44 20 7946 0958', note: 'Sore knee' };
  await createBooking(server, meetingType, '2027-02-02T13:00:00Z', invitee);
  await createBooking(server, meetingType, '2027-02-09T13:00:00Z', invitee);
  await user.call(endpoints.createShareLink, {
    params: { id: meetingType.id },
    body: { rangeStart: '2027-02-09', rangeEnd: '2027-02-10', timeZone: 'Europe/London' },
  });
  await createPollWithVote(server, user, invitee);
  const feed = await user.call(endpoints.addCalendarFeed, { body: { url: 'https://calendar.example.com/daily.ics' } });
  await server.call(endpoints.requestVerification, { body: { email: user.email } });
  server.clock.setNow('2027-02-03T00:00:00Z');
  await server.deliverEmails();
  const inviteeTexts = [invitee.name, invitee.email, '2079460958', invitee.note];
  const recordTexts = [meetingType.id, meetingType.name, schedule.id, feed.id];
  return [user.displayName, user.email, pushToken, ...recordTexts, ...inviteeTexts];
}

test('no collection holds anything personal once the notices are sent', async () => {
  const server = await createTestServer();
  const { owner } = await createTeam(server);
  const user = await createUser(server, { displayName: 'Kai Moana' });
  await inviteMember(owner, user.email);
  const personalTexts = [user.id, ...(await createPersonalRecords(server, user))];
  expect(await findCollectionsContaining(server, personalTexts)).toEqual([
    ...['bookings', 'busyBlocks', 'calendarFeeds', 'clients', 'handles', 'hostLocks', 'jobs', 'meetingTypes'],
    ...['memberships', 'pollVotes', 'schedules', 'sessions', 'shareLinks', 'users', 'verifications'],
  ]);

  await user.call(endpoints.deleteAccount);
  await deliverAllNotices(server);

  expect(await findCollectionsContaining(server, personalTexts)).toEqual([]);
});

test("of a deleted member, only the id remains, in the organization's bookings", async () => {
  const server = await createTestServer();
  const { owner, admin } = await createTeam(server);
  const meetingType = await createMeetingType(admin, { hostIds: [admin.id, owner.id], hostMode: 'round_robin' });
  await createBooking(server, meetingType, '2027-02-02T10:00:00Z');
  await inviteMember(admin, 'kai@example.com');
  const personalTexts = await createPersonalRecords(server, admin);

  await admin.call(endpoints.deleteAccount);
  await deliverAllNotices(server);

  expect(await findCollectionsContaining(server, personalTexts)).toEqual([]);
  expect(await findCollectionsContaining(server, [admin.id])).toEqual(['bookings']);
});

test('future personal bookings are cancelled with a notice that names the host', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  await createPersonalRecords(server, user);

  await user.call(endpoints.deleteAccount);

  const email = findEmail(await server.deliverEmails(), 'omar@example.com');
  expect(parseInvitation(email)).toMatchObject({ method: 'CANCEL', start: '2027-02-09T13:00:00Z' });
  expect(email.text).toContain('Sofia Lind');
});

test('the organization’s history shows "Former member"', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await createBooking(server, await createMeetingType(member), '2027-02-09T10:00:00Z');

  await member.call(endpoints.deleteAccount);

  const [booking] = await listBookings(owner, 'cancelled');
  expect(listHostNames(booking)).toEqual(['Former member']);
  expect(booking.history.at(-1)).toMatchObject({ action: 'cancelled', by: 'Former member' });
});

test("a member can reassign the organization's bookings when deleting their account", async () => {
  const server = await createTestServer();
  const { admin, member } = await createTeam(server);
  await createBooking(server, await createMeetingType(member), '2027-02-09T10:00:00Z');

  await member.call(endpoints.deleteAccount, { query: { reassignToId: admin.id } });

  expect((await listBookings(admin)).map(listHostNames)).toEqual([['Jonas Berg']]);
});

test('co-hosted bookings from a deleted organization stay with the other host', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  const meetingType = await createMeetingType(owner, { hostIds: [owner.id, member.id] });
  await createBooking(server, meetingType, '2027-02-02T10:00:00Z');
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  server.clock.setNow('2027-02-03T00:00:00Z');
  await owner.call(endpoints.deleteOrganization);

  await owner.call(endpoints.deleteAccount);

  expect((await listBookings(member, 'past')).map(listHostNames)).toEqual([['Rina Shah']]);
  expect((await listBookings(member)).map(listHostNames)).toEqual([['Rina Shah']]);
  expect(await server.collections.bookings.distinct('ownerId')).toEqual([member.id]);
});

test('a new account may use the email address but not the handle', async () => {
  const server = await createTestServer();
  const user = await createUser(server);

  await user.call(endpoints.deleteAccount);

  expect((await createUser(server)).handle).toBe('sofia-lind');
  expect((await server.fetchPage('/sofia')).status).toBe(404);
});

test('access and booking pages end before the job has finished', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  const meetingTypes = [await createMeetingType(user), await createMeetingType(user)];

  const result = await sendWithExpiredDeadline(server, () => user.call(endpoints.deleteAccount));

  expect(result).toEqual({ isComplete: false });
  expect(await getErrorCode(user, endpoints.getCurrentUser)).toBe('unauthenticated');
  for (const { url } of meetingTypes) expect((await server.fetchPage(url)).status).toBe(404);
});

test('the job finishes a deletion', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  await insertHourlyBookings(server, await createMeetingType(user), 5);
  await sendWithExpiredDeadline(server, () => user.call(endpoints.deleteAccount));

  const emails = await server.deliverEmails();

  expect(emails.filter(({ to }) => to === 'mei@example.com')).toHaveLength(5);
  expect(await findCollectionsContaining(server, [user.id, user.email])).toEqual([]);
});

test('the text of a deleted user’s current and former handles is in no collection', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  await user.call(endpoints.updateProfile, { body: { handle: 'lind-therapy' } });

  await user.call(endpoints.deleteAccount);

  expect(await findCollectionsContaining(server, ['sofia', 'lind-therapy'])).toEqual([]);
});

test('busy blocks are deleted in batches that the job continues', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  const blocks = Array.from({ length: 1200 }, (_, index) => ({
    feedId: 'feed',
    userId: user.id,
    start: new Date(index * HOUR_MS),
    end: new Date((index + 0.5) * HOUR_MS),
  }));
  await server.collections.busyBlocks.insertMany(blocks);

  await sendWithExpiredDeadline(server, () => user.call(endpoints.deleteAccount));
  const countAfterRequest = await server.collections.busyBlocks.countDocuments();
  await server.runDueJobs();

  expect(countAfterRequest).toBe(700);
  expect(await findCollectionsContaining(server, [user.id])).toEqual([]);
});
