import type { Context } from '../../../context';
import { loadUsers, presentHost } from '../../auth/profiles';
import { formatNames } from '../../bookings/emails/booking-notice';
import type { PollMeetingType } from '../load-poll';

interface PollSender {
  /** "Spring planning with Sofia Lind" */
  title: string;
  replyTo?: string;
}

export async function loadPollSender(context: Context, meetingType: PollMeetingType): Promise<PollSender> {
  const usersById = await loadUsers(context, meetingType.hostIds);
  const hostNames = meetingType.hostIds.map((hostId) => presentHost(usersById, hostId).displayName);
  return {
    title: `${meetingType.name} with ${formatNames(hostNames)}`,
    replyTo: usersById.get(meetingType.hostIds[0] ?? '')?.email,
  };
}
