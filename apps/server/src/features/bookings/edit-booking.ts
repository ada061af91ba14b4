import type { BookingEdit } from '@repo/contracts';
import { isDeepStrictEqual } from 'node:util';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { assertNotCancelled, assertVersion, hasBookingEnded } from './booking-state';
import { listNoticesForEveryone } from './emails/notice-requests';
import { loadVisibleBooking } from './get-booking';
import { saveBookingChange } from './save-booking-change';

/** A new location is announced by email, unless the meeting is over. A title or notes change silently. */
export function editBooking(context: UserContext, bookingId: string, edit: BookingEdit): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const booking = await loadVisibleBooking(transaction, bookingId);
    assertNotCancelled(booking);
    const { title = booking.title, notes = booking.notes, location = booking.location } = edit;
    const hasNewLocation = !isDeepStrictEqual(location, booking.location);
    // This precedes the version check, so that a retry after a lost response succeeds.
    if (title === booking.title && notes === booking.notes && !hasNewLocation) return;
    assertVersion(booking, edit.version);

    const notices =
      hasNewLocation && !hasBookingEnded(context, booking) ? listNoticesForEveryone('updated', booking) : [];
    await saveBookingChange(
      transaction,
      booking,
      { title, notes, location },
      { action: 'edited', by: { userId: context.actor.user._id }, notices },
    );
  });
}
