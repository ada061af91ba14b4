import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { defineBatchJob, sequenceSteps, updateBatch } from './batch-job';
import type { MemberRemoval } from './collections';
import { releaseNextBooking } from './release-bookings';
import { convertMeetingTypesToPersonal, transferMemberMeetingTypes } from './transfer-meeting-types';

type PendingRemoval = MemberRemoval & { orgId: string };

const transferMemberBatch = sequenceSteps<PendingRemoval>([
  releaseNextBooking,
  ({ collections }, { orgId, userId, newOwnerId }) =>
    updateBatch(collections.bookings, { ownerId: userId, orgId }, { $set: { ownerId: newOwnerId } }),
  ({ collections }, { orgId, userId, newOwnerId }) =>
    updateBatch(collections.clients, { ownerId: userId, orgId }, { $set: { ownerId: newOwnerId } }),
]);

/** Processes the organization's earliest unfinished removal, so that a later one sees the records that it passed on. */
async function processRemovalBatch(context: Context, orgId: string): Promise<boolean> {
  const membership = await context.collections.memberships.findOne(
    { orgId, removal: { $exists: true } },
    { sort: { 'removal.sequence': 1 } },
  );
  if (!membership?.removal) return false;
  const { _id, removal } = membership;
  if (await transferMemberBatch(context, { ...removal, orgId })) return true;

  await runTransaction(context, async (transaction) => {
    // Repeated for a meeting type from a request that was authenticated before the removal.
    await transferMemberMeetingTypes(transaction, orgId, removal);
    await transaction.collections.memberships.deleteOne({ _id }, { session: transaction.session });
  });
  return true;
}

/**
 * A personal booking is visible to its `hostIds`. Hosts who left earlier are dropped so that they regain no access,
 * and a booking without another host goes to its `ownerId`.
 */
function buildPersonalBookingUpdate(memberIds: string[]): object[] {
  return [
    { $set: { orgId: null, hostIds: { $filter: { input: '$hostIds', cond: { $in: ['$$this', memberIds] } } } } },
    { $set: { hostIds: { $cond: [{ $eq: ['$hostIds', []] }, ['$ownerId'], '$hostIds'] } } },
  ];
}

async function processDeletionBatch(context: Context, orgId: string): Promise<boolean> {
  const { collections } = context;
  if (await collections.organizations.findOne({ _id: orgId })) return false;
  const memberships = await collections.memberships.find({ orgId }).toArray();
  if (memberships.length === 0) return false;

  const memberIds = memberships.flatMap(({ userId }) => userId ?? []);
  if (await updateBatch(collections.bookings, { orgId }, buildPersonalBookingUpdate(memberIds))) return true;
  if (await updateBatch(collections.clients, { orgId }, { $set: { orgId: null } })) return true;
  await runTransaction(context, async (transaction) => {
    // Repeated for a meeting type from a request that was authenticated before the deletion.
    await convertMeetingTypesToPersonal(transaction, orgId);
    await collections.memberships.deleteMany({ orgId }, { session: transaction.session });
  });
  return true;
}

/** Transfers the bookings and clients of an organization's `removed` memberships, then deletes those memberships. */
export const transferRecordsJob = defineBatchJob<string>(
  'transfer_organization_records',
  sequenceSteps([processRemovalBatch, processDeletionBatch]),
);
