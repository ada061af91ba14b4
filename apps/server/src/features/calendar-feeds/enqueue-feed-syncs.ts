import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { enqueueFeedSync } from './jobs';

/** Makes an unconditional sync of each feed of `userId` due now. */
export function enqueueFeedSyncs(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    await collections.calendarFeeds.updateMany({ userId }, { $unset: { lastDownload: true } }, { session });
    for (const feedId of await collections.calendarFeeds.distinct('_id', { userId }, { session })) {
      await enqueueFeedSync(transaction, feedId, 0);
    }
  });
}
