import type { Context } from '../../context';
import type { PollSettings } from './collections';
import { includesInstant } from './present-poll';

export async function deleteVotesForRemovedCandidates(
  { collections, session }: Context,
  meetingTypeId: string,
  previous: PollSettings,
  next: PollSettings,
): Promise<void> {
  const removedSlots = previous.candidateSlots.filter((start) => !includesInstant(next.candidateSlots, start));
  await collections.pollVotes.updateMany({ meetingTypeId }, { $pullAll: { slotStarts: removedSlots } }, { session });
}
