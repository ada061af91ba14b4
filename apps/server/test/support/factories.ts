import { endpoints } from '@repo/contracts';
import { createSession } from '../../src/features/auth/sessions';
import { createUser as insertUser } from '../../src/features/auth/sign-up';
import { createApiClient } from './api-client';

/** Returns the user with `send` and `call` for requests as that user. The access token outlives any clock change. */
export async function createUser(server, { displayName = 'Sofia Lind', timeZone = 'Europe/London', email } = {}) {
  const address = email ?? `${displayName.split(' ')[0].toLowerCase()}@example.com`;
  const user = await insertUser(server, { email: address, displayName, timeZone, passwordHash: null });
  const { accessToken } = await createSession(server, user._id);
  await server.collections.sessions.updateOne(
    { userId: user._id },
    { $set: { accessTokenExpiresAt: new Date('2100-01-01') } },
  );
  return { ...user, id: user._id, accessToken, ...createApiClient(server.url, accessToken) };
}

/** Opens `dailyHours`, such as '09:00-12:00', on all seven days of the user's global schedule. */
export async function setDailyHours(server, user, dailyHours) {
  const [start, end] = dailyHours.split('-');
  const weekly = Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, [{ start, end }]]));
  await server.collections.schedules.updateOne({ ownerId: user.id, isGlobal: true }, { $set: { weekly } });
}

export function createMeetingType(host, settings = {}) {
  return host.call(endpoints.createMeetingType, {
    body: { name: 'Consultation', durationMin: 60, horizonDays: 365, ...settings },
  });
}

export async function createHostWithMeetingType(
  server,
  { dailyHours = '09:00-17:00', displayName, timeZone, ...settings } = {},
) {
  const host = await createUser(server, { displayName, timeZone });
  await setDailyHours(server, host, dailyHours);
  return { host, meetingType: await createMeetingType(host, settings) };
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

/** Writes an organization directly, with `owner` and the other users in their roles, and returns its id. */
export async function insertOrganization(server, owner, { admins = [], members = [] } = {}) {
  const orgId = `organization-of-${owner.id}`;
  const createdAt = server.clock.getNow();
  await server.collections.organizations.insertOne({
    _id: orgId,
    name: 'Northlight Studio',
    handle: 'northlight',
    ownerId: owner.id,
    createdAt,
  });
  await server.collections.handles.insertOne({ _id: 'northlight', profileKind: 'organization', profileId: orgId });
  const memberships = Object.entries({ owner: [owner], admin: admins, member: members }).flatMap(([role, users]) =>
    users.map((user) => ({
      _id: `membership-of-${user.id}`,
      orgId,
      userId: user.id,
      role,
      status: 'active',
      inviteEmail: user.email,
      invitedAt: createdAt,
    })),
  );
  await server.collections.memberships.insertMany(memberships);
  return orgId;
}
