import { calendarFeedInputSchema, endpoints } from '@repo/contracts';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { SAMPLE_FEED_URLS } from '../../dev/sample-feeds';
import { createUser } from '../support/factories';
import { createOrganization } from '../support/organizations';
import { createTestServer } from '../support/test-server';
import { addFeed, buildFeedText, createHostWithFeed, FEED_URL } from './feed-factories';

test('adding a feed returns the result of its first sync, and only the host name of its URL', async () => {
  const { feed } = await createHostWithFeed();

  expect(feed).toEqual({
    id: expect.any(String),
    hostName: 'calendar.example.com',
    status: 'ok',
    errorCode: null,
    lastSyncAt: '2027-02-01T08:00:00.000Z',
    failingSince: null,
    busyBlockCount: 1,
    skippedEventCount: 0,
  });
});

test('a feed whose first sync fails is listed with its error code', async () => {
  const user = await createUser(await createTestServer());

  await addFeed(user, SAMPLE_FEED_URLS.loginPage);

  const { items } = await user.call(endpoints.listCalendarFeeds);
  expect(items).toMatchObject([{ status: 'error', errorCode: 'not_a_calendar', lastSyncAt: null }]);
});

test('skipped events are counted while the other events sync', async () => {
  const user = await createUser(await createTestServer());

  const feed = await addFeed(user, SAMPLE_FEED_URLS.skippedEvents);

  expect(feed).toMatchObject({ status: 'ok', busyBlockCount: 367, skippedEventCount: 2 });
});

test('neither the URL nor an event title is stored in clear text', async () => {
  const { server } = await createHostWithFeed(buildFeedText('1400', ['SUMMARY:Therapy']));

  const collections = await server.database.collections();
  const documents = await Promise.all(collections.map((collection) => collection.find().toArray()));

  expect(JSON.stringify(documents)).toContain('calendar.example.com');
  expect(JSON.stringify(documents)).not.toMatch(/private-token|Therapy/);
});

test.each([
  'webcal://example.com/Feed.ics',
  ' WEBCAL://Example.com/Feed.ics\n',
  'example.com/Feed.ics',
  '<https://example.com/Feed.ics#week>',
])('the address %j is normalized', (url) => {
  expect(v.parse(calendarFeedInputSchema, { url })).toEqual({ url: 'https://example.com/Feed.ics' });
});

test.each([
  ['http://example.com/feed.ics', 'Use a secure address, one that starts with https:// or webcal://.'],
  ['sofia@example.com', 'Paste the whole calendar address. It starts with https:// or webcal://.'],
  ['my calendar', 'Paste the whole calendar address. It starts with https:// or webcal://.'],
])('the address %j is refused beside its field', async (url, expectedMessage) => {
  const user = await createUser(await createTestServer());

  const { status, body } = await user.send(endpoints.addCalendarFeed, { body: { url } });

  expect([status, body.error.fields]).toEqual([400, { url: expectedMessage }]);
});

test('the same feed cannot be added twice', async () => {
  const { host } = await createHostWithFeed();

  const { body } = await host.send(endpoints.addCalendarFeed, { body: { url: FEED_URL.replace('https', 'webcal') } });

  expect(body.error.fields).toEqual({ url: 'You have already added this calendar.' });
});

test('concurrent additions stop at five feeds', async () => {
  const user = await createUser(await createTestServer());
  const urls = [1, 2, 3, 4, 5, 6].map((copyNumber) => `${SAMPLE_FEED_URLS.work}?copy=${copyNumber}`);

  const responses = await Promise.all(urls.map((url) => user.send(endpoints.addCalendarFeed, { body: { url } })));

  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['limit_exceeded']);
  expect((await user.call(endpoints.listCalendarFeeds)).items).toHaveLength(5);
});

test('removing a feed frees its time and ends its job', async () => {
  const { server, host, feed, listFreeTimes } = await createHostWithFeed();

  await host.call(endpoints.removeCalendarFeed, { params: { id: feed.id } });

  expect(await listFreeTimes()).toEqual(['13:00', '14:00', '15:00']);
  expect(await server.collections.jobs.countDocuments()).toBe(0);
});

test("removing a feed keeps another feed's blocks at the same time", async () => {
  const { host, feed, listFreeTimes } = await createHostWithFeed();
  await addFeed(host, SAMPLE_FEED_URLS.daily);

  await host.call(endpoints.removeCalendarFeed, { params: { id: feed.id } });

  expect(await listFreeTimes()).toEqual(['13:00', '15:00']);
});

test("an organization's owner cannot list, sync or remove a member's feed", async () => {
  const { server, host, feed } = await createHostWithFeed();
  const owner = await createUser(server, { displayName: 'Omar Haddad' });
  await createOrganization(server, owner, { members: [host] });
  const request = { params: { id: feed.id } };

  expect(await owner.call(endpoints.listCalendarFeeds)).toEqual({ items: [] });
  expect((await owner.send(endpoints.syncCalendarFeed, request)).status).toBe(404);
  expect((await owner.send(endpoints.removeCalendarFeed, request)).status).toBe(404);
});

test('deleting an account deletes the feeds, blocks and jobs of that user only', async () => {
  const { server, host } = await createHostWithFeed();
  const otherFeed = await addFeed(await createUser(server, { displayName: 'Omar Haddad' }));

  await host.call(endpoints.deleteAccount);

  const { calendarFeeds, busyBlocks, jobs } = server.collections;
  expect(await calendarFeeds.distinct('_id')).toEqual([otherFeed.id]);
  expect(await busyBlocks.distinct('feedId')).toEqual([otherFeed.id]);
  expect(await jobs.distinct('_id')).toEqual([otherFeed.id]);
});
