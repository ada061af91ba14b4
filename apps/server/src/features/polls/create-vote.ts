import type { Invitee, VoteInput } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { Context, RequestContext } from '../../context';
import { createId } from '../../database/create-id';
import { consumeRateLimits } from '../../http/rate-limits';
import { matchOrCreateClient } from '../clients/match-or-create-client';
import type { PublishedMeetingType } from '../meeting-types/published-meeting-type';
import type { PollVoteDocument } from './collections';
import { enqueueVoteEmail } from './emails/vote-email';
import { enqueueVotePush } from './enqueue-vote-push';
import type { PollMeetingType } from './load-poll';
import { runVoteTransaction } from './run-vote-transaction';

async function insertVote(
  transaction: Context,
  meetingType: PollMeetingType,
  voter: Invitee,
  slotStarts: Date[],
): Promise<PollVoteDocument> {
  const { collections, session, clock } = transaction;
  const client = await matchOrCreateClient(transaction, meetingType, { ...voter, phoneE164: voter.phone });
  const vote = {
    ...voter,
    _id: createId(),
    meetingTypeId: meetingType._id,
    clientId: client._id,
    slotStarts,
    createdAt: clock.getNow(),
  };
  await collections.pollVotes.insertOne(vote, { session });
  await enqueueVotePush(transaction, meetingType, `${voter.name} voted for ${formatCount(slotStarts.length, 'time')}`);
  return vote;
}

/** A repeat for one email address passes the same checks and has the same result, so it reveals no earlier vote. */
export async function createVote(
  context: RequestContext,
  { meetingType: { _id: meetingTypeId }, allowedInterval }: PublishedMeetingType,
  { slotStarts: startTexts, ...voter }: VoteInput,
): Promise<void> {
  await consumeRateLimits(context, {
    PUBLIC_WRITES_PER_EMAIL: voter.email,
    PUBLIC_WRITES_PER_ADDRESS: context.clientAddress,
  });
  const slotStarts = startTexts.map((start) => new Date(start));
  await runVoteTransaction(
    context,
    { meetingTypeId, slotStarts, allowedInterval },
    async (transaction, meetingType) => {
      const { collections, session } = transaction;
      const existingVote = await collections.pollVotes.findOne({ meetingTypeId, email: voter.email }, { session });
      const vote = existingVote ?? (await insertVote(transaction, meetingType, voter, slotStarts));
      await enqueueVoteEmail(transaction, meetingType, vote, { isRepeat: existingVote !== null });
    },
  );
}
