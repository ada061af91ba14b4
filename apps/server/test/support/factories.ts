import { buildDemoEmail } from '../../dev/demo-data/demo-api';
import { createSession } from '../../src/features/auth/sessions';
import { createUser as insertUser } from '../../src/features/auth/sign-up';
import { createApiClient } from './api-client';
import { createMeetingType } from './api-factories';
import { buildRanges } from './schedules';

export * from './api-factories';

/** Returns the user with `send` and `call` for requests as that user. The access token outlives any clock change. */
export async function createUser(server, { displayName = 'Sofia Lind', timeZone = 'Europe/London', email } = {}) {
  const address = email ?? buildDemoEmail(displayName);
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
  const weekly = Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, buildRanges(dailyHours)]));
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
