import type { BookingReschedule, Slot } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import { querySlots } from '../slots/list-free-slots';
import { buildRescheduleCriteria, type SlotCriteria } from '../slots/slot-criteria';
import { assertUpcoming, assertVersion } from './booking-state';
import type { BookingActor, BookingDocument } from './collections';
import { listNoticesForEveryone } from './emails/notice-requests';
import { findMeetingTypeOf, loadUpcomingBooking, loadVisibleBooking } from './get-booking';
import { scheduleReminders } from './reminders';
import { findRecordedBookingId, lockHosts, reserveSlot } from './reserve-slot';
import { saveBookingChange } from './save-booking-change';

export interface BookingMove {
  criteria: SlotCriteria;
  start: number;
  by: BookingActor;
  idempotencyKey?: string;
}

export function buildMovedInterval(booking: BookingDocument, start: number): Pick<BookingDocument, 'start' | 'end'> {
  return { start: new Date(start), end: new Date(start + booking.end.getTime() - booking.start.getTime()) };
}

/** Throws `booking_changed` when `booking` was changed after it was read. */
export async function moveBooking(
  context: Context,
  booking: BookingDocument,
  { by, ...reservation }: BookingMove,
): Promise<void> {
  await reserveSlot(context, {
    ...reservation,
    async writeBooking(transaction, slot) {
      const movedBooking = await saveBookingChange(
        transaction,
        booking,
        { ...buildMovedInterval(booking, slot.start), status: 'rescheduled' },
        {
          action: 'rescheduled',
          by,
          fromStart: booking.start,
          notices: listNoticesForEveryone('rescheduled', booking),
        },
      );
      await scheduleReminders(transaction, movedBooking);
      return booking._id;
    },
  });
}

async function loadRescheduleCriteria(context: Context, booking: BookingDocument): Promise<SlotCriteria> {
  return buildRescheduleCriteria(booking, await findMeetingTypeOf(context, booking));
}

export async function rescheduleBooking(
  context: UserContext,
  bookingId: string,
  { start, version }: BookingReschedule,
): Promise<void> {
  const { idempotencyKey, actor } = context;
  const booking = await loadVisibleBooking(context, bookingId);
  // The write to the locks waits until a majority of the replica set has the first result.
  if (await findRecordedBookingId(context, idempotencyKey)) return lockHosts(context, booking.hostIds);
  assertUpcoming(context, booking);
  assertVersion(booking, version);
  if (Date.parse(start) === booking.start.getTime())
    throw createValidationError({ start: 'The meeting is already at that time. Pick another.' });
  const criteria = await loadRescheduleCriteria(context, booking);
  await moveBooking(context, booking, {
    criteria,
    start: Date.parse(start),
    by: { userId: actor.user._id },
    idempotencyKey,
  });
}

export async function listRescheduleSlots(
  context: UserContext,
  bookingId: string,
  query: { from: string; to: string },
): Promise<{ slots: Slot[] }> {
  const booking = await loadUpcomingBooking(context, bookingId);
  return querySlots(context, await loadRescheduleCriteria(context, booking), query);
}
