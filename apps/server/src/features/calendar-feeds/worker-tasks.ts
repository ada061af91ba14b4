import type { FeedErrorCode } from '@repo/contracts';
import { FeedError } from '../../adapters/feed-error';
import { parseBusyIntervals, type BusyIntervals, type FeedParseInput } from './parse-busy-intervals';

/** Bytes take half the memory of text while they are copied between threads. */
type ParseFeedInput = Omit<FeedParseInput, 'icsText'> & { icsBytes: Uint8Array };

/** Returns a `FeedError` as data, because an error loses its class and fields between threads. */
export function parseFeed({
  icsBytes,
  ...input
}: ParseFeedInput): BusyIntervals | { errorCode: FeedErrorCode; message: string } {
  try {
    return parseBusyIntervals({ ...input, icsText: new TextDecoder().decode(icsBytes) });
  } catch (error) {
    if (error instanceof FeedError) return { errorCode: error.code, message: error.message };
    throw error;
  }
}
