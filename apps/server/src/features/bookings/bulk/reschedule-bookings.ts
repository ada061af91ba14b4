import type { BookingOffset, BulkItemResult, BulkResult } from '@repo/contracts';
import { convertToInstant, convertToWallTime, DAY_MS, MINUTE_MS } from '@repo/time';
import type { UserContext } from '../../../context';
import { ApiError, requireFound } from '../../../http/api-error';
import { buildHostVisibilityFilter } from '../../../permissions';
import { findFreeSlot } from '../../slots/list-free-slots';
import { buildRescheduleCriteria } from '../../slots/slot-criteria';
import { assertUpcoming } from '../booking-state';
import type { BookingDocument } from '../collections';
import { buildMovedInterval, moveBooking, type BookingMove } from '../reschedule-booking';
import { captureErrorCode, runBulkAction } from './run-bulk-action';

interface PlannedMove extends BookingMove {
  booking: BookingDocument;
}

function applyOffset(start: number, { amount, unit }: BookingOffset, timeZone: string): number {
  if (unit === 'minutes') return start + amount * MINUTE_MS;
  return convertToInstant(convertToWallTime(start, timeZone) + amount * DAY_MS, timeZone);
}

/** The moves are ordered so that each booking frees its time before its neighbor needs it. */
async function planMoves(
  { collections, actor }: UserContext,
  bookingIds: string[],
  offset: BookingOffset,
): Promise<PlannedMove[]> {
  const bookings = await collections.bookings
    .find(
      { _id: { $in: bookingIds }, ...buildHostVisibilityFilter(actor) },
      { sort: { start: offset.amount > 0 ? -1 : 1 }, hint: '_id_' },
    )
    .toArray();
  const meetingTypes = await collections.meetingTypes
    .find({ _id: { $in: bookings.map(({ meetingTypeId }) => meetingTypeId) } })
    .toArray();
  return bookings.map((booking) => ({
    booking,
    criteria: buildRescheduleCriteria(booking, meetingTypes.find(({ _id }) => _id === booking.meetingTypeId) ?? null),
    start: applyOffset(booking.start.getTime(), offset, actor.user.timeZone),
    by: { userId: actor.user._id },
  }));
}

/** Checks each move against the calendar that the earlier moves would leave, and writes nothing. */
async function previewMoves(context: UserContext, moves: PlannedMove[]): Promise<BulkItemResult[]> {
  const plannedBookings: BookingDocument[] = [];

  async function checkMove({ booking, criteria, start }: PlannedMove): Promise<void> {
    assertUpcoming(context, booking);
    const slot = await findFreeSlot(context, { ...criteria, plannedBookings }, start);
    if (!slot) throw new ApiError('slot_unavailable', `start=${new Date(start).toISOString()} is not a free slot`);
    plannedBookings.push({ ...booking, ...buildMovedInterval(booking, start) });
  }

  const results: BulkItemResult[] = [];
  for (const move of moves) {
    const errorCode = await captureErrorCode(checkMove(move));
    results.push({ bookingId: move.booking._id, errorCode, start: new Date(move.start).toISOString() });
  }
  return results;
}

async function applyMoves(context: UserContext, moves: PlannedMove[]): Promise<BulkItemResult[]> {
  const movesById = new Map(moves.map((move) => [move.booking._id, move]));
  const { results } = await runBulkAction(context, [...movesById.keys()], async (transaction, bookingId) => {
    const { booking, ...move } = requireFound(movesById.get(bookingId), 'booking');
    assertUpcoming(transaction, booking);
    await moveBooking(transaction, booking, move);
  });
  // A success reports the stored start, because a repeated request plans from starts that have already moved.
  const savedBookings = await context.collections.bookings
    .find({ _id: { $in: [...movesById.keys()] } }, { projection: { start: 1 } })
    .toArray();
  const savedStartsById = new Map(savedBookings.map(({ _id, start }) => [_id, start.getTime()]));
  return results.map((result) => {
    const start = result.errorCode ? movesById.get(result.bookingId)?.start : savedStartsById.get(result.bookingId);
    return { ...result, start: start === undefined ? undefined : new Date(start).toISOString() };
  });
}

export async function rescheduleBookings(
  context: UserContext,
  { bookingIds, offset, dryRun }: { bookingIds: string[]; offset: BookingOffset; dryRun: boolean },
): Promise<BulkResult> {
  const moves = await planMoves(context, bookingIds, offset);
  const results = dryRun ? await previewMoves(context, moves) : await applyMoves(context, moves);
  const resultsById = new Map(results.map((result) => [result.bookingId, result]));
  return {
    results: bookingIds.map((bookingId) => resultsById.get(bookingId) ?? { bookingId, errorCode: 'not_found' }),
  };
}
