import type { MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import { editMeetingType } from './edit-meeting-type';
import { createSecretToken } from './resolve-settings';

export function regenerateLink(context: UserContext, meetingTypeId: string): Promise<MeetingType> {
  return editMeetingType(context, meetingTypeId, ({ secretToken }) => {
    if (secretToken === null) throw createValidationError({ secret: 'Only a secret link can be regenerated.' });
    return { secretToken: createSecretToken() };
  });
}
