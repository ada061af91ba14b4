import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { deleteVotesForRemovedCandidates } from '../polls/delete-votes';
import { editMeetingType } from './edit-meeting-type';
import { assertLockedFieldsUnchanged } from './locked-fields';
import { resolveSettings } from './resolve-settings';

export function updateMeetingType(
  context: UserContext,
  meetingTypeId: string,
  { slug, ...input }: MeetingTypeInput,
): Promise<MeetingType> {
  return editMeetingType(context, meetingTypeId, async (stored, transaction) => {
    assertLockedFieldsUnchanged(stored, { kind: input.kind ?? stored.kind, durationMin: input.durationMin });
    const settings = await resolveSettings(transaction, stored, input);
    if (stored.poll && settings.poll)
      await deleteVotesForRemovedCandidates(transaction, meetingTypeId, stored.poll, settings.poll);
    return { ...settings, slug: slug ?? stored.slug };
  });
}
