import { LIMITS } from '@repo/contracts';
import type { Interval } from '@repo/scheduling';
import type { Context } from '../../context';
import { loadVotes, type PollMeetingType } from './load-poll';
import { filterVotesForSlot } from './present-poll';

export interface VotableCandidate {
  start: Date;
  isFull: boolean;
}

export interface CandidateFilter {
  /** A share link's date range. */
  allowedInterval?: Interval;
  /** The vote being changed, which does not count against a candidate's capacity. */
  ignoredVoteId?: string;
}

/** Lists the future candidates that a voter sees. */
export async function listVotableCandidates(
  context: Context,
  { _id, poll }: PollMeetingType,
  { allowedInterval = { start: 0, end: Infinity }, ignoredVoteId }: CandidateFilter,
): Promise<VotableCandidate[]> {
  const otherVotes = (await loadVotes(context, _id)).filter((vote) => vote._id !== ignoredVoteId);
  return poll.candidateSlots
    .filter((start) => start > context.clock.getNow())
    .filter((start) => start.getTime() >= allowedInterval.start && start.getTime() < allowedInterval.end)
    .map((start) => ({ start, isFull: filterVotesForSlot(otherVotes, start).length >= LIMITS.participantCount }));
}
