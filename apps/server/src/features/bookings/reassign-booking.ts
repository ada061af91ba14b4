import type { Context } from '../../context';
import { buildConflictCriteria } from '../slots/slot-criteria';
import { assertUpcoming } from './booking-state';
import type { BookingActor, BookingDocument } from './collections';
import { listHostNotices, listParticipantNotices } from './emails/notice-requests';
import { reserveSlot } from './reserve-slot';
import { saveBookingChange } from './save-booking-change';

/**
 * Replaces `fromHostId` by `toHostId`, who must have no conflict. `context` may be an open transaction:
 * `slot_unavailable` is thrown before the booking is written, so the caller can catch it and continue.
 */
export async function moveBookingToHost(
  context: Context,
  booking: BookingDocument,
  { fromHostId, toHostId, by }: { fromHostId: string; toHostId: string; by: BookingActor },
): Promise<void> {
  assertUpcoming(context, booking);
  const hostIds = [...new Set(booking.hostIds.map((hostId) => (hostId === fromHostId ? toHostId : hostId)))];
  const notices = [
    ...listParticipantNotices('updated', booking.participants),
    ...listHostNotices('confirmed', [toHostId]),
    ...listHostNotices('removed', [fromHostId]),
  ];
  await reserveSlot(context, {
    criteria: { ...buildConflictCriteria(booking), hostIds: [toHostId], groupTypeId: undefined },
    start: booking.start.getTime(),
    async writeBooking(transaction) {
      await saveBookingChange(transaction, booking, { hostIds }, { action: 'reassigned', by, notices });
      return booking._id;
    },
  });
}

/** Takes `hostId` off a booking that has other hosts. */
export async function removeHostFromBooking(
  transaction: Context,
  booking: BookingDocument,
  { hostId, by }: { hostId: string; by: BookingActor },
): Promise<void> {
  const hostIds = booking.hostIds.filter((otherId) => otherId !== hostId);
  if (hostIds.length === 0) throw new RangeError(`hostId=${hostId} is the only host of bookingId=${booking._id}`);
  const notices = [...listParticipantNotices('updated', booking.participants), ...listHostNotices('removed', [hostId])];
  await saveBookingChange(transaction, booking, { hostIds }, { action: 'host_removed', by, notices });
}
