import type { CalendarFeed } from '@repo/contracts';
import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { consumeRateLimits } from '../../http/rate-limits';
import type { CalendarFeedDocument } from './collections';
import { presentCalendarFeed } from './present-calendar-feed';
import { syncFeed } from './sync-feed';

async function loadOwnFeed({ collections, actor }: UserContext, feedId: string): Promise<CalendarFeedDocument> {
  return requireFound(
    await collections.calendarFeeds.findOne({ _id: feedId, userId: actor.user._id }),
    'calendar feed',
  );
}

/** The sync is unconditional, so that it also repairs a feed whose provider sends wrong validators. */
export async function syncAndPresentFeed(context: UserContext, feedId: string): Promise<CalendarFeed> {
  await syncFeed(context, feedId, { isUnconditional: true });
  return presentCalendarFeed(await loadOwnFeed(context, feedId));
}

/** "Sync now". */
export async function syncCalendarFeed(context: UserContext, feedId: string): Promise<CalendarFeed> {
  await loadOwnFeed(context, feedId);
  await consumeRateLimits(context, { FEED_SYNCS_PER_USER: context.actor.user._id });
  return syncAndPresentFeed(context, feedId);
}
