import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { BookingDocument } from './collections';
import { recordBookingEvent, type BookingEvent } from './record-booking-event';
import { buildSearchPrefixes } from './search-prefixes';

export type BookingChanges = Partial<Omit<BookingDocument, '_id' | 'history' | 'sequence' | 'version'>>;

/**
 * The only way to change a booking. Writes `changes`, records `event` and returns the changed booking.
 * Throws `booking_changed`, before any write, when another change was saved after `booking` was read.
 */
export async function saveBookingChange(
  transaction: Context,
  booking: BookingDocument,
  changes: BookingChanges,
  event: BookingEvent,
): Promise<BookingDocument> {
  const { _id, version, sequence } = booking;
  const fields = {
    ...changes,
    version: version + 1,
    sequence: event.notices.length > 0 ? sequence + 1 : sequence,
    searchPrefixes: buildSearchPrefixes({ ...booking, ...changes }),
  };
  const { matchedCount } = await transaction.collections.bookings.updateOne(
    { _id, version },
    { $set: fields },
    { session: transaction.session },
  );
  if (matchedCount === 0) throw new ApiError('booking_changed', `bookingId=${_id} no longer has version=${version}`);
  const changedBooking = { ...booking, ...fields };
  await recordBookingEvent(transaction, changedBooking, event);
  return changedBooking;
}
