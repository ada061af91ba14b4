import type { Interval } from '@repo/scheduling';
import type { Context } from '../../context';
import { splitIntoBatches } from '../../split-into-batches';
import { lockHosts } from '../bookings/reserve-slot';
import type { CalendarFeedDocument } from './collections';

/** Keeps each database call far below the socket timeout. */
const BATCH_SIZE = 2000;

/**
 * Makes `intervals` the busy blocks of the feed, and writes only the differences.
 * `transaction` must already have written the feed's document, so that concurrent writers of one feed conflict.
 */
export async function replaceBusyBlocks(
  transaction: Context,
  { _id: feedId, userId }: Pick<CalendarFeedDocument, '_id' | 'userId'>,
  intervals: Interval[],
): Promise<void> {
  const { collections, session } = transaction;
  const missingIntervals = new Map(intervals.map((interval) => [`${interval.start}/${interval.end}`, interval]));
  const obsoleteIds = [];
  const storedBlocks = collections.busyBlocks.find(
    { feedId },
    { session, batchSize: BATCH_SIZE, projection: { start: 1, end: 1 } },
  );
  for await (const { _id, start, end } of storedBlocks) {
    const isCurrent = missingIntervals.delete(`${start.getTime()}/${end.getTime()}`);
    if (!isCurrent) obsoleteIds.push(_id);
  }

  for (const ids of splitIntoBatches(obsoleteIds, BATCH_SIZE)) {
    await collections.busyBlocks.deleteMany({ _id: { $in: ids } }, { session });
  }
  for (const batch of splitIntoBatches([...missingIntervals.values()], BATCH_SIZE)) {
    const blocks = batch.map(({ start, end }) => ({ feedId, userId, start: new Date(start), end: new Date(end) }));
    await collections.busyBlocks.insertMany(blocks, { session });
  }
  // A booking that read the old blocks conflicts and checks its slot again. The lock is last, so bookings barely wait.
  if (missingIntervals.size > 0) await lockHosts(transaction, [userId]);
}
