import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { removeHostFromBooking } from '../../src/features/bookings/reassign-booking';
import { bookAndDeliver, buildStart, getBooking, listInvitationMethods } from '../support/bookings';
import { createMeetingType, submitBooking } from '../support/factories';
import { runAfterNextCall } from '../support/interleaving';
import { createTeam, listHostNames } from '../support/organizations';
import { createTestServer } from '../support/test-server';

/** Books a collective type of Sofia and the teammates in `coHostRoles`. */
async function createTeamBooking(coHostRoles) {
  const server = await createTestServer();
  const team = await createTeam(server);
  const hostIds = ['owner', ...coHostRoles].map((role) => team[role].id);
  const { id } = await bookAndDeliver(server, await createMeetingType(team.owner, { hostIds }), '10:00');
  const booking = await server.collections.bookings.findOne({ _id: id });
  const removeHost = (host) =>
    removeHostFromBooking(server, booking, { hostId: host.id, by: { userId: team.owner.id } });
  return { server, ...team, id, removeHost };
}

test('removeHostFromBooking keeps the other hosts and records the removal', async () => {
  const { owner, member, id, removeHost } = await createTeamBooking(['admin', 'member']);

  await removeHost(member);

  const booking = await getBooking(owner, id);
  expect(listHostNames(booking)).toEqual(['Sofia Lind', 'Jonas Berg']);
  expect(booking.history.at(-1)).toMatchObject({ action: 'host_removed', by: 'Sofia Lind' });
});

test('removeHostFromBooking updates the participant and cancels for the removed host', async () => {
  const { server, member, removeHost } = await createTeamBooking(['member']);

  await removeHost(member);

  expect(listInvitationMethods(await server.deliverEmails())).toEqual([
    'mei@example.com REQUEST',
    'rina@example.com CANCEL',
  ]);
});

test('removeHostFromBooking rejects the only host', async () => {
  const { owner, removeHost } = await createTeamBooking([]);

  await expect(removeHost(owner)).rejects.toThrow('is the only host');
});

test('a booking whose organization is deleted concurrently is refused', async () => {
  const server = await createTestServer();
  const { owner } = await createTeam(server);
  const meetingType = await createMeetingType(owner);
  runAfterNextCall(server.collections.meetingTypes, 'findOne', () => owner.call(endpoints.deleteOrganization));

  const { status } = await submitBooking(server, meetingType, buildStart('10:00'));

  expect(status).toBe(409);
  expect(await server.collections.bookings.countDocuments()).toBe(0);
});
