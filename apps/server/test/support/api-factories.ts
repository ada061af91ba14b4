import { endpoints } from '@repo/contracts';
import { buildPublicRequest } from '../../dev/build-public-request';

// These factories use only the API, so screen and browser tests share them.

export { buildPublicRequest };

const MEI = { name: 'Mei Tanaka', email: 'mei@example.com', timeZone: 'Europe/London' };
export const TOM = { name: 'Tom Becker', email: 'tom@example.com' };

export function createMeetingType(host, settings = {}) {
  return host.call(endpoints.createMeetingType, {
    body: { name: 'Consultation', durationMin: 60, horizonDays: 365, ...settings },
  });
}

function buildBookingRequest(meetingType, start, { headers, ...invitee } = {}) {
  const body = { start, ...MEI, ...invitee };
  return { ...buildPublicRequest(meetingType), body, headers };
}

/** Books as an invitee and resolves to `{ status, body }`. */
export function submitBooking(server, meetingType, start, invitee) {
  return server.send(endpoints.createPublicBooking, buildBookingRequest(meetingType, start, invitee));
}

export function createBooking(server, meetingType, start, invitee) {
  return server.call(endpoints.createPublicBooking, buildBookingRequest(meetingType, start, invitee));
}

/** Lists the public slots of one UTC date as 'HH:mm' in UTC. */
export async function listSlotTimes(server, meetingType, date = '2027-02-09') {
  const { params, query } = buildPublicRequest(meetingType);
  const { slots } = await server.call(endpoints.listPublicSlots, {
    params,
    query: { ...query, from: `${date}T00:00:00Z`, to: `${date}T23:59:59Z` },
  });
  return slots.map(({ start }) => start.slice(11, 16));
}

function buildVoteRequest(poll, slotStarts, voter) {
  const body = { slotStarts, ...MEI, ...voter };
  return { ...buildPublicRequest(poll), body };
}

/** Votes and resolves to `{ status, body }`. */
export function submitVote(server, poll, slotStarts, voter) {
  return server.send(endpoints.createPublicVote, buildVoteRequest(poll, slotStarts, voter));
}

export function createVote(server, poll, slotStarts, voter) {
  return server.call(endpoints.createPublicVote, buildVoteRequest(poll, slotStarts, voter));
}

export function inviteMember(admin, email, role = 'member') {
  return admin.call(endpoints.inviteMember, { body: { email, role } });
}

export async function addMember(admin, user, role = 'member') {
  const { id } = await inviteMember(admin, user.email, role);
  await user.call(endpoints.acceptInvitation, { params: { id } });
}
