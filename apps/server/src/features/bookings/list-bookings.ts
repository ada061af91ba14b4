import { LIMITS, type Booking, type BookingFilter, type BookingListQuery } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { Filter } from 'mongodb';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from './collections';
import { planSearch, type BookingQuery } from './plan-search';
import { presentBookings } from './present-bookings';

const PAGE_SIZE = 50;

/** Matches active bookings that have not ended. The bound on `start` lets an index serve it. */
function buildUpcomingFilter(now: Date): Filter<BookingDocument> {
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

/** Returns the queries whose results together hold the visible bookings that meet `conditions`. */
async function planQueries(
  context: UserContext,
  conditions: Filter<BookingDocument>[],
  { search, hostId }: BookingListQuery,
): Promise<BookingQuery[]> {
  const scopes = buildHostVisibilityFilter(context.actor).$or;
  const addConditions = (filter: Filter<BookingDocument>): Filter<BookingDocument> => ({
    $and: [filter, ...conditions],
  });
  // With the conditions inside each $or branch, MongoDB merges sorted index scans instead of sorting in memory.
  if (!search) return [{ filter: { $or: scopes.map(addConditions) } }];
  const searches = await Promise.all(
    scopes.map((scope) => planSearch(context, { ...(hostId && { hostIds: hostId }), ...scope }, search)),
  );
  return searches.map(({ filter, hint }) => ({ filter: addConditions(filter), hint }));
}

function compareBookings(first: BookingDocument, second: BookingDocument): number {
  return first.start.getTime() - second.start.getTime() || (first._id < second._id ? -1 : 1);
}

export async function listBookings(
  context: UserContext,
  query: BookingListQuery,
): Promise<{ items: Booking[]; nextCursor: string | null }> {
  const { filter, cursor, hostId, clientId } = query;
  const isAscending = filter === 'upcoming' && !clientId;
  const direction = isAscending ? 1 : -1;
  const conditions = [
    clientId ? { 'participants.clientId': clientId } : buildStatusFilter(filter, context.clock.getNow()),
    buildCursorFilter(cursor, isAscending),
    hostId ? { hostIds: hostId } : {},
  ];
  const options = {
    sort: { start: direction, _id: direction },
    limit: PAGE_SIZE + 1,
    projection: { searchPrefixes: 0 },
  } as const;
  const queries = await planQueries(context, conditions, query);
  const results = await Promise.all(
    queries.map(({ filter, hint }) => context.collections.bookings.find(filter, { ...options, hint }).toArray()),
  );
  const bookingsById = new Map(results.flat().map((booking) => [booking._id, booking]));
  const bookings = [...bookingsById.values()].sort((first, second) => direction * compareBookings(first, second));

  const page = bookings.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  return {
    items: await presentBookings(context, page),
    nextCursor: last && bookings.length > PAGE_SIZE ? `${last.start.getTime()}_${last._id}` : null,
  };
}
