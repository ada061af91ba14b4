import { formatLocation } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { EmailMessage } from '../../../adapters/mailer';
import type { Context } from '../../../context';
import { formatNoticeTitle, type BookingNotice } from './booking-notice';
import { getBookingUid } from './booking-uid';

/** The organizer is the sender's address, because calendars ignore an invitation that its recipient organizes. */
export function buildInvitation({ config, clock }: Context, notice: BookingNotice): EmailMessage['invitation'] {
  const { meeting, recipient } = notice;
  const calendar = ical({ prodId: { company: PRODUCT_NAME, product: 'Bookings' }, method: ICalCalendarMethod.REQUEST });
  calendar.createEvent({
    id: getBookingUid(meeting.bookingId),
    sequence: meeting.sequence,
    stamp: clock.getNow(),
    start: meeting.start,
    end: meeting.end,
    status: ICalEventStatus.CONFIRMED,
    summary: formatNoticeTitle(notice),
    location: formatLocation(meeting.location),
    organizer: { name: meeting.hostNames.join(', ') || PRODUCT_NAME, email: config.mailFrom },
    attendees: [{ name: recipient.name, email: recipient.email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
  });
  return { method: 'REQUEST', content: calendar.toString() };
}
