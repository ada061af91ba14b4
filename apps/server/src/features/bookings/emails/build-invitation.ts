import { formatLocation } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { EmailMessage } from '../../../adapters/mailer';
import type { Context } from '../../../context';
import { formatNames, formatNoticeTitle, isCancellationNotice, type BookingNotice } from './booking-notice';
import { getBookingUid } from './booking-uid';

const ATTENDEE_STATUSES = {
  invited: ICalAttendeeStatus.NEEDSACTION,
  accepted: ICalAttendeeStatus.ACCEPTED,
  declined: ICalAttendeeStatus.DECLINED,
};

/** An iCalendar parameter cannot hold a double quote. ical-generator writes `\"`, which ends the value early. */
function formatCommonName(name: string): string {
  return name.replaceAll('"', "'");
}

/**
 * The organizer is the sender's address, because calendars ignore an invitation that its recipient organizes.
 * The event has no manage link, because calendars are often shared.
 */
export function buildInvitation(
  { config, clock }: Context,
  notice: BookingNotice,
): NonNullable<EmailMessage['invitation']> {
  const { meeting, recipient } = notice;
  const isCancellation = isCancellationNotice(notice);
  const method = isCancellation ? 'CANCEL' : 'REQUEST';
  const calendar = ical({ prodId: { company: PRODUCT_NAME, product: 'Bookings' }, method: ICalCalendarMethod[method] });
  const attendeeStatus = ATTENDEE_STATUSES[recipient.participant?.status ?? 'accepted'];
  calendar.createEvent({
    id: getBookingUid(meeting.bookingId),
    sequence: meeting.sequence,
    stamp: clock.getNow(),
    start: meeting.start,
    end: meeting.end,
    status: isCancellation ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: formatNoticeTitle(notice),
    location: isCancellation ? null : formatLocation(meeting.location),
    organizer: { name: formatCommonName(formatNames(meeting.hostNames) || PRODUCT_NAME), email: config.mailFrom },
    attendees: [
      { name: formatCommonName(recipient.name), email: recipient.email, status: attendeeStatus, rsvp: false },
    ],
  });
  return { method, content: calendar.toString() };
}
