export interface FeedFetcher {
  fetchFeed: (url: string) => Promise<string>;
}

export function createHttpFeedFetcher(): FeedFetcher {
  return { fetchFeed: () => Promise.reject(new Error('calendar feeds are not implemented')) };
}
