import type { Completion } from '@repo/contracts';
import type { UserContext } from '../../context';
import { assertOrganizationOwner } from '../../permissions';
import { enqueueBatchTask, runBatchTask } from './batch-job';
import { runOrganizationTransaction } from './memberships';
import { convertMeetingTypesToPersonal } from './transfer-meeting-types';
import { transferRecordsJob } from './transfer-records';

/** The organization's handles stay reserved, so that a printed QR code never leads to a stranger's page. */
export async function deleteOrganization(context: UserContext): Promise<Completion> {
  const task = await runOrganizationTransaction(context, async (transaction, { _id: orgId }) => {
    const { collections, session, actor } = transaction;
    assertOrganizationOwner(actor);
    await collections.organizations.deleteOne({ _id: orgId }, { session });
    await collections.memberships.deleteMany({ orgId, status: 'invited' }, { session });
    await collections.memberships.updateMany({ orgId }, { $set: { status: 'removed' } }, { session });
    await convertMeetingTypesToPersonal(transaction, orgId);
    return enqueueBatchTask(transaction, transferRecordsJob, orgId);
  });
  return runBatchTask(context, transferRecordsJob, task);
}
