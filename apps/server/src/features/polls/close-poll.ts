import type { PollResults } from '@repo/contracts';
import type { UserContext } from '../../context';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { getPollResults } from './get-poll-results';
import { requirePoll } from './load-poll';

/** Moves `closesAt` back to now. A candidate can still be confirmed afterwards, so voters get no email yet. */
export async function closePoll(context: UserContext, meetingTypeId: string): Promise<PollResults> {
  requirePoll(await loadVisibleMeetingType(context, meetingTypeId));
  await context.collections.meetingTypes.updateOne(
    { _id: meetingTypeId, kind: 'poll' },
    { $min: { 'poll.closesAt': context.clock.getNow() } },
  );
  return getPollResults(context, meetingTypeId);
}
