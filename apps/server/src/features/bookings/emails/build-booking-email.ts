import { formatLocation } from '@repo/contracts';
import { createTimeFormatter, formatTimeZone } from '@repo/time';
import type { EmailContent } from '../../../emails/email-content';
import { formatNoticeTitle, type BookingNotice } from './booking-notice';

export function buildBookingEmail(notice: BookingNotice): EmailContent {
  const { meeting, recipient, note } = notice;
  const { formatDay, formatDateTime, formatTimeRange } = createTimeFormatter(recipient);
  const start = meeting.start.getTime();
  const title = formatNoticeTitle(notice);
  return {
    subject: `${recipient.isHost ? 'New booking' : 'Confirmed'}: ${title}, ${formatDateTime(start)}`,
    heading: recipient.isHost ? 'You have a new booking' : 'You’re booked',
    paragraphs: [title],
    details: [
      { label: 'When', value: `${formatDay(start, 'long')}, ${formatTimeRange(start, meeting.end.getTime())}` },
      { label: 'Time zone', value: formatTimeZone(start, recipient.timeZone) },
      { label: 'Where', value: formatLocation(meeting.location) },
      ...(note ? [{ label: 'Their note', value: note }] : []),
    ],
    footnote: 'The attached invitation adds this meeting to your calendar.',
  };
}
