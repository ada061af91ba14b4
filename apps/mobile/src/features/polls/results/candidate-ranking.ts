import type { PollCandidate } from '@repo/contracts';

/** Returns why the server would refuse to confirm `candidate`, in the user's words. */
export function getRefusalReason({ isPast, busyHostIds, voterIds }: PollCandidate): string | undefined {
  if (isPast) return 'This time has passed.';
  if (busyHostIds.length > 0) return 'A host is no longer free at this time.';
  if (voterIds.length === 0) return 'Nobody has voted for this time.';
  return undefined;
}

export function getMaxVoteCount(candidates: PollCandidate[]): number {
  return Math.max(0, ...candidates.map(({ voterIds }) => voterIds.length));
}

/** Returns the confirmable candidate with the most votes. The earlier one wins a tie. */
export function findBestCandidate(candidates: PollCandidate[]): PollCandidate | undefined {
  const confirmableCandidates = candidates.filter((candidate) => !getRefusalReason(candidate));
  const maxVoteCount = getMaxVoteCount(confirmableCandidates);
  return confirmableCandidates.find(({ voterIds }) => voterIds.length === maxVoteCount);
}
