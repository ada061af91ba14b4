import type { PublicPoll } from '@repo/contracts';
import type { Context } from '../../context';
import type { PublishedMeetingType } from '../meeting-types/published-meeting-type';
import { isPollOpen } from './is-poll-open';
import { listVotableCandidates } from './list-votable-candidates';
import { requirePoll } from './load-poll';

export async function getPublicPoll(context: Context, published: PublishedMeetingType): Promise<PublicPoll> {
  const meetingType = requirePoll(published.meetingType);
  const candidates = await listVotableCandidates(context, meetingType, published);
  return {
    isOpen: isPollOpen(meetingType, context.clock.getNow()),
    closesAt: meetingType.poll.closesAt.toISOString(),
    maxVotesPerInvitee: meetingType.poll.maxVotesPerInvitee,
    candidates: candidates.map(({ start, isFull }) => ({ start: start.toISOString(), isFull })),
  };
}
