import type { Booking } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { buildHostVisibilityFilter } from '../../permissions';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import { assertUpcoming, assertVersion } from './booking-state';
import type { BookingDocument } from './collections';
import { presentBooking } from './present-bookings';

export async function loadVisibleBooking(
  { collections, session, actor }: UserContext,
  bookingId: string,
): Promise<BookingDocument> {
  return requireFound(
    await collections.bookings.findOne(
      { _id: bookingId, ...buildHostVisibilityFilter(actor) },
      { session, hint: '_id_' },
    ),
    'booking',
  );
}

/** Also refuses a cancelled or ended booking, and one that no longer has `expectedVersion`. */
export async function loadUpcomingBooking(
  context: UserContext,
  bookingId: string,
  expectedVersion?: number,
): Promise<BookingDocument> {
  const booking = await loadVisibleBooking(context, bookingId);
  assertUpcoming(context, booking);
  assertVersion(booking, expectedVersion);
  return booking;
}

/** Returns null once the booking's type is deleted. */
export function findMeetingTypeOf(
  { collections, session }: Context,
  { meetingTypeId }: BookingDocument,
): Promise<MeetingTypeDocument | null> {
  return collections.meetingTypes.findOne({ _id: meetingTypeId }, { session });
}

export async function getBooking(context: UserContext, bookingId: string): Promise<Booking> {
  return presentBooking(context, await loadVisibleBooking(context, bookingId));
}
