import type { IndexDescription } from 'mongodb';

export interface ShareLinkDocument {
  _id: string;
  meetingTypeId: string;
  rangeStart: string;
  rangeEnd: string;
  createdAt: Date;
}

export const INDEXES: Record<'shareLinks', IndexDescription[]> = { shareLinks: [{ key: { meetingTypeId: 1 } }] };
