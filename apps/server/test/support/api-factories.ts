import { endpoints } from '@repo/contracts';

// These factories use only the API, so screen and browser tests share them.

export function createMeetingType(host, settings = {}) {
  return host.call(endpoints.createMeetingType, {
    body: { name: 'Consultation', durationMin: 60, horizonDays: 365, ...settings },
  });
}

/** Returns the `params` and `query` that address `meetingType` on public endpoints. */
export function buildPublicRequest(meetingType) {
  const { pathname, searchParams } = new URL(meetingType.url);
  const [, handle, slug] = pathname.split('/');
  return { params: { handle, slug }, query: Object.fromEntries(searchParams) };
}

function buildBookingRequest(meetingType, start, { headers, ...invitee } = {}) {
  const body = { start, name: 'Mei Tanaka', email: 'mei@example.com', timeZone: 'Europe/London', ...invitee };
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
