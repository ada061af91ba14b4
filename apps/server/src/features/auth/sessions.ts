import type { SessionTokens } from '@repo/contracts';
import { DAY_MS, MINUTE_MS } from '@repo/time';
import type { Context, UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../permissions';
import { createToken, hashToken } from '../../tokens';
import type { SessionDocument } from './collections';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;

function issueTokens(
  { clock }: Context,
  previousRefreshTokenHashes: string[],
): { tokens: SessionTokens; fields: Omit<SessionDocument, '_id' | 'userId'> } {
  const now = clock.getNow().getTime();
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  const fields = {
    accessTokenHash: hashToken(tokens.accessToken),
    accessTokenExpiresAt: new Date(now + ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHashes: [hashToken(tokens.refreshToken), ...previousRefreshTokenHashes],
    expiresAt: new Date(now + SESSION_IDLE_LIFETIME_MS),
  };
  return { tokens, fields };
}

export async function createSession(context: Context, userId: string): Promise<SessionTokens> {
  const { tokens, fields } = issueTokens(context, []);
  await context.collections.sessions.insertOne({ _id: createId(), userId, ...fields }, { session: context.session });
  return tokens;
}

/** `refreshToken` stays valid until its successor is first used, so a lost response signs nobody out. */
export async function refreshSession(context: Context, refreshToken: string): Promise<SessionTokens> {
  const refreshTokenHash = hashToken(refreshToken);
  const { tokens, fields } = issueTokens(context, [refreshTokenHash]);
  const { matchedCount } = await context.collections.sessions.updateOne(
    { refreshTokenHashes: refreshTokenHash, expiresAt: { $gt: context.clock.getNow() } },
    { $set: fields },
  );
  if (matchedCount === 0) throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
  return tokens;
}

export async function signOut({ collections, actor }: UserContext): Promise<void> {
  await collections.sessions.deleteOne({ _id: actor.sessionId });
}

export async function loadActor({ collections }: Context, userId: string, sessionId: string): Promise<Actor> {
  const [user, membership] = await Promise.all([
    collections.users.findOne({ _id: userId }),
    collections.memberships.findOne({ userId, status: 'active' }),
  ]);
  if (!user) throw new ApiError('unauthenticated', `userId=${userId} no longer exists`);
  return { user, sessionId, membership: membership && { orgId: membership.orgId, role: membership.role } };
}

export async function authenticateRequest(context: Context, authorizationHeader = ''): Promise<Actor> {
  const session = await context.collections.sessions.findOne({
    accessTokenHash: hashToken(authorizationHeader.replace(/^Bearer +/i, '')),
    accessTokenExpiresAt: { $gt: context.clock.getNow() },
  });
  if (!session) throw new ApiError('unauthenticated', 'access token is missing, unknown or expired');
  return loadActor(context, session.userId, session._id);
}
