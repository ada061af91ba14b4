import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { insertHourlyBookings, listBookings } from '../support/bookings';
import { findEmail, parseInvitation } from '../support/emails';
import { createBooking, createMeetingType, createUser } from '../support/factories';
import { createTeam, listHostNames, listRoles, removeMember, sendWithExpiredDeadline } from '../support/organizations';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createTestServer } from '../support/test-server';

/** The member hosts Mei at 10:00 and Omar at 14:00, with 15 minutes after. The admin has a personal booking at 15:00. */
async function createTeamWithBookings() {
  const server = await createTestServer();
  const team = await createTeam(server);
  const meetingType = await createMeetingType(team.member, { bufferAfterMin: 15 });
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await createBooking(server, meetingType, '2027-02-09T14:00:00Z', { name: 'Omar Aziz', email: 'omar@example.com' });
  await createBooking(server, await createMeetingType(team.admin, { scope: 'personal' }), '2027-02-09T15:00:00Z');
  await server.deliverEmails();
  return { server, ...team };
}

function previewRemoval(actor, member, reassignToId) {
  return actor.call(endpoints.previewMemberRemoval, { params: { id: member.id }, query: { reassignToId } });
}

test('the preview lists the bookings that need a decision, and counts the co-hosted ones', async () => {
  const { server, owner, member } = await createTeamWithBookings();
  const teamType = await createMeetingType(owner, { name: 'Team demo', hostIds: [owner.id, member.id] });
  await createBooking(server, teamType, '2027-02-10T10:00:00Z');
  await createBooking(server, await createMeetingType(member, { scope: 'personal' }), '2027-02-11T10:00:00Z');

  expect(await previewRemoval(owner, member)).toMatchObject({
    bookingCount: 2,
    conflictCount: 0,
    coHostedBookingCount: 1,
    bookings: [{ participantNames: ['Mei Tanaka'] }, { participantNames: ['Omar Aziz'] }],
    deactivatedMeetingTypeNames: ['Consultation'],
  });
});

test('the preview lists first the bookings that the chosen teammate is not free for', async () => {
  const { admin, member } = await createTeamWithBookings();

  expect(await previewRemoval(member, member, admin.id)).toMatchObject({
    conflictCount: 1,
    bookings: [
      { start: '2027-02-09T14:00:00.000Z', hasConflict: true },
      { start: '2027-02-09T10:00:00.000Z', hasConflict: false },
    ],
  });
});

test('reassigning moves the free bookings and cancels those that conflict', async () => {
  const { owner, admin, member } = await createTeamWithBookings();

  await removeMember(owner, member, admin.id);

  expect(await listBookings(owner)).toMatchObject([
    { start: '2027-02-09T10:00:00.000Z', hosts: [{ displayName: 'Jonas Berg' }] },
  ]);
  expect(await listBookings(owner, 'cancelled')).toMatchObject([{ start: '2027-02-09T14:00:00.000Z' }]);
});

test('without a teammate, each booking is cancelled with notice', async () => {
  const { server, owner, member } = await createTeamWithBookings();

  await removeMember(owner, member);

  const emails = await server.deliverEmails();
  expect(await listBookings(owner)).toEqual([]);
  expect(parseInvitation(findEmail(emails, 'mei@example.com')).method).toBe('CANCEL');
  expect(findEmail(emails, 'omar@example.com').text).toContain('The host is no longer available.');
});

test('a booking with other hosts only loses the removed one', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const meetingType = await createMeetingType(owner, { hostIds: [owner.id, member.id] });
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  await removeMember(owner, member, admin.id);

  expect((await listBookings(owner)).map(listHostNames)).toEqual([['Sofia Lind']]);
});

test('pushes and reminders go to the new host and none to the removed member', async () => {
  const { server, owner, admin, member } = await createTeamWithBookings();
  await Promise.all([admin, member].map((user) => registerPushToken(user)));

  await removeMember(owner, member, admin.id);
  server.clock.setNow('2027-02-09T09:50:00Z');

  expect((await deliverPushes(server)).map(({ token, title }) => `${token} ${title}`)).toEqual([
    'ExpoPushToken[jonas] Assigned to you: Consultation',
    'ExpoPushToken[jonas] Starting soon: Consultation',
  ]);
});

test.each(['member', 'outsider'])('reassigning to the %s is refused and removes nobody', async (targetName) => {
  const { server, owner, member } = await createTeamWithBookings();
  const target = { member, outsider: await createUser(server, { displayName: 'Kai Moana' }) }[targetName];

  const { body } = await owner.send(endpoints.removeMember, {
    params: { id: member.id },
    body: { reassignToId: target.id },
  });

  expect(body.error.fields).toEqual({ reassignToId: 'Choose a teammate who is staying in the organization.' });
  expect(await listRoles(owner)).toContain('Rina Shah: member');
});

test('access has ended while bookings still await the job', async () => {
  const { server, owner, member } = await createTeamWithBookings();

  const result = await sendWithExpiredDeadline(server, () => removeMember(owner, member));

  expect(result).toEqual({ isComplete: false });
  expect(await listBookings(owner)).toHaveLength(1);
  expect(await listBookings(member)).toEqual([]);
});

test('a member cannot be invited again while bookings await the job', async () => {
  const { server, owner, member } = await createTeamWithBookings();
  await sendWithExpiredDeadline(server, () => removeMember(owner, member));

  const body = { email: member.email, role: 'member' };

  expect(await getErrorCode(owner, endpoints.inviteMember, { body })).toBe('validation_failed');
});

test('the job finishes a removal, with one notice for each booking', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  await insertHourlyBookings(server, await createMeetingType(member), 10);
  await sendWithExpiredDeadline(server, () => removeMember(owner, member, admin.id));

  const emails = await server.deliverEmails();

  expect(await listBookings(admin)).toMatchObject(Array(10).fill({ hosts: [{ displayName: 'Jonas Berg' }] }));
  expect(emails.filter(({ to }) => to === 'mei@example.com')).toHaveLength(10);
});

test('bookings reassigned to a teammate who is removed meanwhile follow the second decision', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  await insertHourlyBookings(server, await createMeetingType(member), 3);
  await sendWithExpiredDeadline(server, () => removeMember(owner, member, admin.id));

  await removeMember(owner, admin, owner.id);

  expect((await listBookings(owner)).flatMap(listHostNames)).toEqual(['Sofia Lind', 'Sofia Lind', 'Sofia Lind']);
});
