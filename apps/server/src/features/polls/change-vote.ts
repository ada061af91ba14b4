import type { RequestContext } from '../../context';
import { consumeRateLimits } from '../../http/rate-limits';
import type { PollVoteDocument } from './collections';
import { enqueueVotePush } from './enqueue-vote-push';
import { runVoteTransaction } from './run-vote-transaction';

/** Replaces the voter's choices. An empty `startTexts` withdraws them. */
export async function changeVote(
  context: RequestContext,
  { _id: voteId, meetingTypeId, name }: PollVoteDocument,
  startTexts: string[],
): Promise<void> {
  await consumeRateLimits(context, { PUBLIC_WRITES_PER_ADDRESS: context.clientAddress });
  const slotStarts = startTexts.map((start) => new Date(start));
  const request = { meetingTypeId, slotStarts, ignoredVoteId: voteId };
  await runVoteTransaction(context, request, async (transaction, meetingType) => {
    const { collections, session } = transaction;
    const { modifiedCount } = await collections.pollVotes.updateOne(
      { _id: voteId },
      { $set: { slotStarts } },
      { session },
    );
    if (modifiedCount === 0) return;
    await enqueueVotePush(
      transaction,
      meetingType,
      `${name} ${slotStarts.length > 0 ? 'changed' : 'withdrew'} their vote`,
    );
  });
}
