import { hashPassword } from '../../src/features/auth/passwords';
import { createSession } from '../../src/features/auth/sessions';
import { createApiClient } from './api-client';

/** Returns `user` with `send` and `call` on a new session, as on another phone. */
export async function startAnotherSession(server, user) {
  const { accessToken } = await createSession(server, user.id);
  return { ...user, accessToken, ...createApiClient(server.url, accessToken) };
}

export async function setPassword(server, user, password) {
  await server.collections.users.updateOne({ _id: user.id }, { $set: { passwordHash: await hashPassword(password) } });
}
