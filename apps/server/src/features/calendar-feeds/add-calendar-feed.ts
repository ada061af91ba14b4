import { LIMITS, type CalendarFeed, type CalendarFeedInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { runTransaction } from '../../database/run-transaction';
import { ApiError, createValidationError } from '../../http/api-error';
import { consumeRateLimits } from '../../http/rate-limits';
import { signValues } from '../../tokens';
import { lockHosts } from '../bookings/reserve-slot';
import type { CalendarFeedDocument } from './collections';
import { encryptFeedUrl } from './feed-url-encryption';
import { enqueueFeedSync } from './jobs';
import { syncAndPresentFeed } from './sync-calendar-feed';

function buildFeed({ actor, config, clock }: UserContext, url: string): CalendarFeedDocument {
  return {
    _id: createId(),
    userId: actor.user._id,
    encryptedUrl: encryptFeedUrl(config.secretKey, url),
    urlSignature: signValues(config.secretKey, 'calendar-feed-url', actor.user._id, url),
    hostName: new URL(url).hostname,
    createdAt: clock.getNow(),
    startedSyncNumber: 0,
    appliedSyncNumber: 0,
    lastSyncAt: null,
    errorCode: null,
    failingSince: null,
    busyBlockCount: 0,
    skippedEventCount: 0,
  };
}

async function insertFeed(transaction: UserContext, feed: CalendarFeedDocument): Promise<void> {
  const { collections, session } = transaction;
  // The lock makes concurrent additions conflict, so that they cannot both pass the checks.
  await lockHosts(transaction, [feed.userId]);
  const otherFeeds = await collections.calendarFeeds.find({ userId: feed.userId }, { session }).toArray();
  if (otherFeeds.some(({ urlSignature }) => urlSignature === feed.urlSignature))
    throw createValidationError({ url: 'You have already added this calendar.' });
  if (otherFeeds.length >= LIMITS.calendarFeedCount)
    throw new ApiError('limit_exceeded', `a user can have at most ${LIMITS.calendarFeedCount} calendar feeds`, {
      url: `You can add up to ${LIMITS.calendarFeedCount} calendars. Remove one first.`,
    });
  await collections.calendarFeeds.insertOne(feed, { session });
  await enqueueFeedSync(transaction, feed._id);
}

export async function addCalendarFeed(context: UserContext, { url }: CalendarFeedInput): Promise<CalendarFeed> {
  await consumeRateLimits(context, { FEED_ADDITIONS_PER_USER: context.actor.user._id });
  const feed = buildFeed(context, url);
  await runTransaction(context, (transaction) => insertFeed(transaction, feed));
  return syncAndPresentFeed(context, feed._id);
}
