import type { MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { editMeetingType } from './edit-meeting-type';
import { assertHostedIfActive } from './resolve-settings';

export function setMeetingTypeActive(
  context: UserContext,
  meetingTypeId: string,
  active: boolean,
): Promise<MeetingType> {
  return editMeetingType(context, meetingTypeId, ({ hostIds }) => {
    assertHostedIfActive({ active, hostIds });
    return { active };
  });
}
