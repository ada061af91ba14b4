import type { CalendarFeed } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';

export function ReverseCalendarRow({ feeds = [] }: { feeds?: CalendarFeed[] }): ReactNode {
  const failingCount = feeds.filter(({ status }) => status === 'error').length;
  const busyBlockCount = feeds.reduce((sum, feed) => sum + feed.busyBlockCount, 0);
  return (
    <ListRow
      icon={CalendarSync}
      title="Reverse calendar"
      subtitle={
        feeds.length === 0
          ? 'Close the times when you’re busy'
          : `${formatCount(feeds.length, 'calendar')} · ${formatCount(busyBlockCount, 'busy time')}`
      }
      error={
        failingCount > 0 ? `${formatCount(failingCount, 'calendar isn’t', 'calendars aren’t')} syncing` : undefined
      }
      onPress={() => router.push('/calendar-feeds')}
    />
  );
}
