import type { CalendarFeed, FeedErrorCode } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { ToastContent } from '../../ui/toast';

const RETRY_NOTE = 'We’ll keep trying.';
const REPLACE_NOTE = 'Remove it, then add it with its current private address.';

export const FEED_ERROR_TEXTS: Record<FeedErrorCode, string> = {
  unreachable: `We couldn’t connect to this calendar. ${RETRY_NOTE}`,
  address_not_allowed: 'This address isn’t secure, or isn’t on the public internet. Use one that starts with https://.',
  too_many_redirects: `This address keeps forwarding to other addresses. ${REPLACE_NOTE}`,
  access_denied: `The provider won’t let us read this calendar. ${REPLACE_NOTE}`,
  not_found: `There’s no calendar at this address. It may have been reset. ${REPLACE_NOTE}`,
  provider_error: `The calendar’s provider is having trouble. ${RETRY_NOTE}`,
  timeout: `The calendar took too long to load. ${RETRY_NOTE}`,
  too_large: 'This calendar is too large to read. Use one with fewer events.',
  not_a_calendar: 'This address opens a web page, such as a sign-in page, not a calendar. Use its iCal (ICS) address.',
  truncated: `Only part of the calendar arrived. ${RETRY_NOTE}`,
  url_unreadable: `We can no longer read the saved address. ${REPLACE_NOTE}`,
  internal_error: `Something went wrong on our side. ${RETRY_NOTE}`,
};

export function describeSyncResult({ status, errorCode, busyBlockCount }: CalendarFeed): ToastContent {
  if (errorCode) return { kind: 'error', title: 'Calendar not synced' };
  if (status === 'pending') return { title: 'Calendar is syncing' };
  return { title: 'Calendar synced', message: `${formatCount(busyBlockCount, 'busy time')} in the next year` };
}
