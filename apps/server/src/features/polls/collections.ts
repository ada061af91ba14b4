import type { Invitee } from '@repo/contracts';
import type { IndexDescription } from 'mongodb';

export interface PollSettings {
  /** Distinct and ascending. */
  candidateSlots: Date[];
  maxVotesPerInvitee: number;
  closesAt: Date;
  /** Counts every write to the poll's votes. The increment makes concurrent votes, edits and confirmations conflict. */
  voteRevision?: number;
  confirmation?: { bookingId: string; start: Date };
}

/** One voter's votes in one poll. It stays when `slotStarts` becomes empty, so that the personal link keeps working. */
export interface PollVoteDocument extends Invitee {
  _id: string;
  meetingTypeId: string;
  clientId: string;
  slotStarts: Date[];
  createdAt: Date;
}

export const INDEXES: Record<'pollVotes', IndexDescription[]> = {
  pollVotes: [{ key: { meetingTypeId: 1, email: 1 }, unique: true }],
};
