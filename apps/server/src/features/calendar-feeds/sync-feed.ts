import type { FeedErrorCode } from '@repo/contracts';
import type { Filter } from 'mongodb';
import { FeedError } from '../../adapters/feed-error';
import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { TimeoutError } from '../../timeout';
import type { CalendarFeedDocument } from './collections';
import { downloadBusyIntervals, type FeedDownload } from './download-busy-intervals';
import { replaceBusyBlocks } from './replace-busy-blocks';

/** Matches the feed unless it was removed, or a sync that started later has written its blocks. */
function buildCurrentSyncFilter({ _id, startedSyncNumber }: CalendarFeedDocument): Filter<CalendarFeedDocument> {
  return { _id, appliedSyncNumber: { $lt: startedSyncNumber } };
}

function recordSuccess(context: Context, feed: CalendarFeedDocument, download?: FeedDownload): Promise<void> {
  const status = { lastSyncAt: context.clock.getNow(), errorCode: null, failingSince: null };
  const content = download && {
    appliedSyncNumber: feed.startedSyncNumber,
    busyBlockCount: download.intervals.length,
    skippedEventCount: download.skippedEventCount,
    lastDownload: download.lastDownload,
  };
  return runTransaction(context, async (transaction) => {
    const { matchedCount } = await transaction.collections.calendarFeeds.updateOne(
      buildCurrentSyncFilter(feed),
      { $set: { ...status, ...content } },
      { session: transaction.session },
    );
    if (matchedCount > 0 && download) await replaceBusyBlocks(transaction, feed, download.intervals);
  });
}

async function recordFailure(
  { collections, clock }: Context,
  feed: CalendarFeedDocument,
  errorCode: FeedErrorCode,
): Promise<void> {
  await collections.calendarFeeds.updateOne(buildCurrentSyncFilter(feed), [
    { $set: { errorCode, failingSince: { $ifNull: ['$failingSince', clock.getNow()] } } },
  ]);
}

function getErrorCode(error: unknown): FeedErrorCode {
  if (error instanceof FeedError) return error.code;
  return error instanceof TimeoutError ? 'timeout' : 'internal_error';
}

/** Replaces the feed's busy blocks atomically, or keeps them and stores an error code. Ignores a removed feed. */
export async function syncFeed(context: Context, feedId: string, options: { isUnconditional: boolean }): Promise<void> {
  const feed = await context.collections.calendarFeeds.findOneAndUpdate(
    { _id: feedId },
    { $inc: { startedSyncNumber: 1 } },
    { returnDocument: 'after' },
  );
  if (!feed) return;
  try {
    await recordSuccess(context, feed, await downloadBusyIntervals(context, feed, options));
  } catch (error) {
    const errorCode = getErrorCode(error);
    await recordFailure(context, feed, errorCode);
    if (errorCode === 'internal_error') throw error;
    context.logger.info({ feedId, errorCode }, 'feed sync failed');
  }
}
