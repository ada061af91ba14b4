import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { listBookings } from '../support/bookings';
import { addMember, createBooking, createMeetingType, createUser } from '../support/factories';
import { listMeetingTypes, submitMeetingTypeUpdate } from '../support/meeting-types';
import { createTeam } from '../support/organizations';
import { createAfternoonSchedule, listScheduleNames } from '../support/schedules';
import { createTestServer } from '../support/test-server';

/** Creates four meeting types with one booking each, and three custom schedules. */
async function createTeamWithRecords() {
  const server = await createTestServer();
  const team = await createTeam(server);
  const { owner, member } = team;
  const meetingTypes = [
    await createMeetingType(owner, { name: 'By owner' }),
    await createMeetingType(owner, { name: 'Co-hosted', hostIds: [owner.id, member.id] }),
    await createMeetingType(member, { name: 'By member' }),
    await createMeetingType(member, { name: 'Personal', scope: 'personal' }),
  ];
  for (const [index, meetingType] of meetingTypes.entries()) {
    await createBooking(server, meetingType, `2027-02-09T1${index}:00:00Z`);
  }
  await createAfternoonSchedule(owner, { name: 'By owner' });
  await createAfternoonSchedule(member, { name: 'By member' });
  await createAfternoonSchedule(member, { name: 'Personal', scope: 'personal' });
  return { server, ...team };
}

test.each([
  ['owner', ['By member', 'By owner', 'Co-hosted']],
  ['admin', ['By member', 'By owner', 'Co-hosted']],
  ['member', ['By member', 'Co-hosted', 'Personal']],
])('the %s sees the meeting types and bookings %j', async (role, expectedNames) => {
  const viewer = (await createTeamWithRecords())[role];

  expect((await listMeetingTypes(viewer)).map(({ name }) => name).sort()).toEqual(expectedNames);
  expect((await listBookings(viewer)).map(({ title }) => title).sort()).toEqual(expectedNames);
});

test.each([
  ['admin', ['By member', 'By owner']],
  ['member', ['By member', 'Personal']],
])('the %s sees the custom schedules %j', async (role, expectedNames) => {
  const viewer = (await createTeamWithRecords())[role];

  expect((await listScheduleNames(viewer)).sort()).toEqual(expectedNames);
});

test("the owner sees no teammate's global schedule", async () => {
  const { owner } = await createTeam(await createTestServer());

  const { items } = await owner.call(endpoints.listSchedules);

  expect(items.map(({ ownerId }) => ownerId)).toEqual([owner.id]);
});

test("a teammate's booking answers not_found to a member who is no host", async () => {
  const { owner, member } = await createTeamWithRecords();
  const { id } = (await listBookings(owner)).find(({ title }) => title === 'By owner');

  expect(await getErrorCode(member, endpoints.getBooking, { params: { id } })).toBe('not_found');
});

test("a demoted admin loses the teammates' records at once", async () => {
  const { owner, admin } = await createTeamWithRecords();

  await owner.call(endpoints.changeMemberRole, { params: { id: admin.id }, body: { role: 'member' } });

  expect(await listMeetingTypes(admin)).toEqual([]);
  expect(await listBookings(admin)).toEqual([]);
  expect(await listScheduleNames(admin)).toEqual([]);
});

test('a meeting type created before joining stays personal, with its later bookings', async () => {
  const server = await createTestServer();
  const { owner } = await createTeam(server);
  const user = await createUser(server, { displayName: 'Kai Moana' });
  const meetingType = await createMeetingType(user);

  await addMember(owner, user);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  expect(await listMeetingTypes(owner)).toEqual([]);
  expect(await listBookings(owner)).toEqual([]);
});

test('a booking stays personal when its meeting type moves into the organization', async () => {
  const server = await createTestServer();
  const { owner, member } = await createTeam(server);
  const meetingType = await createMeetingType(member, { scope: 'personal' });
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  await submitMeetingTypeUpdate(member, meetingType, { scope: 'organization' });

  expect(await listMeetingTypes(owner)).toHaveLength(1);
  expect(await listBookings(owner)).toEqual([]);
});

test('a co-host sees none of a participant’s other bookings', async () => {
  const { member } = await createTeamWithRecords();
  const { participants } = (await listBookings(member)).find(({ title }) => title === 'Co-hosted');

  const { items } = await member.call(endpoints.listBookings, { query: { clientId: participants[0].clientId } });

  expect(items.map(({ title }) => title)).toEqual(['Co-hosted']);
});

test('an idempotency key does not replay for another user', async () => {
  const { owner, admin } = await createTeam(await createTestServer());
  const { id: meetingTypeId } = await createMeetingType(owner);
  const request = {
    body: { meetingTypeId, start: '2027-02-09T10:00:00Z', participant: { name: 'Tom Becker' } },
    headers: { 'Idempotency-Key': 'key-1' },
  };
  await owner.call(endpoints.createBooking, request);

  expect(await getErrorCode(admin, endpoints.createBooking, request)).toBe('slot_unavailable');
});
