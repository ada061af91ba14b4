import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { REQUEST_BATCH_DURATION_MS } from '../../src/features/organizations/batch-job';
import { createBooking, createUser } from './factories';
import { buildRanges, createSchedule } from './schedule-factories';

export function inviteMember(admin, email, role = 'member') {
  return admin.call(endpoints.inviteMember, { body: { email, role } });
}

export async function addMember(admin, user, role = 'member') {
  const { id } = await inviteMember(admin, user.email, role);
  await user.call(endpoints.acceptInvitation, { params: { id } });
}

/** Creates Northlight through the API, with the owner Sofia, the admin Jonas and the member Rina. */
export async function createTeam(server) {
  const owner = await createUser(server, { displayName: 'Sofia Lind' });
  const admin = await createUser(server, { displayName: 'Jonas Berg' });
  const member = await createUser(server, { displayName: 'Rina Shah' });
  const { id: orgId } = await owner.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  await addMember(owner, admin, 'admin');
  await addMember(owner, member);
  await server.deliverEmails();
  return { orgId, owner, admin, member };
}

export function removeMember(actor, member, reassignToId = null) {
  return actor.call(endpoints.removeMember, { params: { id: member.id }, body: { reassignToId } });
}

/** Lists the roster as 'Sofia Lind: owner'. */
export async function listRoles(viewer) {
  const { members } = await viewer.call(endpoints.getOrganization);
  return members.map(({ displayName, role }) => `${displayName}: ${role}`);
}

export async function listMeetingTypes(viewer) {
  return (await viewer.call(endpoints.listMeetingTypes)).items;
}

export async function listBookings(viewer, filter = 'upcoming') {
  return (await viewer.call(endpoints.listBookings, { query: { filter } })).items;
}

export function listHostNames({ hosts }) {
  return hosts.map(({ displayName }) => displayName);
}

/** Resolves to the error code of a refused request. */
export async function getErrorCode(user, endpoint, request) {
  return (await user.send(endpoint, request)).body.error?.code;
}

/** Creates a custom schedule that is open on Tuesdays, such as 2027-02-09, from 13:00 to 15:00. */
export function createAfternoonSchedule(user, settings = {}) {
  return createSchedule(user, { name: 'Afternoons', weekly: { 2: buildRanges('13:00-15:00') }, ...settings });
}

export async function listScheduleNames(viewer) {
  const { items } = await viewer.call(endpoints.listSchedules);
  return items.filter(({ isGlobal }) => !isGlobal).map(({ name }) => name);
}

/** Books the meeting type once, and copies that booking to each of `count - 1` following hours. */
export async function insertHourlyBookings(server, meetingType, count) {
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  const booking = await server.collections.bookings.findOne({ meetingTypeId: meetingType.id });
  const copies = Array.from({ length: count - 1 }, (_, index) => ({
    ...booking,
    _id: `${booking._id}-${index}`,
    start: new Date(booking.start.getTime() + (index + 1) * HOUR_MS),
    end: new Date(booking.end.getTime() + (index + 1) * HOUR_MS),
  }));
  await server.collections.bookings.insertMany(copies);
  await server.deliverEmails();
}

/** Runs `sendRequest` while time passes so fast that the request stops after one batch and leaves the rest to its job. */
export async function sendWithExpiredDeadline(server, sendRequest) {
  const { getNow, advance } = server.clock;
  server.clock.getNow = () => advance(REQUEST_BATCH_DURATION_MS);
  const result = await sendRequest();
  server.clock.getNow = getNow;
  return result;
}
