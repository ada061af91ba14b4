import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { hasBookingEnded } from './booking-state';
import { loadVisibleBooking } from './get-booking';

export async function deleteBooking(context: UserContext, bookingId: string): Promise<void> {
  const booking = await loadVisibleBooking(context, bookingId);
  if (!hasBookingEnded(context, booking))
    throw new ApiError('booking_not_ended', `bookingId=${bookingId} ends at ${booking.end.toISOString()}`);
  await context.collections.bookings.deleteOne({ _id: bookingId }, { session: context.session });
}
