import type { IndexDescription } from 'mongodb';

export interface CalendarFeedDocument {
  _id: string;
  userId: string;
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
