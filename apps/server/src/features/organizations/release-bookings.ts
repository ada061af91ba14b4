import type { Filter } from 'mongodb';
import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { hasErrorCode } from '../../http/api-error';
import { cancelLoadedBooking } from '../bookings/cancel-booking';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from '../bookings/collections';
import { moveBookingToHost, removeHostFromBooking } from '../bookings/reassign-booking';

/** Participants read this in their email and on their manage page. */
const CANCEL_REASON = 'The host is no longer available.';

/** Takes the host `userId` off their future bookings in the scope `orgId`. */
interface BookingRelease {
  orgId: string | null;
  userId: string;
  actorId: string;
  reassignToId: string | null;
}

export function buildFutureBookingFilter(
  { clock }: Context,
  { orgId, userId }: Pick<BookingRelease, 'orgId' | 'userId'>,
): Filter<BookingDocument> {
  return { hostIds: userId, orgId, status: ACTIVE_STATUS_FILTER, start: { $gt: clock.getNow() } };
}

async function releaseBooking(
  transaction: Context,
  booking: BookingDocument,
  { userId, actorId, reassignToId }: BookingRelease,
): Promise<void> {
  const by = { userId: actorId };
  if (booking.hostIds.length > 1) return removeHostFromBooking(transaction, booking, { hostId: userId, by });
  if (reassignToId) {
    try {
      return await moveBookingToHost(transaction, booking, { fromHostId: userId, toHostId: reassignToId, by });
    } catch (error) {
      if (!hasErrorCode(error, 'slot_unavailable')) throw error;
    }
  }
  await cancelLoadedBooking(transaction, booking, { by, reason: CANCEL_REASON });
}

/** Releases the earliest remaining booking in its own transaction. Returns false when none remains. */
export function releaseNextBooking(context: Context, release: BookingRelease): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const booking = await transaction.collections.bookings.findOne(buildFutureBookingFilter(transaction, release), {
      session: transaction.session,
      sort: { start: 1 },
    });
    if (booking) await releaseBooking(transaction, booking, release);
    return booking !== null;
  });
}
