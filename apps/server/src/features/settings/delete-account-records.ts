import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { deleteJob, PermanentJobError } from '../../jobs/job-definition';
import { deleteUserHandles } from '../auth/handles';
import { deleteMeetingTypeRecords } from '../meeting-types/delete-meeting-type';
import { defineBatchJob, deleteBatch, sequenceSteps, updateBatch } from '../organizations/batch-job';
import { releaseNextBooking } from '../organizations/release-bookings';
import { transferRecordsJob } from '../organizations/transfer-records';

interface Account {
  userId: string;
  email: string;
}

/** Deletes the sessions, password, verifications and invitations of the account. */
export async function deleteAccountAccess(
  { collections, session }: Context,
  { userId, email }: Account,
): Promise<void> {
  await collections.sessions.deleteMany({ userId }, { session });
  await collections.users.updateOne({ _id: userId }, { $set: { passwordHash: null } }, { session });
  await collections.verifications.deleteMany({ email }, { session });
  await collections.memberships.deleteMany({ inviteEmail: email, status: 'invited' }, { session });
}

/** Runs first, because the deletion of an organization adds to the user's personal records. */
async function transferOrganizationBatch(context: Context, { userId, email }: Account): Promise<boolean> {
  const membership = await context.collections.memberships.findOne({ inviteEmail: email, userId });
  if (!membership) return false;
  if (membership.status === 'active') {
    throw new PermanentJobError(`userId=${userId} joined orgId=${membership.orgId} during the account's deletion`);
  }
  return transferRecordsJob.runBatch(context, membership.orgId);
}

function deleteNextMeetingType(context: Context, { userId }: Account): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const meetingType = await collections.meetingTypes.findOne({ orgId: null, ownerId: userId }, { session });
    if (meetingType) await deleteMeetingTypeRecords(transaction, meetingType._id);
    return meetingType !== null;
  });
}

/** Precedes the deletion of the busy blocks, so that no sync writes them again. They are too many for one transaction. */
function deleteNextFeed(context: Context, { userId }: Account): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const feed = await collections.calendarFeeds.findOneAndDelete({ userId }, { session });
    if (feed) await deleteJob(transaction, feed._id);
    return feed !== null;
  });
}

/** A personal booking has another host only if it came from a deleted organization. It then stays with that host. */
const deleteBookingBatch = sequenceSteps<Account>([
  (context, { userId }) => releaseNextBooking(context, { orgId: null, userId, actorId: userId, reassignToId: null }),
  ({ collections }, { userId }) => deleteBatch(collections.bookings, { hostIds: [userId], orgId: null }),
  ({ collections }, { userId }) =>
    updateBatch(
      collections.bookings,
      { hostIds: userId, orgId: null, 'hostIds.1': { $exists: true } },
      { $pull: { hostIds: userId } },
    ),
  ({ collections }, { userId }) =>
    updateBatch(collections.bookings, { ownerId: userId, orgId: null }, [
      { $set: { ownerId: { $first: '$hostIds' } } },
    ]),
]);

/** Runs last, because the cancellation notices name the host. */
function deleteUser(context: Context, account: Account): Promise<boolean> {
  const { userId } = account;
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const { deletedCount } = await collections.users.deleteOne({ _id: userId }, { session });
    if (deletedCount === 0) return false;
    await deleteAccountAccess(transaction, account);
    await collections.schedules.deleteMany({ ownerId: userId, orgId: null }, { session });
    await collections.hostLocks.deleteOne({ _id: userId }, { session });
    await deleteUserHandles(transaction, userId);
    return true;
  });
}

export const deleteAccountJob = defineBatchJob<Account>(
  'delete_account',
  sequenceSteps([
    transferOrganizationBatch,
    deleteNextMeetingType,
    deleteBookingBatch,
    ({ collections }, { userId }) => deleteBatch(collections.clients, { ownerId: userId, orgId: null }),
    deleteNextFeed,
    ({ collections }, { userId }) => deleteBatch(collections.busyBlocks, { userId }),
    deleteUser,
  ]),
);
