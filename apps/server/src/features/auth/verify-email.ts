import type { VerificationResult } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { consumeRateLimits, refundRateLimits } from '../../http/rate-limits';
import { createToken, hashToken, signValues } from '../../tokens';
import type { VerificationDocument } from './collections';
import { createSession } from './sessions';

export const VERIFICATION_LIFETIME_MIN = 15;

/** Keyed, because a plain hash of six digits can be reversed by trying them all. */
export function hashCode({ config }: Context, email: string, code: string): string {
  return signValues(config.secretKey, 'verification-code', email, code);
}

/** Stores a verification and returns its token. */
export async function createVerification(
  { collections, session, clock }: Context,
  fields: Pick<VerificationDocument, 'email' | 'purpose' | 'stage' | 'codeHash'>,
): Promise<string> {
  const token = createToken();
  const expiresAt = new Date(clock.getNow().getTime() + VERIFICATION_LIFETIME_MIN * MINUTE_MS);
  await collections.verifications.insertOne(
    { _id: createId(), ...fields, tokenHash: hashToken(token), expiresAt },
    { session },
  );
  return token;
}

export async function consumeVerification(
  { collections, session, clock }: Context,
  token: string,
  stage: VerificationDocument['stage'],
): Promise<VerificationDocument> {
  const verification = await collections.verifications.findOneAndDelete(
    { tokenHash: hashToken(token), stage, expiresAt: { $gt: clock.getNow() } },
    { session },
  );
  if (!verification) throw new ApiError('link_expired', 'token is unknown, used or expired');
  return verification;
}

async function completeVerification(
  context: Context,
  { email, purpose }: VerificationDocument,
): Promise<VerificationResult> {
  const user = await context.collections.users.findOne({ email }, { session: context.session });
  if (user && purpose === 'sign_in') return { status: 'signed_in', ...(await createSession(context, user._id)) };
  const verificationToken = await createVerification(context, { email, purpose, stage: 'verified' });
  return { status: user ? 'password_required' : 'profile_required', verificationToken };
}

export function verifyLink(context: Context, token: string): Promise<VerificationResult> {
  return runTransaction(context, async (transaction) =>
    completeVerification(transaction, await consumeVerification(transaction, token, 'emailed')),
  );
}

/** A guess is compared with every pending code, so it counts against each. Returns the ids that had an attempt left. */
async function consumeCodeAttempts(context: Context, email: string): Promise<string[]> {
  const pendingIds = await context.collections.verifications.distinct('_id', {
    email,
    stage: 'emailed',
    expiresAt: { $gt: context.clock.getNow() },
  });
  if (pendingIds.length === 0) throw new ApiError('invalid_code', 'email has no pending code');

  const results = await Promise.allSettled(
    pendingIds.map((id) => consumeRateLimits(context, { ATTEMPTS_PER_CODE: id })),
  );
  const allowedIds = pendingIds.filter((_id, index) => results[index]?.status === 'fulfilled');
  if (allowedIds.length === 0) throw results.find((result) => result.status === 'rejected')?.reason;
  return allowedIds;
}

export async function verifyCode(
  context: Context,
  { email, code }: { email: string; code: string },
): Promise<VerificationResult> {
  const verificationIds = await consumeCodeAttempts(context, email);
  const rateLimitKeys = { WRONG_CODES_PER_EMAIL: email };
  await consumeRateLimits(context, rateLimitKeys);
  const result = await runTransaction(context, async (transaction) => {
    const verification = await transaction.collections.verifications.findOneAndDelete(
      { _id: { $in: verificationIds }, codeHash: hashCode(context, email, code) },
      { session: transaction.session },
    );
    if (!verification) throw new ApiError('invalid_code', 'code is wrong, used or expired');
    return completeVerification(transaction, verification);
  });
  await refundRateLimits(context, rateLimitKeys);
  return result;
}
