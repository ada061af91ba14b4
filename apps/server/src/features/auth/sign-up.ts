import type { SessionTokens } from '@repo/contracts';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { createGlobalSchedule } from '../schedules/create-global-schedule';
import type { UserDocument } from './collections';
import { reserveGeneratedHandle } from './handles';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { consumeVerification } from './verify-email';

const DEFAULT_NOTIFICATION_SETTINGS = {
  bookingCreated: true,
  bookingCancelled: true,
  bookingRescheduled: true,
  bookingReminder: true,
  pollVoted: true,
  inviteAccepted: true,
};

export function createUser(
  context: Context,
  profile: Pick<UserDocument, 'email' | 'displayName' | 'timeZone' | 'passwordHash'>,
): Promise<UserDocument> {
  return runTransaction(context, async (transaction) => {
    const { collections, session, clock } = transaction;
    const userId = createId();
    const handle = await reserveGeneratedHandle(transaction, profile.displayName, {
      profileKind: 'user',
      profileId: userId,
    });
    const user = {
      _id: userId,
      ...profile,
      handle,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      createdAt: clock.getNow(),
    };
    await collections.users.insertOne(user, { session });
    await createGlobalSchedule(transaction, user);
    return user;
  });
}

interface SignUpInput {
  verificationToken: string;
  displayName: string;
  timeZone: string;
  /** Empty for an account without a password. */
  password: string;
}

export async function signUp(
  context: Context,
  { verificationToken, password, ...profile }: SignUpInput,
): Promise<SessionTokens> {
  const passwordHash = password ? await hashPassword(password) : null;
  return runTransaction(context, async (transaction) => {
    const { email } = await consumeVerification(transaction, verificationToken, 'verified');
    if (await transaction.collections.users.findOne({ email }, { session: transaction.session })) {
      throw new ApiError('link_expired', 'the email address of verificationToken already has an account');
    }
    const user = await createUser(transaction, { email, ...profile, passwordHash });
    return createSession(transaction, user._id);
  });
}
