import type { Completion } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import { assertCanRemoveMember } from '../../permissions';
import { lockHosts } from '../bookings/reserve-slot';
import { enqueueBatchTask, runBatchTask } from './batch-job';
import type { OrganizationDocument } from './collections';
import { loadMembership, runOrganizationTransaction, type LockedOrganization } from './memberships';
import { transferMemberMeetingTypes } from './transfer-meeting-types';
import { transferRecordsJob } from './transfer-records';

export interface RemovalRequest {
  userId: string;
  reassignToId: string | null;
}

export async function assertValidRemoval(
  context: UserContext,
  organization: OrganizationDocument,
  { userId, reassignToId }: RemovalRequest,
): Promise<void> {
  const { collections, session, actor } = context;
  assertCanRemoveMember(actor, organization, userId);
  await loadMembership(context, organization._id, userId);
  if (reassignToId === null) return;
  const teammate = await collections.memberships.findOne(
    { orgId: organization._id, userId: reassignToId, status: 'active' },
    { session },
  );
  if (!teammate || reassignToId === userId) {
    throw createValidationError({ reassignToId: 'Choose a teammate who is staying in the organization.' });
  }
}

/** Ends the member's access and hosting. The caller enqueues a job that runs the batches of `transferRecordsJob`. */
export async function endMembership(
  transaction: UserContext,
  organization: LockedOrganization,
  request: RemovalRequest,
): Promise<void> {
  const { collections, session, actor } = transaction;
  const { _id: orgId, ownerId, version } = organization;
  const { userId } = request;
  await assertValidRemoval(transaction, organization, request);
  // A concurrent booking either commits first and is then released, or is refused because the type's hostIds changed.
  await lockHosts(transaction, [userId]);

  const removal = { ...request, sequence: version, actorId: actor.user._id, newOwnerId: ownerId };
  await collections.memberships.updateOne(
    { userId, status: 'active' },
    { $set: { status: 'removed', removal } },
    { session },
  );
  await collections.memberships.updateMany({ orgId, inviterId: userId }, { $unset: { inviterId: '' } }, { session });
  await transferMemberMeetingTypes(transaction, orgId, removal);
}

export async function removeMember(context: UserContext, request: RemovalRequest): Promise<Completion> {
  const task = await runOrganizationTransaction(context, async (transaction, organization) => {
    await endMembership(transaction, organization, request);
    return enqueueBatchTask(transaction, transferRecordsJob, organization._id);
  });
  return runBatchTask(context, transferRecordsJob, task);
}
