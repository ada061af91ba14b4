import type { Poll, PollStatus } from '@repo/contracts';
import type { PollSettings, PollVoteDocument } from './collections';
import { isPollOpen } from './is-poll-open';

type VotedSlots = Pick<PollVoteDocument, 'slotStarts'>;

export function includesInstant(instants: Date[], instant: Date): boolean {
  return instants.some((other) => other.getTime() === instant.getTime());
}

export function filterVotesForSlot<Vote extends VotedSlots>(votes: Vote[], start: Date): Vote[] {
  return votes.filter(({ slotStarts }) => includesInstant(slotStarts, start));
}

function getPollStatus(poll: PollSettings, now: Date): PollStatus {
  if (poll.confirmation) return 'confirmed';
  return isPollOpen({ poll }, now) ? 'open' : 'closed';
}

export function presentPoll(poll: PollSettings, votes: VotedSlots[], now: Date): Poll {
  return {
    candidateSlots: poll.candidateSlots.map((start) => start.toISOString()),
    voteCounts: Object.fromEntries(
      poll.candidateSlots.map((start) => [start.toISOString(), filterVotesForSlot(votes, start).length]),
    ),
    maxVotesPerInvitee: poll.maxVotesPerInvitee,
    closesAt: poll.closesAt.toISOString(),
    status: getPollStatus(poll, now),
    voterCount: votes.filter(({ slotStarts }) => slotStarts.length > 0).length,
    bookingId: poll.confirmation?.bookingId ?? null,
    confirmedStart: poll.confirmation?.start.toISOString() ?? null,
  };
}
