import type { CalendarFeed } from '@repo/contracts';
import type { CalendarFeedDocument } from './collections';

function getStatus({ errorCode, lastSyncAt }: CalendarFeedDocument): CalendarFeed['status'] {
  if (errorCode) return 'error';
  return lastSyncAt ? 'ok' : 'pending';
}

export function presentCalendarFeed(feed: CalendarFeedDocument): CalendarFeed {
  return {
    id: feed._id,
    hostName: feed.hostName,
    status: getStatus(feed),
    errorCode: feed.errorCode,
    lastSyncAt: feed.lastSyncAt?.toISOString() ?? null,
    failingSince: feed.failingSince?.toISOString() ?? null,
    busyBlockCount: feed.busyBlockCount,
    skippedEventCount: feed.skippedEventCount,
  };
}
