import type { FeedFetcher } from '../src/adapters/feed-fetcher';

export class FakeFeedFetcher implements FeedFetcher {
  fetchFeed(): Promise<string> {
    return Promise.reject(new Error('calendar feeds are not implemented'));
  }
}
