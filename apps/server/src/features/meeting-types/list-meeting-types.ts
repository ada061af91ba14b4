import type { MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { presentMeetingTypes } from './present-meeting-types';

export async function listMeetingTypes(context: UserContext): Promise<{ items: MeetingType[] }> {
  const meetingTypes = await context.collections.meetingTypes
    .find(buildHostVisibilityFilter(context.actor))
    .sort({ createdAt: 1 })
    .toArray();
  return { items: await presentMeetingTypes(context, meetingTypes) };
}
