import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { assertCanEditRecord } from '../../permissions';
import { loadVisibleMeetingType } from './load-meeting-type';
import { presentMeetingType } from './present-meeting-types';
import { rethrowSlugConflict } from './slugs';

export async function updateMeetingType(
  context: UserContext,
  meetingTypeId: string,
  input: MeetingTypeInput,
): Promise<MeetingType> {
  const meetingType = await loadVisibleMeetingType(context, meetingTypeId);
  assertCanEditRecord(context.actor, meetingType);
  const changes = { ...input, slug: input.slug ?? meetingType.slug };
  await context.collections.meetingTypes
    .updateOne({ _id: meetingTypeId }, { $set: changes })
    .catch(rethrowSlugConflict);
  return presentMeetingType(context, { ...meetingType, ...changes });
}
