import { LIMITS, type Booking, type BookingFilter, type BookingListQuery } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { Filter } from 'mongodb';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { buildSearchFilter } from './build-search-filter';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from './collections';
import { presentBookings } from './present-bookings';

const PAGE_SIZE = 50;

/** Matches active bookings that have not ended. The bound on `start` lets an index serve it. */
export function buildUpcomingFilter(now: Date): Filter<BookingDocument> {
  const earliestStart = new Date(now.getTime() - LIMITS.maxDurationMin * MINUTE_MS);
  return { status: ACTIVE_STATUS_FILTER, start: { $gt: earliestStart }, end: { $gt: now } };
}

function buildStatusFilter(filter: BookingFilter, now: Date): Filter<BookingDocument> {
  if (filter === 'upcoming') return buildUpcomingFilter(now);
  if (filter === 'past') return { status: ACTIVE_STATUS_FILTER, start: { $lt: now }, end: { $lte: now } };
  return { status: 'cancelled' };
}

/** A cursor is `<start in epoch milliseconds>_<id>` of the last booking on the previous page. */
function buildCursorFilter(cursor: string, isAscending: boolean): Filter<BookingDocument> {
  if (!cursor) return {};
  const [startMs, id = ''] = cursor.split('_');
  const start = new Date(Number(startMs));
  return isAscending
    ? { start: { $gte: start }, $nor: [{ start, _id: { $lte: id } }] }
    : { start: { $lte: start }, $nor: [{ start, _id: { $gte: id } }] };
}

export async function listBookings(
  context: UserContext,
  { filter, cursor, search, hostId, clientId }: BookingListQuery,
): Promise<{ items: Booking[]; nextCursor: string | null }> {
  const isAscending = filter === 'upcoming' && !clientId;
  const direction = isAscending ? 1 : -1;
  const conditions = [
    clientId ? { 'participants.clientId': clientId } : buildStatusFilter(filter, context.clock.getNow()),
    buildCursorFilter(cursor, isAscending),
    await buildSearchFilter(context, search),
    hostId ? { hostIds: hostId } : {},
  ];
  // With the conditions inside each $or branch, MongoDB merges sorted index scans instead of sorting in memory.
  const branches = buildHostVisibilityFilter(context.actor).$or.map((branch) => ({ $and: [branch, ...conditions] }));
  const bookings = await context.collections.bookings
    .find({ $or: branches }, { projection: { searchPrefixes: 0 } })
    .sort({ start: direction, _id: direction })
    .limit(PAGE_SIZE + 1)
    .toArray();

  const page = bookings.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  return {
    items: await presentBookings(context, page),
    nextCursor: last && bookings.length > PAGE_SIZE ? `${last.start.getTime()}_${last._id}` : null,
  };
}
