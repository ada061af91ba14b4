import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { listBookings } from '../support/bookings';
import { listClientNames } from '../support/clients';
import { createBooking, createMeetingType, submitBooking } from '../support/factories';
import { listMeetingTypes } from '../support/meeting-types';
import { createTeam, listHostNames, listRoles, removeMember } from '../support/organizations';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createAfternoonSchedule, listScheduleNames } from '../support/schedules';
import { createTestServer } from '../support/test-server';

test('after the creator of a two-host type is removed, a new booking has one host and does not reach them', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const meetingType = await createMeetingType(admin, { hostIds: [admin.id, member.id] });
  await Promise.all([admin, member].map((user) => registerPushToken(user)));
  await removeMember(owner, admin);

  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  const [booking] = await listBookings(owner);
  expect(listHostNames(booking)).toEqual(['Rina Shah']);
  expect((await server.deliverEmails()).map(({ to }) => to).sort()).toEqual(['mei@example.com', 'rina@example.com']);
  expect(await deliverPushes(server)).toMatchObject([{ token: 'ExpoPushToken[rina]' }]);
  expect(await getErrorCode(admin, endpoints.getBooking, { params: { id: booking.id } })).toBe('not_found');
  expect(await listMeetingTypes(admin)).toEqual([]);
});

test('a member who leaves is off the roster and has no organization', async () => {
  const { owner, member } = await createTeam(await createTestServer());

  const result = await member.call(endpoints.leaveOrganization, { body: { reassignToId: null } });

  expect(result).toEqual({ isComplete: true });
  expect(await listRoles(owner)).toEqual(['Sofia Lind: owner', 'Jonas Berg: admin']);
  expect((await member.call(endpoints.getCurrentUser)).organization).toBeNull();
});

test("a type left without a host becomes inactive and moves to the owner's handle", async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const meetingType = await createMeetingType(member);

  await removeMember(admin, member);

  expect(await listMeetingTypes(owner)).toMatchObject([
    { ownerId: owner.id, hosts: [], active: false, url: 'https://book.example.com/sofia/consultation' },
  ]);
  expect((await server.fetchPage(meetingType.url)).status).toBe(404);
});

test("a slug that is taken under the owner's handle gets a suffix", async () => {
  const { owner, member } = await createTeam(await createTestServer());
  await createMeetingType(owner, { name: 'By owner', slug: 'intro', scope: 'personal' });
  await createMeetingType(member, { name: 'By member', slug: 'intro' });

  await removeMember(owner, member);

  const slugs = (await listMeetingTypes(owner)).map(({ name, slug }) => `${name}: ${slug}`);
  expect(slugs.sort()).toEqual(['By member: intro-2', 'By owner: intro']);
});

test('a round-robin type keeps rotating among the remaining hosts', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const hostIds = [member.id, owner.id, admin.id];
  const meetingType = await createMeetingType(owner, { hostIds, hostMode: 'round_robin' });
  await removeMember(owner, member);

  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await createBooking(server, meetingType, '2027-02-09T11:00:00Z');

  expect((await listBookings(owner)).flatMap(listHostNames)).toEqual(['Sofia Lind', 'Jonas Berg']);
});

test("the member's bookings, clients and custom schedules pass to the owner", async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  await createAfternoonSchedule(member);
  await createBooking(server, await createMeetingType(member), '2027-02-02T10:00:00Z');
  server.clock.setNow('2027-02-03T00:00:00Z');

  await removeMember(admin, member);

  const { bookings, clients, schedules } = server.collections;
  for (const collection of [bookings, clients, schedules]) {
    expect(await collection.distinct('ownerId', { orgId: { $ne: null } })).toEqual([owner.id]);
  }
  expect(await listBookings(owner, 'past')).toMatchObject([{ hosts: [{ displayName: 'Rina Shah' }] }]);
  expect(await listBookings(member, 'past')).toEqual([]);
});

test('personal records leave with the member', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  await createAfternoonSchedule(member, { scope: 'personal' });
  await createBooking(server, await createMeetingType(member, { scope: 'personal' }), '2027-02-09T10:00:00Z');

  await removeMember(owner, member);

  expect(await listMeetingTypes(member)).toMatchObject([{ active: true }]);
  expect(await listBookings(member)).toMatchObject([{ status: 'confirmed' }]);
  expect(await listClientNames(member)).toEqual(['Mei Tanaka']);
  expect(await listScheduleNames(member)).toEqual(['Afternoons']);
});

test('a share link of a type that keeps a host still opens', async () => {
  const server = await createTestServer();
  const { owner, admin, member } = await createTeam(server);
  const { id } = await createMeetingType(admin, { hostIds: [member.id] });
  const body = { rangeStart: '2027-02-09', rangeEnd: '2027-02-10', timeZone: 'Europe/London' };
  const { url } = await admin.call(endpoints.createShareLink, { params: { id }, body });

  await removeMember(owner, admin);

  expect((await server.fetchPage(`${url}?tz=Europe/London`)).html).toContain('Consultation');
});

test('bookings that race with a removal never stay with the removed host', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  const meetingType = await createMeetingType(member);
  const starts = [10, 11, 12, 13, 14, 15].map((hour) => `2027-02-09T${hour}:00:00Z`);

  const [, ...responses] = await Promise.all([
    removeMember(owner, member, owner.id),
    ...starts.map((start) => submitBooking(server, meetingType, start)),
  ]);

  const acceptedResponses = responses.filter(({ status }) => status === 201);
  expect((await listBookings(owner)).flatMap(listHostNames)).toEqual(acceptedResponses.map(() => 'Sofia Lind'));
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
});
