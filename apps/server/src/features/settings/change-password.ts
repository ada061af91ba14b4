import type { PasswordChange, User } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { createValidationError } from '../../http/api-error';
import { reloadCurrentUser } from '../auth/get-current-user';
import { hashPassword, replacePassword, verifyCredentials } from '../auth/passwords';

/** Refuses with a field error, because a client treats a 401 as an expired session. */
async function assertCurrentPassword(context: UserContext, currentPassword: string): Promise<void> {
  if (!currentPassword) throw createValidationError({ currentPassword: 'Enter your current password.' });
  if (!(await verifyCredentials(context, context.actor.user.email, currentPassword)))
    throw createValidationError({ currentPassword: 'That isn’t your current password.' });
}

export async function changePassword(
  context: UserContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<User> {
  const { user, sessionId } = context.actor;
  if (user.passwordHash !== null) await assertCurrentPassword(context, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, (transaction) => replacePassword(transaction, user._id, passwordHash, sessionId));
  return reloadCurrentUser(context);
}
