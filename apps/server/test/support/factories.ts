import { createSession } from '../../src/features/auth/sessions';
import { createUser as insertUser } from '../../src/features/auth/sign-up';
import { createApiClient } from './api-client';
import { createMeetingType } from './api-factories';

export * from './api-factories';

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

export async function createHostWithMeetingType(
  server,
  { dailyHours = '09:00-17:00', displayName, timeZone, ...settings } = {},
) {
  const host = await createUser(server, { displayName, timeZone });
  await setDailyHours(server, host, dailyHours);
  return { host, meetingType: await createMeetingType(host, settings) };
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
