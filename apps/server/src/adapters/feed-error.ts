import type { FeedErrorCode } from '@repo/contracts';

/** A sync failure that the feed or its provider causes. `message` never holds the feed's URL or content. */
export class FeedError extends Error {
  constructor(
    readonly code: FeedErrorCode,
    message: string,
  ) {
    super(message);
  }
}
