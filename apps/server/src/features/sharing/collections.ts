import type { IndexDescription } from 'mongodb';

export interface ShareLinkDocument {
  /** The random token in `/s/:token`. */
  _id: string;
  meetingTypeId: string;
  /** Inclusive dates in `timeZone`. Both are null on a link to all candidates of a poll. */
  rangeStart: string | null;
  rangeEnd: string | null;
  timeZone: string;
  /** The hash of the meeting type's `secretToken` when the link was created, or null if the type was not secret. */
  secretTokenHash: string | null;
  createdAt: Date;
}

export const INDEXES: Record<'shareLinks', IndexDescription[]> = {
  shareLinks: [
    { key: { meetingTypeId: 1, rangeStart: 1, rangeEnd: 1, timeZone: 1, secretTokenHash: 1 }, unique: true },
  ],
};
