import type { ProfileChanges, User } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { reloadCurrentUser } from '../auth/get-current-user';
import { changeHandle } from '../auth/handles';

/** `timeZone` changes only how times are shown, because each schedule has its own zone. */
export async function updateProfile(context: UserContext, changes: ProfileChanges): Promise<User> {
  const userId = context.actor.user._id;
  await runTransaction(context, async (transaction) => {
    if (changes.handle) await changeHandle(transaction, { profileKind: 'user', profileId: userId }, changes.handle);
    await transaction.collections.users.updateOne({ _id: userId }, { $set: changes }, { session: transaction.session });
  });
  return reloadCurrentUser(context);
}
