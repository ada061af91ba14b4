import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { createUser } from '../support/factories';
import { createTestServer } from '../support/test-server';
import { addFeed, FEED_URL } from './feed-factories';

test('removing a feed does not restore the rate limit on additions', async () => {
  const server = await createTestServer({ settings: { RATE_LIMIT_FEED_ADDITIONS_PER_USER: '1' } });
  const user = await createUser(server);
  const { id } = await addFeed(user);
  await user.call(endpoints.removeCalendarFeed, { params: { id } });

  const errorCode = await getErrorCode(user, endpoints.addCalendarFeed, { body: { url: FEED_URL } });

  expect(errorCode).toBe('rate_limited');
  expect(await server.collections.calendarFeeds.countDocuments()).toBe(0);
});

test('a manual sync past the rate limit downloads nothing', async () => {
  const server = await createTestServer({ settings: { RATE_LIMIT_FEED_SYNCS_PER_USER: '1' } });
  const user = await createUser(server);
  const { id } = await addFeed(user);
  await user.call(endpoints.syncCalendarFeed, { params: { id } });

  const errorCode = await getErrorCode(user, endpoints.syncCalendarFeed, { params: { id } });

  expect(errorCode).toBe('rate_limited');
  expect(server.feedFetcher.requests).toHaveLength(2);
});
