import type { Context } from '../../../context';
import { loadUsers } from '../../auth/profiles';
import { formatHostNames } from '../../meeting-types/host-names';
import type { PollMeetingType } from '../load-poll';

export interface PollSender {
  /** "Spring planning with Sofia Lind" */
  title: string;
  replyTo?: string;
}

export async function loadPollSender(context: Context, meetingType: PollMeetingType): Promise<PollSender> {
  const usersById = await loadUsers(context, meetingType.hostIds);
  return {
    title: `${meetingType.name} with ${formatHostNames(meetingType, usersById)}`,
    replyTo: usersById.get(meetingType.hostIds[0] ?? '')?.email,
  };
}
