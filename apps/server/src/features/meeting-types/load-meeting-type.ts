import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { assertCanEditRecord, buildHostVisibilityFilter } from '../../permissions';
import type { MeetingTypeDocument } from './collections';

export async function loadVisibleMeetingType(
  { collections, session, actor }: UserContext,
  meetingTypeId: string,
): Promise<MeetingTypeDocument> {
  return requireFound(
    await collections.meetingTypes.findOne({ _id: meetingTypeId, ...buildHostVisibilityFilter(actor) }, { session }),
    'meeting type',
  );
}

export async function loadEditableMeetingType(
  context: UserContext,
  meetingTypeId: string,
): Promise<MeetingTypeDocument> {
  const meetingType = await loadVisibleMeetingType(context, meetingTypeId);
  assertCanEditRecord(context.actor, meetingType);
  return meetingType;
}
