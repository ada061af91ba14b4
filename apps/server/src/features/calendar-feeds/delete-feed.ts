import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { deleteJob } from '../../jobs/job-definition';
import { replaceBusyBlocks } from './replace-busy-blocks';

/** Deletes the feed with its busy blocks and sync job. Returns false if `userId` has no such feed. */
export function deleteFeed(context: Context, userId: string, feedId: string): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const feed = await collections.calendarFeeds.findOneAndDelete({ _id: feedId, userId }, { session });
    if (!feed) return false;
    await replaceBusyBlocks(transaction, feed, []);
    await deleteJob(transaction, feedId);
    return true;
  });
}
