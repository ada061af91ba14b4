import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { requireFound } from '../../http/api-error';
import { deleteJob } from '../../jobs/job-definition';
import { replaceBusyBlocks } from './replace-busy-blocks';

/** Deletes the feed with its busy blocks and sync job. */
export function removeCalendarFeed(context: UserContext, feedId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { collections, session, actor } = transaction;
    const feed = await collections.calendarFeeds.findOneAndDelete({ _id: feedId, userId: actor.user._id }, { session });
    await replaceBusyBlocks(transaction, requireFound(feed, 'calendar feed'), []);
    await deleteJob(transaction, feedId);
  });
}
