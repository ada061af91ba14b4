import type { MeetingLocation, Participant } from '@repo/contracts';
import { formatCount } from '@repo/time';

export type NoticeKind =
  | 'confirmed'
  | 'invited'
  | 'rescheduled'
  | 'updated'
  | 'reminder'
  | 'cancelled'
  | 'removed'
  | 'declined'
  | 'participant_joined'
  | 'participant_left'
  | 'participant_declined';

/** Everything that one booking email renders. A participant's notice holds no other participant's data. */
export interface BookingNotice {
  kind: NoticeKind;
  meeting: {
    bookingId: string;
    title: string;
    start: Date;
    end: Date;
    location: MeetingLocation;
    sequence: number;
    hostNames: string[];
  };
  /** `participant` is absent for a host. */
  recipient: {
    name: string;
    email: string;
    timeZone: string;
    uses24HourClock?: boolean;
    participant?: Pick<Participant, 'id' | 'status'>;
  };
  /** The hosts for a participant; the participants for a host. */
  counterpartNames: string[];
  replyTo?: string;
  fromStart?: Date;
  reason?: string;
  /** For hosts: the participant whom the notice is about. */
  invitee?: Pick<Participant, 'name' | 'note'>;
}

const MAX_LISTED_NAME_COUNT = 3;

export function formatNames(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(', ');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return `${listedNames.join(', ')} and ${formatCount(names.length - listedNames.length, 'other')}`;
}

export function formatNoticeTitle({ meeting, counterpartNames }: BookingNotice): string {
  return counterpartNames.length > 0 ? `${meeting.title} with ${formatNames(counterpartNames)}` : meeting.title;
}

/** Tells whether the notice takes the meeting off its recipient's calendar. */
export function isCancellationNotice({ kind }: BookingNotice): boolean {
  return kind === 'cancelled' || kind === 'removed' || kind === 'declined';
}
