import { requireFound } from '../../http/api-error';
import type { Context } from '../../context';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { PollSettings, PollVoteDocument } from './collections';

export type PollMeetingType = MeetingTypeDocument & { poll: PollSettings };

/** Narrows `meetingType` to a poll, or refuses with 404. */
export function requirePoll(meetingType: MeetingTypeDocument | null): PollMeetingType {
  const poll = meetingType?.poll;
  return requireFound(poll && { ...meetingType, poll }, 'meeting type');
}

/** Returns the poll's votes, earliest first. */
export function loadVotes({ collections, session }: Context, meetingTypeId: string): Promise<PollVoteDocument[]> {
  return collections.pollVotes.find({ meetingTypeId }, { session }).sort({ createdAt: 1, email: 1 }).toArray();
}
