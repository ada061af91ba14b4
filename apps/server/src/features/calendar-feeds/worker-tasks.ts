import type { FeedErrorCode } from '@repo/contracts';
import { FeedError } from '../../adapters/feed-error';
import { parseBusyIntervals, type BusyIntervals, type FeedParseInput } from './parse-busy-intervals';

/** Returns a `FeedError` as data, because an error loses its class and fields between threads. */
export function parseFeed(input: FeedParseInput): BusyIntervals | { errorCode: FeedErrorCode; message: string } {
  try {
    return parseBusyIntervals(input);
  } catch (error) {
    if (error instanceof FeedError) return { errorCode: error.code, message: error.message };
    throw error;
  }
}
