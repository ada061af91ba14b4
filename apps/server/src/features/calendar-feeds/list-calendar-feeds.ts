import type { CalendarFeed } from '@repo/contracts';
import type { UserContext } from '../../context';
import { presentCalendarFeed } from './present-calendar-feed';

export async function listCalendarFeeds({ collections, actor }: UserContext): Promise<{ items: CalendarFeed[] }> {
  const feeds = await collections.calendarFeeds.find({ userId: actor.user._id }, { sort: { createdAt: 1 } }).toArray();
  return { items: feeds.map(presentCalendarFeed) };
}
