import { hash, verify } from '@node-rs/argon2';
import type { SessionTokens } from '@repo/contracts';
import type { Context, RequestContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError, requireFound } from '../../http/api-error';
import { consumeRateLimits, refundRateLimits } from '../../http/rate-limits';
import { createToken } from '../../tokens';
import type { UserDocument } from './collections';
import { createSession } from './sessions';
import { consumeVerification } from './verify-email';

/** Normalizes first, because keyboards differ in how they compose accented letters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Verified in place of a missing hash, so that the response time does not reveal whether an account exists. */
const randomPasswordHash = hashPassword(createToken());

/** Returns the user with these credentials. Wrong attempts count against the rate limits. */
export async function verifyCredentials(
  context: RequestContext,
  email: string,
  password: string,
): Promise<UserDocument | undefined> {
  const rateLimitKeys = { WRONG_PASSWORDS_PER_EMAIL: email, WRONG_PASSWORDS_PER_ADDRESS: context.clientAddress };
  await consumeRateLimits(context, rateLimitKeys);
  const user = await context.collections.users.findOne({ email });
  const isCorrect = await verify(user?.passwordHash ?? (await randomPasswordHash), password.normalize('NFKC'));
  if (!user || !isCorrect) return undefined;
  await refundRateLimits(context, rateLimitKeys);
  return user;
}

export async function signInWithPassword(
  context: RequestContext,
  { email, password }: { email: string; password: string },
): Promise<SessionTokens> {
  const user = await verifyCredentials(context, email, password);
  if (!user) throw new ApiError('invalid_credentials', 'email and password do not match an account');
  return runTransaction(context, async (transaction) => {
    // The $inc conflicts with a concurrent `replacePassword`, which would otherwise miss the new session.
    const { matchedCount } = await transaction.collections.users.updateOne(
      { _id: user._id, passwordHash: user.passwordHash },
      { $inc: { version: 1 } },
      { session: transaction.session },
    );
    if (matchedCount === 0) throw new ApiError('invalid_credentials', 'email and password no longer match an account');
    return createSession(transaction, user._id);
  });
}

/** Stores `passwordHash` and ends every session except `keptSessionId`. */
export async function replacePassword(
  { collections, session }: Context,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  await collections.users.updateOne({ _id: userId }, { $set: { passwordHash } }, { session });
  await collections.sessions.deleteMany({ userId, _id: { $ne: keptSessionId } }, { session });
}

export async function resetPassword(
  context: Context,
  input: { verificationToken: string; password: string },
): Promise<SessionTokens> {
  const passwordHash = await hashPassword(input.password);
  return runTransaction(context, async (transaction) => {
    const { email } = await consumeVerification(transaction, input.verificationToken, 'verified');
    const user = requireFound(
      await transaction.collections.users.findOne({ email }, { session: transaction.session }),
      'user',
    );
    await replacePassword(transaction, user._id, passwordHash);
    return createSession(transaction, user._id);
  });
}
