import type { Completion } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { lockHosts } from '../bookings/reserve-slot';
import { enqueueBatchTask, runBatchTask } from '../organizations/batch-job';
import { runOrganizationTransaction } from '../organizations/memberships';
import { endMembership } from '../organizations/remove-member';
import { deleteAccountJob, deleteAccountAccess } from './delete-account-records';

/** Ends the user's access and bookability in one transaction. `deleteAccountJob` deletes the records. */
export async function deleteAccount(context: UserContext, reassignToId: string | null): Promise<Completion> {
  const { _id: userId, email } = context.actor.user;
  const task = await runTransaction(context, async (transaction) => {
    const { collections, session, actor } = transaction;
    if (actor.membership) {
      await runOrganizationTransaction(transaction, (lockedTransaction, organization) =>
        endMembership(lockedTransaction, organization, { userId, reassignToId }),
      );
    }
    await lockHosts(transaction, [userId]);
    await collections.meetingTypes.updateMany(
      { orgId: null, ownerId: userId },
      { $set: { active: false } },
      { session },
    );
    await deleteAccountAccess(transaction, { userId, email });
    return enqueueBatchTask(transaction, deleteAccountJob, { userId, email });
  });
  return runBatchTask(context, deleteAccountJob, task);
}
