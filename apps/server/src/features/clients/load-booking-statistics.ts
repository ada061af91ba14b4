import type { UserContext } from '../../context';
import { buildHostVisibilityFilter } from '../../permissions';
import { ACTIVE_STATUS_FILTER, CLIENT_INDEX } from '../bookings/collections';

export interface BookingStatistics {
  /** The client's id. */
  _id: string;
  nextStart: Date | null;
  lastStart: Date | null;
  futureCount: number;
}

/** Counts the active bookings that the actor may see and the client has not declined. One in progress is future. */
export async function loadBookingStatistics(
  { collections, actor, clock }: UserContext,
  clientIds: string[],
): Promise<Map<string, BookingStatistics>> {
  const isFuture = { $gt: ['$end', clock.getNow()] };
  const pipeline = [
    {
      $match: {
        'participants.clientId': { $in: clientIds },
        status: ACTIVE_STATUS_FILTER,
        ...buildHostVisibilityFilter(actor),
      },
    },
    { $project: { _id: 0, start: 1, end: 1, 'participants.clientId': 1, 'participants.status': 1 } },
    { $unwind: '$participants' },
    { $match: { 'participants.clientId': { $in: clientIds }, 'participants.status': { $ne: 'declined' } } },
    {
      $group: {
        _id: '$participants.clientId',
        nextStart: { $min: { $cond: [isFuture, '$start', null] } },
        lastStart: { $max: { $cond: [isFuture, null, '$start'] } },
        futureCount: { $sum: { $cond: [isFuture, 1, 0] } },
      },
    },
  ];
  const statistics = await collections.bookings
    .aggregate<BookingStatistics>(pipeline, { hint: CLIENT_INDEX, batchSize: clientIds.length + 1 })
    .toArray();
  return new Map(statistics.map((entry) => [entry._id, entry]));
}
