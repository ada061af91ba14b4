import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { insertHourlyBookings, listBookings } from '../support/bookings';
import { listClientNames } from '../support/clients';
import { createBooking, createMeetingType, createUser, inviteMember, listSlotTimes } from '../support/factories';
import { listMeetingTypes } from '../support/meeting-types';
import { createTeam, listHostNames, removeMember, sendWithExpiredDeadline } from '../support/organizations';
import { createAfternoonSchedule, listScheduleNames } from '../support/schedules';
import { createTestServer } from '../support/test-server';

test('deleting an organization ends its memberships and invitations', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await inviteMember(owner, 'kai@example.com');

  await owner.call(endpoints.deleteOrganization);

  expect(await getErrorCode(member, endpoints.getOrganization)).toBe('not_found');
  expect(await server.collections.memberships.countDocuments()).toBe(0);
});

test('each record becomes personal to its ownerId, and nobody is emailed', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await createAfternoonSchedule(member);
  const meetingType = await createMeetingType(member);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await server.deliverEmails();

  await owner.call(endpoints.deleteOrganization);

  expect(await listMeetingTypes(member)).toMatchObject([{ orgId: null, active: true, url: meetingType.url }]);
  expect(await listBookings(member)).toMatchObject([{ orgId: null, status: 'confirmed' }]);
  expect(await listClientNames(member)).toEqual(['Mei Tanaka']);
  expect(await listScheduleNames(member)).toEqual(['Afternoons']);
  expect(await listBookings(owner)).toEqual([]);
  expect(await server.deliverEmails()).toEqual([]);
});

test('a team type keeps only its owner as host, under a free slug of their handle', async () => {
  const { owner, admin, member } = await createTeam(await createTestServer());
  await createMeetingType(admin, {
    name: 'Team',
    slug: 'intro',
    hostIds: [owner.id, member.id],
    hostMode: 'round_robin',
  });
  await createMeetingType(admin, { name: 'Own', slug: 'intro' });

  await owner.call(endpoints.deleteOrganization);

  const meetingTypes = await listMeetingTypes(admin);
  expect(meetingTypes.find(({ name }) => name === 'Own').url).toBe('https://book.example.com/jonas/intro');
  expect(meetingTypes.find(({ name }) => name === 'Team')).toMatchObject({
    url: 'https://book.example.com/jonas/intro-2',
    hosts: [{ displayName: 'Jonas Berg' }],
    hostMode: 'collective',
  });
});

test("meeting types that use a teammate's custom schedule share one copy of it", async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const { id: scheduleId } = await createAfternoonSchedule(member);
  const meetingType = await createMeetingType(admin, { scheduleId });
  await createMeetingType(admin, { scheduleId });

  await owner.call(endpoints.deleteOrganization);
  await member.call(endpoints.deleteSchedule, { params: { id: scheduleId } });

  expect(await listScheduleNames(admin)).toEqual(['Afternoons']);
  expect(await listSlotTimes(server, meetingType)).toEqual(['13:00', '14:00']);
});

test('a booking stays with all of its hosts', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  const meetingType = await createMeetingType(owner, { hostIds: [owner.id, member.id] });
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  await owner.call(endpoints.deleteOrganization);

  expect((await listBookings(member)).map(listHostNames)).toEqual([['Sofia Lind', 'Rina Shah']]);
  expect(await listBookings(owner)).toHaveLength(1);
});

test("an earlier removed member's past booking goes to the owner and not back to them", async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await createBooking(server, await createMeetingType(member), '2027-02-02T10:00:00Z');
  server.clock.setNow('2027-02-03T00:00:00Z');
  await removeMember(owner, member);

  await owner.call(endpoints.deleteOrganization);

  expect(await listBookings(owner, 'past')).toHaveLength(1);
  expect(await listBookings(member, 'past')).toEqual([]);
});

test("the organization's handle stays reserved", async () => {
  const server = await createTestServer();
  const { owner } = await createTeam(server);
  const outsider = await createUser(server, { displayName: 'Kai Moana' });

  await owner.call(endpoints.deleteOrganization);

  const { handle } = await outsider.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  expect(handle).toMatch(/^northlight-\d+$/);
  expect((await server.fetchPage('/northlight')).status).toBe(404);
});

test('the job converts the bookings that exceed one batch', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await insertHourlyBookings(server, await createMeetingType(member), 1200);
  const result = await sendWithExpiredDeadline(server, () => owner.call(endpoints.deleteOrganization));

  await server.runDueJobs();

  expect(result).toEqual({ isComplete: false });
  expect(await server.collections.bookings.countDocuments({ orgId: null, hostIds: member.id })).toBe(1200);
});

test('an unfinished removal is applied before the deletion', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  await insertHourlyBookings(server, await createMeetingType(member), 3);
  await sendWithExpiredDeadline(server, () => removeMember(owner, member, admin.id));

  await owner.call(endpoints.deleteOrganization);

  expect(await listBookings(admin)).toHaveLength(3);
  expect(await listClientNames(owner)).toEqual(['Mei Tanaka']);
  expect(await listBookings(member)).toEqual([]);
});
