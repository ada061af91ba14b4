import type { MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { lockSchedule } from '../schedules/lock-schedule';
import type { MeetingTypeDocument } from './collections';
import { loadEditableMeetingType } from './load-meeting-type';
import { presentMeetingType } from './present-meeting-types';
import { runSettingsTransaction } from './run-settings-transaction';
import { rethrowSlugConflict } from './slugs';

type MeetingTypeChanges = Partial<MeetingTypeDocument>;

/**
 * Stores the result of `computeChanges` in the transaction that read the type, so that a concurrent booking or vote
 * conflicts with it. A new `secretToken` ends the type's share links.
 */
export async function editMeetingType(
  context: UserContext,
  meetingTypeId: string,
  computeChanges: (
    stored: MeetingTypeDocument,
    transaction: UserContext,
  ) => MeetingTypeChanges | Promise<MeetingTypeChanges>,
): Promise<MeetingType> {
  const meetingType = await runSettingsTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const stored = await loadEditableMeetingType(transaction, meetingTypeId);
    const changes = await computeChanges(stored, transaction);
    if (changes.scheduleId) await lockSchedule(transaction, changes.scheduleId);
    await collections.meetingTypes
      .updateOne({ _id: meetingTypeId }, { $set: changes }, { session })
      .catch(rethrowSlugConflict);
    if (changes.secretToken && changes.secretToken !== stored.secretToken) {
      await collections.shareLinks.deleteMany({ meetingTypeId }, { session });
    }
    return { ...stored, ...changes };
  });
  return presentMeetingType(context, meetingType);
}
