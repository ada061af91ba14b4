import { DAY_MS, MINUTE_MS, SECOND_MS } from '@repo/time';
import { LIMITS } from '@repo/contracts';
import { FeedError } from '../../adapters/feed-error';
import type { FeedValidators } from '../../adapters/feed-fetcher';
import type { Context } from '../../context';
import { getBookingUid } from '../bookings/emails/booking-uid';
import type { CalendarFeedDocument } from './collections';
import { decryptFeedUrl } from './feed-url-encryption';
import type { BusyIntervals } from './parse-busy-intervals';

export interface FeedDownload extends BusyIntervals {
  lastDownload: CalendarFeedDocument['lastDownload'];
}

const PARSE_TIMEOUT_MS = 20 * SECOND_MS;
/** Keeps a full replacement well inside MongoDB's transaction lifetime of 60 s. */
const MAX_BUSY_BLOCK_COUNT = 50_000;
/** A feed is downloaded at least this often, so that its blocks move forward with the booking horizon. */
const MAX_DOWNLOAD_AGE_MS = DAY_MS;
/** A block that has just ended can still overlap the buffer before a slot. */
const PAST_COVERAGE_MS = LIMITS.maxBufferMin * MINUTE_MS;
/** Covers the horizon's whole last day until the next download. */
const FUTURE_COVERAGE_MS = (LIMITS.maxHorizonDays + 1) * DAY_MS + MAX_DOWNLOAD_AGE_MS;
/** A calendar can still show a past booking at the future time from which it was moved. */
const IGNORED_BOOKING_AGE_MS = 90 * DAY_MS;

async function loadTimeZone({ collections }: Context, userId: string): Promise<string> {
  const schedule = await collections.schedules.findOne({ ownerId: userId, isGlobal: true });
  if (!schedule) throw new Error(`userId=${userId} has no global schedule`);
  return schedule.timeZone;
}

async function listHostedBookingUids({ collections }: Context, userId: string, now: number): Promise<string[]> {
  const bookingIds = await collections.bookings.distinct('_id', {
    hostIds: userId,
    start: { $gte: new Date(now - IGNORED_BOOKING_AGE_MS) },
  });
  return bookingIds.map(getBookingUid);
}

function findValidators(
  { lastDownload }: CalendarFeedDocument,
  timeZone: string,
  now: number,
): FeedValidators | undefined {
  const isReusable = lastDownload?.timeZone === timeZone && now - lastDownload.at.getTime() < MAX_DOWNLOAD_AGE_MS;
  return isReusable ? lastDownload.validators : undefined;
}

/** Fetches and parses the feed. Returns undefined if a conditional request finds that the stored blocks are current. */
export async function downloadBusyIntervals(
  context: Context,
  feed: CalendarFeedDocument,
  { isUnconditional }: { isUnconditional: boolean },
): Promise<FeedDownload | undefined> {
  const now = context.clock.getNow().getTime();
  const timeZone = await loadTimeZone(context, feed.userId);
  const url = decryptFeedUrl(context.config.secretKey, feed.encryptedUrl);
  const validators = isUnconditional ? undefined : findValidators(feed, timeZone, now);
  const response = await context.feedFetcher.fetchFeed(url, validators);
  if (!response.isModified) return undefined;

  const input = {
    icsBytes: response.icsBytes,
    timeZone,
    queryInterval: { start: now - PAST_COVERAGE_MS, end: now + FUTURE_COVERAGE_MS },
    ignoredUids: await listHostedBookingUids(context, feed.userId, now),
  };
  const result = await context.workerPool.runTask('parseFeed', input, PARSE_TIMEOUT_MS);
  if ('errorCode' in result) throw new FeedError(result.errorCode, result.message);
  if (result.intervals.length > MAX_BUSY_BLOCK_COUNT)
    throw new FeedError('too_large', `busyBlockCount=${result.intervals.length} exceeds ${MAX_BUSY_BLOCK_COUNT}`);
  return { ...result, lastDownload: { at: new Date(now), timeZone, validators: response.validators } };
}
