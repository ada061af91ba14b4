import { DAY_MS, SECOND_MS } from '@repo/time';
import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { emptyResponseSchema, idParamsSchema } from './fields';

/** Covers the download, the parse and the replacement of the busy blocks. */
const SYNC_TIMEOUT_MS = 70 * SECOND_MS;

const INVALID_URL_MESSAGE = 'Paste the whole calendar address. It starts with https:// or webcal://.';

/** Returns the URL with `webcal:` or a missing scheme read as `https:`, or '' if `text` is not a URL. */
function normalizeFeedUrl(text: string): string {
  const address = text.replace(/^[<"]|[>"]$/g, '').replace(/^webcals?:/i, 'https:');
  try {
    const url = new URL(/^[a-z]+:\/\//i.test(address) ? address : `https://${address}`);
    url.hash = '';
    const isEmailAddress = url.username !== '' && url.pathname === '/';
    return url.hostname.includes('.') && !isEmailAddress ? url.href : '';
  } catch {
    return '';
  }
}

export const calendarFeedInputSchema = v.object({
  url: v.pipe(
    v.string(INVALID_URL_MESSAGE),
    v.trim(),
    v.maxLength(2000, 'That address is too long.'),
    v.transform(normalizeFeedUrl),
    v.nonEmpty(INVALID_URL_MESSAGE),
    v.startsWith('https://', 'Use a secure address, one that starts with https:// or webcal://.'),
  ),
});
export type CalendarFeedInput = v.InferOutput<typeof calendarFeedInputSchema>;

/** Why a sync failed. The app derives the user's text from it. */
const feedErrorCodeSchema = v.picklist([
  // DNS, connection or TLS failure.
  'unreachable',
  // The URL or a redirect is not HTTPS, or its host has no public IP address.
  'address_not_allowed',
  'too_many_redirects',
  // HTTP 401 or 403.
  'access_denied',
  // HTTP 404 or 410, as after the private address is reset.
  'not_found',
  // Any other HTTP error status.
  'provider_error',
  'timeout',
  // Over 20 MB, or more occurrences than the server stores.
  'too_large',
  // The response is not iCalendar, such as a login page.
  'not_a_calendar',
  'truncated',
  // The server's SECRET_KEY changed. The user must remove the feed and add it again.
  'url_unreadable',
  'internal_error',
]);
export type FeedErrorCode = v.InferOutput<typeof feedErrorCodeSchema>;

export const calendarFeedSchema = v.object({
  id: v.string(),
  /** The rest of the URL is a secret, and no endpoint returns it. */
  hostName: v.string(),
  status: v.picklist(['pending', 'ok', 'error']),
  errorCode: v.nullable(feedErrorCodeSchema),
  /** The last successful sync. The two counts describe it. */
  lastSyncAt: v.nullable(v.string()),
  /** The first failure since the last successful sync. */
  failingSince: v.nullable(v.string()),
  busyBlockCount: v.number(),
  skippedEventCount: v.number(),
});
export type CalendarFeed = v.InferOutput<typeof calendarFeedSchema>;

/** Tells whether the feed has failed for a day, which Agenda shows as a banner. */
export function isFeedStale({ failingSince }: CalendarFeed, now: number): boolean {
  return failingSince !== null && now - Date.parse(failingSince) >= DAY_MS;
}

export const calendarFeedEndpoints = {
  listCalendarFeeds: {
    method: 'GET',
    path: '/calendar-feeds',
    summary: "List the caller's calendar feeds, oldest first",
    response: v.object({ items: v.array(calendarFeedSchema) }),
  },
  addCalendarFeed: {
    method: 'POST',
    path: '/calendar-feeds',
    summary: 'Add a calendar feed and sync it. If that sync fails, the feed is kept with status "error"',
    body: calendarFeedInputSchema,
    response: calendarFeedSchema,
    successStatus: 201,
    timeoutMs: SYNC_TIMEOUT_MS,
  },
  syncCalendarFeed: {
    method: 'POST',
    path: '/calendar-feeds/:id/sync',
    summary: 'Sync a calendar feed now. A failed sync returns the feed with status "error"',
    params: idParamsSchema,
    response: calendarFeedSchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  },
  removeCalendarFeed: {
    method: 'DELETE',
    path: '/calendar-feeds/:id',
    summary: 'Remove a calendar feed and its busy blocks',
    params: idParamsSchema,
    response: emptyResponseSchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  },
} as const satisfies Record<string, Endpoint>;
