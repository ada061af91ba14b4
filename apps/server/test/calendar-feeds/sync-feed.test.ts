import { endpoints, isFeedStale } from '@repo/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@repo/time';
import { describe, expect, test, vi } from 'vitest';
import { buildCalendar } from '../../dev/sample-feeds';
import { getBookingUid } from '../../src/features/bookings/emails/booking-uid';
import { enqueueFeedSyncs } from '../../src/features/calendar-feeds/enqueue-feed-syncs';
import { createApiClient } from '../support/api-client';
import { createBooking, createHostWithMeetingType, submitBooking } from '../support/factories';
import { startServerInstance } from '../support/test-server';
import { buildFeedText, createHostWithFeed } from './feed-factories';

const LOGIN_PAGE = '<!doctype html><title>Sign in</title>';

function runJobsAfter(server, delayMs) {
  server.clock.advance(delayMs);
  return server.runDueJobs();
}

/** Starts "Sync now" and holds its download. The returned function completes it with the given text. */
async function startPausedSync({ server, host, feed, setFeedText }) {
  let resolveDownload;
  setFeedText(new Promise((resolve) => (resolveDownload = resolve)));
  const response = host.send(endpoints.syncCalendarFeed, { params: { id: feed.id } });
  await vi.waitUntil(() => server.feedFetcher.requests.length === 2, { timeout: 10_000 });
  return (icsText) => {
    resolveDownload(icsText);
    return response;
  };
}

describe('busy blocks', () => {
  test('a busy time cannot be booked', async () => {
    const { server, meetingType } = await createHostWithFeed();

    const { body } = await submitBooking(server, meetingType, '2027-02-09T14:00:00Z');

    expect(body.error.code).toBe('slot_unavailable');
  });

  test('Sync now replaces the blocks', async () => {
    const { setFeedText, syncNow, listFreeTimes } = await createHostWithFeed();
    setFeedText(buildFeedText('1500'));

    await syncNow();

    expect(await listFreeTimes()).toEqual(['13:00', '14:00']);
  });

  test('a replacement of more blocks than one batch is complete', async () => {
    const { server, setFeedText, syncNow } = await createHostWithFeed(
      buildFeedText('0000', ['RRULE:FREQ=HOURLY;INTERVAL=2;COUNT=4100']),
    );
    setFeedText(buildFeedText('0100', ['RRULE:FREQ=HOURLY;INTERVAL=2;COUNT=2100']));

    await syncNow();

    expect(await server.collections.busyBlocks.countDocuments()).toBe(2100);
  });

  test.each([
    ['a booking that the user hosts is ignored', true, ['14:00', '15:00']],
    ["another host's booking blocks", false, ['13:00', '15:00']],
  ])('an event with the UID of %s', async (_description, isOwnBooking, expectedTimes) => {
    const { server, meetingType, setFeedText, syncNow, listFreeTimes } = await createHostWithFeed();
    const otherHost = await createHostWithMeetingType(server, { displayName: 'Omar Haddad' });
    await createBooking(server, isOwnBooking ? meetingType : otherHost.meetingType, '2027-02-09T13:00:00Z');
    const booking = await server.collections.bookings.findOne();
    setFeedText(buildFeedText('1400', [`UID:${getBookingUid(booking._id)}`]));

    await syncNow();

    expect(await listFreeTimes()).toEqual(expectedTimes);
  });
});

describe('failures', () => {
  test.each([
    ['a login page', LOGIN_PAGE, 'not_a_calendar'],
    ['a truncated download', buildFeedText('1500').slice(0, -20), 'truncated'],
  ])('%s is an error that keeps the old blocks', async (_description, icsText, errorCode) => {
    const { setFeedText, syncNow, listFreeTimes } = await createHostWithFeed();
    setFeedText(icsText);

    const feed = await syncNow();

    expect(feed).toMatchObject({ status: 'error', errorCode, busyBlockCount: 1 });
    expect(await listFreeTimes()).toEqual(['13:00', '15:00']);
  });

  test('a parse that exceeds its timeout is an error', async () => {
    const { server, setFeedText, syncNow } = await createHostWithFeed();
    const { runTask } = server.workerPool;
    server.workerPool.runTask = (name, input) => runTask(name, input, 1);
    setFeedText(buildCalendar(Array(100).fill(['DTSTART:20270101T000000Z', 'DURATION:PT1M', 'RRULE:FREQ=HOURLY'])));

    expect(await syncNow()).toMatchObject({ errorCode: 'timeout', busyBlockCount: 1 });
  });

  test('a feed with more than 50,000 busy blocks is too large', async () => {
    const { feed } = await createHostWithFeed(
      buildCalendar(
        [0, 1, 2, 3, 4, 5].map((tens) => [`DTSTART:20270201T00${tens}000Z`, 'DURATION:PT1M', 'RRULE:FREQ=HOURLY']),
      ),
    );

    expect(feed).toMatchObject({ errorCode: 'too_large', busyBlockCount: 0 });
  });

  test('a feed is stale one day after its first failure', async () => {
    const { server, setFeedText, syncNow } = await createHostWithFeed();
    setFeedText(LOGIN_PAGE);
    await syncNow();
    server.clock.advance(HOUR_MS);

    const feed = await syncNow();

    expect(isFeedStale(feed, Date.parse('2027-02-02T07:59:00Z'))).toBe(false);
    expect(isFeedStale(feed, Date.parse('2027-02-02T08:00:00Z'))).toBe(true);
  });

  test('a successful sync clears the error', async () => {
    const { setFeedText, syncNow } = await createHostWithFeed(LOGIN_PAGE);
    setFeedText(buildFeedText('1400'));

    expect(await syncNow()).toMatchObject({ status: 'ok', errorCode: null, failingSince: null });
  });

  test('a changed SECRET_KEY makes the URL unreadable', async () => {
    const { host, feed } = await createHostWithFeed();
    const otherServer = await startServerInstance({ settings: { SECRET_KEY: 'x'.repeat(32) } });
    const client = createApiClient(otherServer.url, host.accessToken);

    const { errorCode } = await client.call(endpoints.syncCalendarFeed, { params: { id: feed.id } });

    expect(errorCode).toBe('url_unreadable');
  });
});

describe('concurrency', () => {
  test('a slow sync does not overwrite one that started later', async () => {
    const fixture = await createHostWithFeed();
    const finishSlowSync = await startPausedSync(fixture);
    fixture.setFeedText(buildFeedText('1500'));
    await fixture.syncNow();

    await finishSlowSync(buildFeedText('1300'));

    expect(await fixture.listFreeTimes()).toEqual(['13:00', '14:00']);
  });

  test('a sync writes no blocks for a feed that was removed meanwhile', async () => {
    const fixture = await createHostWithFeed();
    const finishSync = await startPausedSync(fixture);
    await fixture.host.call(endpoints.removeCalendarFeed, { params: { id: fixture.feed.id } });

    await finishSync(buildFeedText('1300'));

    expect(await fixture.server.collections.busyBlocks.countDocuments()).toBe(0);
  });

  test('simultaneous syncs store each block once', async () => {
    const { server, setFeedText, syncNow } = await createHostWithFeed();
    setFeedText(buildFeedText('1500', ['RRULE:FREQ=DAILY;COUNT=50']));

    await Promise.all([syncNow(), syncNow(), syncNow()]);

    expect(await server.collections.busyBlocks.countDocuments()).toBe(50);
  });

  test('a time that is busy before and after a sync cannot be booked during it', async () => {
    const { server, meetingType, setFeedText, syncNow } = await createHostWithFeed();
    setFeedText(buildFeedText('1430', ['RRULE:FREQ=HOURLY;INTERVAL=2']));
    const statuses = new Set();
    let isSyncing = true;

    const sync = syncNow().finally(() => (isSyncing = false));
    while (isSyncing) statuses.add((await submitBooking(server, meetingType, '2027-02-09T14:00:00Z')).status);
    await sync;

    expect(statuses).toContain(409);
    expect(await server.collections.bookings.countDocuments()).toBe(0);
  });
});

describe('recurring job', () => {
  test('a change arrives after 15 minutes, and not before', async () => {
    const { server, setFeedText, listFreeTimes } = await createHostWithFeed();
    setFeedText(buildFeedText('1500'));

    await runJobsAfter(server, 14 * MINUTE_MS);
    expect(await listFreeTimes()).toEqual(['13:00', '15:00']);

    await runJobsAfter(server, MINUTE_MS);
    expect(await listFreeTimes()).toEqual(['13:00', '14:00']);
  });

  test('the job continues after a failure', async () => {
    const { server, setFeedText, listFreeTimes } = await createHostWithFeed(LOGIN_PAGE);
    await runJobsAfter(server, 15 * MINUTE_MS);
    setFeedText(buildFeedText('1500'));

    await runJobsAfter(server, 15 * MINUTE_MS);

    expect(await listFreeTimes()).toEqual(['13:00', '14:00']);
  });

  test('two server instances fetch a due feed once', async () => {
    const { server } = await createHostWithFeed();
    const otherServer = await startServerInstance({ clock: server.clock, feedFetcher: server.feedFetcher });
    server.feedFetcher.requests.length = 0;

    await Promise.all([runJobsAfter(server, 15 * MINUTE_MS), otherServer.runDueJobs()]);

    expect(server.feedFetcher.requests).toHaveLength(1);
  });

  test('an unmodified feed keeps its blocks and counts as synced', async () => {
    const { server, host, listFreeTimes } = await createHostWithFeed();

    await runJobsAfter(server, 15 * MINUTE_MS);

    const { items } = await host.call(endpoints.listCalendarFeeds);
    expect(items).toMatchObject([{ lastSyncAt: '2027-02-01T08:15:00.000Z', busyBlockCount: 1 }]);
    expect(await listFreeTimes()).toEqual(['13:00', '15:00']);
  });

  test('requests are conditional, except once a day', async () => {
    const { server } = await createHostWithFeed();

    for (const delayMs of [DAY_MS / 2, DAY_MS / 2, HOUR_MS]) await runJobsAfter(server, delayMs);

    expect(server.feedFetcher.requests.map(({ isConditional }) => isConditional)).toEqual([false, true, false, true]);
  });

  test('enqueueFeedSyncs reads the floating times of an unmodified feed in the new zone', async () => {
    const { server, host } = await createHostWithFeed(buildCalendar([['DTSTART:20270209T140000', 'DURATION:PT1H']]));
    await server.collections.schedules.updateOne({ ownerId: host.id }, { $set: { timeZone: 'Asia/Tokyo' } });

    await enqueueFeedSyncs(server, host.id);
    await server.runDueJobs();

    expect(await server.collections.busyBlocks.distinct('start')).toEqual([new Date('2027-02-09T05:00:00Z')]);
  });
});
