import type { IndexDescription } from 'mongodb';

export interface PollSettings {
  candidateSlots: Date[];
  maxVotesPerInvitee: number;
  closesAt: Date;
}

export interface PollVoteDocument {
  _id: string;
  meetingTypeId: string;
  clientId: string;
  slotStart: Date;
  createdAt: Date;
}

export const INDEXES: Record<'pollVotes', IndexDescription[]> = { pollVotes: [{ key: { meetingTypeId: 1 } }] };
