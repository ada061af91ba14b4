import { getLocalDate } from '@repo/time';
import { FeedError } from '../src/adapters/feed-error';
import type { FeedFetcher, FeedResponse, FeedValidators } from '../src/adapters/feed-fetcher';
import type { Dependencies } from '../src/context';
import { hashToken } from '../src/tokens';
import { buildSampleFeeds } from './sample-feeds';

/** Serves the sample feeds and the feeds that a test sets. It ignores a URL's query string, and never connects. */
export class FakeFeedFetcher implements FeedFetcher {
  readonly requests: { url: string; isConditional: boolean }[] = [];
  private readonly feeds = new Map<string, string | Promise<string>>();

  /** The sample feeds are relative to the date of `clock`. */
  constructor(private readonly clock: Dependencies['clock']) {}

  /** A promise delays the response until it resolves. */
  setFeed(url: string, icsText: string | Promise<string>): void {
    this.feeds.set(url, icsText);
  }

  async fetchFeed(url: string, validators?: FeedValidators): Promise<FeedResponse> {
    this.requests.push({ url, isConditional: validators !== undefined });
    const [baseUrl = ''] = url.split('?');
    const today = getLocalDate(this.clock.getNow().getTime(), 'UTC');
    const icsText = await (this.feeds.get(baseUrl) ?? buildSampleFeeds(today).get(baseUrl));
    if (icsText === undefined) throw new FeedError('not_found', 'url is neither a sample feed nor set with setFeed');
    const etag = hashToken(icsText);
    if (validators?.etag === etag) return { isModified: false };
    return { isModified: true, icsBytes: Buffer.from(icsText), validators: { etag, lastModified: null } };
  }
}
