import { endpoints } from '@repo/contracts';
import { buildCalendar } from '../../dev/sample-feeds';
import { createHostWithMeetingType, listSlotTimes } from '../support/factories';
import { createTestServer } from '../support/test-server';

export const FEED_URL = 'https://calendar.example.com/private-token/basic.ics';

/** Returns a feed with one event of an hour, from `time` ('HHmm', UTC) on 2027-02-09. */
export function buildFeedText(time, extraLines = []) {
  return buildCalendar([[`DTSTART:20270209T${time}00Z`, 'DURATION:PT1H', ...extraLines]]);
}

export function addFeed(user, url = FEED_URL) {
  return user.call(endpoints.addCalendarFeed, { body: { url } });
}

/** Starts a server with a host who offers 13:00, 14:00 and 15:00 UTC, and has added a feed with `icsText`. */
export async function createHostWithFeed(icsText = buildFeedText('1400')) {
  const server = await createTestServer();
  const { host, meetingType } = await createHostWithMeetingType(server, { dailyHours: '13:00-16:00' });
  server.feedFetcher.setFeed(FEED_URL, icsText);
  const feed = await addFeed(host);
  return {
    server,
    host,
    meetingType,
    feed,
    setFeedText: (text) => server.feedFetcher.setFeed(FEED_URL, text),
    syncNow: () => host.call(endpoints.syncCalendarFeed, { params: { id: feed.id } }),
    listFreeTimes: () => listSlotTimes(server, meetingType),
  };
}
