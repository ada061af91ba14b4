import type { Context } from '../../context';
import { enqueuePush } from '../notifications/enqueue-push';
import type { PollMeetingType } from './load-poll';

export function enqueueVotePush(
  context: Context,
  { _id, name, hostIds }: PollMeetingType,
  body: string,
): Promise<void> {
  return enqueuePush(context, {
    userIds: hostIds,
    data: { type: 'poll.voted', meetingTypeId: _id },
    title: `Poll: ${name}`,
    body,
  });
}
