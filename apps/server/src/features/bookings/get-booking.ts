import type { Booking } from '@repo/contracts';
import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { buildHostVisibilityFilter } from '../../permissions';
import type { BookingDocument } from './collections';
import { presentBooking } from './present-bookings';

export async function loadVisibleBooking(
  { collections, session, actor }: UserContext,
  bookingId: string,
): Promise<BookingDocument> {
  return requireFound(
    await collections.bookings.findOne({ _id: bookingId, ...buildHostVisibilityFilter(actor) }, { session }),
    'booking',
  );
}

export async function getBooking(context: UserContext, bookingId: string): Promise<Booking> {
  return presentBooking(context, await loadVisibleBooking(context, bookingId));
}
