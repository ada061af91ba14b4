import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { BookingDocument } from './collections';

export function hasBookingEnded({ clock }: Context, { end }: BookingDocument): boolean {
  return end <= clock.getNow();
}

export function assertNotCancelled({ _id, status }: BookingDocument): void {
  if (status === 'cancelled') throw new ApiError('booking_cancelled', `bookingId=${_id} has status=cancelled`);
}

/** Refuses a cancelled or ended booking. */
export function assertUpcoming(context: Context, booking: BookingDocument): void {
  assertNotCancelled(booking);
  if (hasBookingEnded(context, booking))
    throw new ApiError('booking_ended', `bookingId=${booking._id} ended at ${booking.end.toISOString()}`);
}

/** `expectedVersion` is the version that the caller saw. Undefined accepts any. */
export function assertVersion({ version }: BookingDocument, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== version)
    throw new ApiError('booking_changed', `expected version=${expectedVersion}, found version=${version}`);
}
