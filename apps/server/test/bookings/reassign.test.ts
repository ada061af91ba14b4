import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import {
  bookAndDeliver,
  buildStart,
  GROUP_SETTINGS,
  listInvitationMethods,
  occupyHost,
  sendChange,
} from '../support/bookings';
import { createBooking, createMeetingType, createUser, setDailyHours, TOM } from '../support/factories';
import { createTeam } from '../support/organizations';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function createTeamBooking(settings) {
  const team = await createTeam(server);
  const meetingType = await createMeetingType(team.member, settings);
  const { id } = await bookAndDeliver(server, meetingType, '10:00');
  const sendReassign = (actor, toHost) =>
    sendChange(actor, endpoints.reassignBooking, id, { fromHostId: team.member.id, toHostId: toHost.id });
  return { ...team, meetingType, id, sendReassign };
}

test('a reassignment invites the new host, updates the participant and cancels for the old host', async () => {
  const { owner, admin, sendReassign } = await createTeamBooking();

  const { body } = await sendReassign(admin, owner);

  expect(body.hosts).toEqual([{ id: owner.id, displayName: 'Sofia Lind' }]);
  expect(listInvitationMethods(await server.deliverEmails())).toEqual([
    'mei@example.com REQUEST',
    'rina@example.com CANCEL',
    'sofia@example.com REQUEST',
  ]);
});

test('a reassignment ignores the new host’s working hours', async () => {
  const { owner, admin, sendReassign } = await createTeamBooking();
  await setDailyHours(server, owner, '14:00-15:00');

  expect((await sendReassign(admin, owner)).status).toBe(200);
});

test('a reassignment to a busy teammate is refused', async () => {
  const { owner, admin, sendReassign } = await createTeamBooking();
  await occupyHost(server, owner, '10:00');

  expect((await sendReassign(admin, owner)).body.error.code).toBe('slot_unavailable');
});

test('a reassignment to someone outside the organization is refused', async () => {
  const { admin, sendReassign } = await createTeamBooking();
  const outsider = await createUser(server, { displayName: 'Omar Haddad' });

  expect((await sendReassign(admin, outsider)).body.error.fields).toHaveProperty('toHostId');
});

test('a member cannot reassign their own booking', async () => {
  const { owner, member, sendReassign } = await createTeamBooking();

  expect((await sendReassign(member, owner)).status).toBe(403);
});

test('the candidates say who is free, free ones first', async () => {
  const { admin, id } = await createTeamBooking();
  await occupyHost(server, admin, '10:00');

  const { items } = await admin.call(endpoints.listReassignCandidates, { params: { id } });

  expect(items).toMatchObject([
    { displayName: 'Sofia Lind', isFree: true },
    { displayName: 'Jonas Berg', isFree: false },
  ]);
});

test('a reassigned group remains the only booking of its type and start', async () => {
  const { owner, admin, meetingType, id, sendReassign } = await createTeamBooking(GROUP_SETTINGS);
  await sendReassign(admin, owner);

  expect((await createBooking(server, meetingType, buildStart('10:00'), TOM)).id).toBe(id);
});
