import { LIMITS, type MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { isOrganizationAdmin } from '../../permissions';
import { insertMeetingType } from './create-meeting-type';
import { loadEditableMeetingType } from './load-meeting-type';
import { presentMeetingType } from './present-meeting-types';
import { createSecretToken } from './resolve-settings';
import { runSettingsTransaction } from './run-settings-transaction';

const COPY_SUFFIX = ' (copy)';

/** The pattern drops a surrogate pair that the truncation split. */
function createCopyName(name: string): string {
  return name.slice(0, LIMITS.nameLength - COPY_SUFFIX.length).replace(/\p{Surrogate}$/u, '') + COPY_SUFFIX;
}

/** The copy is inactive, so that nothing is published before it is edited. Only an admin's copy keeps teammates as hosts. */
export async function duplicateMeetingType(context: UserContext, meetingTypeId: string): Promise<MeetingType> {
  const copy = await runSettingsTransaction(context, async (transaction) => {
    const { actor } = transaction;
    const source = await loadEditableMeetingType(transaction, meetingTypeId);
    const { poll } = source;
    const settings = {
      ...source,
      name: createCopyName(source.name),
      hostIds: isOrganizationAdmin(actor, source.orgId) ? source.hostIds : [actor.user._id],
      secretToken: source.secretToken && createSecretToken(),
      poll: poll && {
        candidateSlots: poll.candidateSlots,
        maxVotesPerInvitee: poll.maxVotesPerInvitee,
        closesAt: poll.closesAt,
      },
      active: false,
    };
    return insertMeetingType(transaction, settings, null);
  });
  return presentMeetingType(context, copy);
}
