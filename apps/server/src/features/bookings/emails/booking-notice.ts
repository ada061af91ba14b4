import type { MeetingLocation } from '@repo/contracts';

/** Everything that one booking email renders. A participant's notice holds no other participant's data. */
export interface BookingNotice {
  meeting: {
    bookingId: string;
    title: string;
    start: Date;
    end: Date;
    location: MeetingLocation;
    sequence: number;
    hostNames: string[];
  };
  recipient: { name: string; email: string; timeZone: string; isHost: boolean };
  /** The hosts for a participant; the participants for a host. */
  counterpartNames: string[];
  replyTo?: string;
  /** The invitee's note, for hosts. */
  note?: string;
}

export function formatNoticeTitle({ meeting, counterpartNames }: BookingNotice): string {
  return `${meeting.title} with ${counterpartNames.join(', ')}`;
}
