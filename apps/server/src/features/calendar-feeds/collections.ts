import type { FeedErrorCode } from '@repo/contracts';
import type { IndexDescription } from 'mongodb';
import type { FeedValidators } from '../../adapters/feed-fetcher';

export interface CalendarFeedDocument {
  /** Also the `_id` of the feed's sync job. */
  _id: string;
  userId: string;
  encryptedUrl: string;
  /** An HMAC of the URL, which detects a duplicate without decryption. */
  urlSignature: string;
  hostName: string;
  createdAt: Date;
  /** Numbers each sync as it starts. */
  startedSyncNumber: number;
  /** The number of the sync that wrote the blocks. A sync with a lower number has older data, and writes nothing. */
  appliedSyncNumber: number;
  lastSyncAt: Date | null;
  errorCode: FeedErrorCode | null;
  failingSince: Date | null;
  busyBlockCount: number;
  skippedEventCount: number;
  /** The download behind the stored blocks. Without it, the next sync is unconditional. */
  lastDownload?: { at: Date; timeZone: string; validators: FeedValidators };
}

export interface BusyBlockDocument {
  feedId: string;
  userId: string;
  start: Date;
  end: Date;
}

export const INDEXES: Record<'calendarFeeds' | 'busyBlocks', IndexDescription[]> = {
  calendarFeeds: [{ key: { userId: 1 } }],
  busyBlocks: [{ key: { userId: 1, start: 1, end: 1 } }, { key: { feedId: 1 } }],
};
