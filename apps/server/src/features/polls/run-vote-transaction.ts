import { LIMITS } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { isPollOpen } from './is-poll-open';
import { listVotableCandidates, type CandidateFilter } from './list-votable-candidates';
import { requirePoll, type PollMeetingType } from './load-poll';

interface VoteRequest extends CandidateFilter {
  meetingTypeId: string;
  slotStarts: Date[];
}

async function assertVoteAllowed(context: Context, meetingType: PollMeetingType, request: VoteRequest): Promise<void> {
  const { maxVotesPerInvitee } = meetingType.poll;
  if (!meetingType.active || !isPollOpen(meetingType, context.clock.getNow())) {
    throw new ApiError('poll_closed', `meetingTypeId=${meetingType._id} takes no votes`, {
      slotStarts: 'Voting has just closed, so this wasn’t saved.',
    });
  }
  if (request.slotStarts.length > maxVotesPerInvitee) {
    throw new ApiError('vote_limit_exceeded', `slotStarts exceeds maxVotesPerInvitee=${maxVotesPerInvitee}`, {
      slotStarts: `You chose ${request.slotStarts.length}. Choose at most ${formatCount(maxVotesPerInvitee, 'time')}.`,
    });
  }
  const candidates = await listVotableCandidates(context, meetingType, request);
  for (const start of request.slotStarts) {
    const candidate = candidates.find((other) => other.start.getTime() === start.getTime());
    if (!candidate) {
      throw new ApiError('slot_unavailable', `start=${start.toISOString()} is not a future candidate`, {
        slotStarts: 'A time you chose is no longer in this poll. Check your choices and send them again.',
      });
    }
    if (candidate.isFull) {
      throw new ApiError('booking_full', `start=${start.toISOString()} has ${LIMITS.participantCount} votes`, {
        slotStarts: `A time you chose already has ${LIMITS.participantCount} votes, the most it can take. Choose another.`,
      });
    }
  }
}

/**
 * Runs `writeVote` if the poll accepts `request`. The $inc on `voteRevision` makes concurrent transactions for one poll
 * conflict, in any server process. The queue only spares them a retry.
 */
export function runVoteTransaction(
  context: Context,
  request: VoteRequest,
  writeVote: (transaction: Context, meetingType: PollMeetingType) => Promise<void>,
): Promise<void> {
  return context.hostQueue.acquire(`poll:${request.meetingTypeId}`, () =>
    runTransaction(context, async (transaction) => {
      const meetingType = requirePoll(
        await transaction.collections.meetingTypes.findOneAndUpdate(
          { _id: request.meetingTypeId, kind: 'poll' },
          { $inc: { 'poll.voteRevision': 1 } },
          { session: transaction.session },
        ),
      );
      await assertVoteAllowed(transaction, meetingType, request);
      await writeVote(transaction, meetingType);
    }),
  );
}
