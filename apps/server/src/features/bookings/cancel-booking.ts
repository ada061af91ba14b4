import type { Context, UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { assertUpcoming } from './booking-state';
import type { BookingActor, BookingDocument } from './collections';
import { listNoticesForEveryone } from './emails/notice-requests';
import { loadUpcomingBooking } from './get-booking';
import { deleteReminders } from './reminders';
import { saveBookingChange } from './save-booking-change';

interface Cancellation {
  by: BookingActor;
  reason?: string | null;
}

/** Cancels an upcoming booking for everyone. The notices are sent even if the booking or a host is then deleted. */
export async function cancelLoadedBooking(
  transaction: Context,
  booking: BookingDocument,
  { by, reason }: Cancellation,
): Promise<void> {
  assertUpcoming(transaction, booking);
  await saveBookingChange(
    transaction,
    booking,
    { status: 'cancelled', cancelReason: reason || null },
    { action: 'cancelled', by, reason: reason || undefined, notices: listNoticesForEveryone('cancelled', booking) },
  );
  await deleteReminders(transaction, booking._id);
}

export function cancelBooking(
  context: UserContext,
  bookingId: string,
  { reason, version }: { reason: string; version?: number },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const booking = await loadUpcomingBooking(transaction, bookingId, version);
    await cancelLoadedBooking(transaction, booking, { by: { userId: context.actor.user._id }, reason });
  });
}
