import { formatLocation } from '@repo/contracts';
import { createTimeFormatter, formatTimeZone } from '@repo/time';
import type { EmailContent, EmailLink } from '../../../emails/email-content';
import { formatNoticeTitle, isCancellationNotice, type BookingNotice, type NoticeKind } from './booking-notice';

interface NoticeText {
  subjectPrefix: string;
  heading: string;
}

function getNoticeText({ kind, recipient, invitee }: BookingNotice): NoticeText {
  const name = invitee?.name ?? 'A participant';
  const texts: Record<NoticeKind, NoticeText> = {
    confirmed: recipient.participant
      ? { subjectPrefix: 'Confirmed', heading: 'You’re booked' }
      : { subjectPrefix: 'New booking', heading: 'You have a new booking' },
    invited: { subjectPrefix: 'Invitation', heading: 'You’re invited' },
    rescheduled: { subjectPrefix: 'Rescheduled', heading: 'Your meeting has moved' },
    updated: { subjectPrefix: 'Updated', heading: 'The details changed' },
    reminder: { subjectPrefix: 'Reminder', heading: 'See you soon' },
    cancelled: { subjectPrefix: 'Cancelled', heading: 'Booking cancelled' },
    removed: { subjectPrefix: 'Cancelled', heading: 'You’re no longer in this meeting' },
    declined: { subjectPrefix: 'Declined', heading: 'You declined' },
    participant_joined: { subjectPrefix: `${name} joined`, heading: `${name} is coming` },
    participant_left: { subjectPrefix: `${name} cancelled`, heading: `${name} cancelled` },
    participant_declined: { subjectPrefix: `${name} declined`, heading: `${name} can’t make it` },
  };
  return texts[kind];
}

function listDetails(notice: BookingNotice): EmailContent['details'] {
  const { kind, meeting, recipient, fromStart, reason, invitee } = notice;
  const { formatDay, formatDateTime, formatTimeRange } = createTimeFormatter(recipient);
  const start = meeting.start.getTime();
  const isCancellation = isCancellationNotice(notice);
  const showsNote = kind === 'confirmed' || kind === 'participant_joined';
  const details = {
    [isCancellation ? 'Was planned for' : 'When']:
      `${formatDay(start, 'long')}\n${formatTimeRange(start, meeting.end.getTime())}`,
    'Previous time': fromStart && formatDateTime(fromStart.getTime(), 'long'),
    'Time zone': formatTimeZone(start, recipient.timeZone),
    Where: !isCancellation && formatLocation(meeting.location),
    'Their note': showsNote && invitee?.note,
    Reason: reason,
  };
  return Object.entries(details).flatMap(([label, value]) => (value ? { label, value } : []));
}

function createManageLink(notice: BookingNotice, url: string): EmailLink {
  if (isCancellationNotice(notice)) return { label: 'View booking', url };
  return { label: notice.recipient.participant?.status === 'invited' ? 'Accept or decline' : 'Manage booking', url };
}

function getFootnote(notice: BookingNotice): string {
  if (isCancellationNotice(notice)) return 'The attachment removes this meeting from your calendar.';
  const calendarText = 'The attached invitation keeps your calendar up to date.';
  return notice.recipient.participant
    ? `${calendarText} The link above is personal: anyone who has it can change your booking.`
    : calendarText;
}

/** `manageUrl` is the personal link of a participant. */
export function buildBookingEmail(notice: BookingNotice, manageUrl: string | undefined): EmailContent {
  const { subjectPrefix, heading } = getNoticeText(notice);
  const title = formatNoticeTitle(notice);
  const startText = createTimeFormatter(notice.recipient).formatDateTime(notice.meeting.start.getTime());
  return {
    subject: `${subjectPrefix}: ${notice.kind.startsWith('participant_') ? notice.meeting.title : title}, ${startText}`,
    heading,
    paragraphs: [title],
    details: listDetails(notice),
    actions: manageUrl ? [createManageLink(notice, manageUrl)] : [],
    footnote: getFootnote(notice),
  };
}
