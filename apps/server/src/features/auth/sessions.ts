import type { SessionTokens } from '@repo/contracts';
import { DAY_MS, MINUTE_MS } from '@repo/time';
import type { Context, UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../permissions';
import { createToken, hashToken } from '../../tokens';
import type { SessionDocument } from './collections';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;
const KEPT_SUCCESSOR_COUNT = 4;

function issueTokens(
  { clock }: Context,
  previousRefreshTokenHashes: string[],
): { tokens: SessionTokens; fields: Omit<SessionDocument, '_id' | 'userId'> } {
  const now = clock.getNow().getTime();
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  const fields = {
    accessTokenHash: hashToken(tokens.accessToken),
    accessTokenExpiresAt: new Date(now + ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHashes: [...previousRefreshTokenHashes, hashToken(tokens.refreshToken)],
    expiresAt: new Date(now + SESSION_IDLE_LIFETIME_MS),
  };
  return { tokens, fields };
}

export async function createSession(context: Context, userId: string): Promise<SessionTokens> {
  const { tokens, fields } = issueTokens(context, []);
  await context.collections.sessions.insertOne({ _id: createId(), userId, ...fields }, { session: context.session });
  return tokens;
}

/**
 * `refreshToken` stays valid until a successor is first used, so a lost response signs nobody out.
 * A repeat keeps the earlier successors, because a delayed request can arrive after its own retry.
 */
export function refreshSession(context: Context, refreshToken: string): Promise<SessionTokens> {
  const refreshTokenHash = hashToken(refreshToken);
  return runTransaction(context, async ({ collections, session, clock }) => {
    const userSession = await collections.sessions.findOne(
      { refreshTokenHashes: refreshTokenHash, expiresAt: { $gt: clock.getNow() } },
      { session },
    );
    if (!userSession) throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
    const [lastUsedHash, ...successorHashes] = userSession.refreshTokenHashes;
    const keptHashes = lastUsedHash === refreshTokenHash ? successorHashes.slice(-KEPT_SUCCESSOR_COUNT) : [];
    const { tokens, fields } = issueTokens(context, [refreshTokenHash, ...keptHashes]);
    await collections.sessions.updateOne({ _id: userSession._id }, { $set: fields }, { session });
    return tokens;
  });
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
