import { MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { enqueueJob, type JobDefinition } from '../../jobs/job-definition';
import { syncFeed } from './sync-feed';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

const syncFeedJob: JobDefinition<{ feedId: string }> = {
  type: 'sync-calendar-feed',
  // The next repeat serves as the retry.
  maxAttemptCount: 1,
  repeatIntervalMs: SYNC_INTERVAL_MS,
  run: (context, { feedId }) => syncFeed(context, feedId, { isUnconditional: false }),
};

/** Starts or restarts the feed's recurring job. The job's id is `feedId`, so a feed never has two. */
export function enqueueFeedSync(context: Context, feedId: string, delayMs = SYNC_INTERVAL_MS): Promise<void> {
  const runAt = new Date(context.clock.getNow().getTime() + delayMs);
  return enqueueJob(context, syncFeedJob, { feedId }, { id: feedId, runAt });
}

export const CALENDAR_FEED_JOBS = [syncFeedJob];
