import { LIMITS, type CalendarFeed } from '@repo/contracts';
import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { ListSkeleton } from '../../ui/skeleton';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { FeedCard } from './feed-card';
import { useCalendarFeedsQuery } from './queries';

function openAddFeed(): void {
  runIfOnline(() => router.push('/calendar-feeds/new'));
}

function FeedList({ feeds }: { feeds: CalendarFeed[] }): ReactNode {
  const isAtLimit = feeds.length >= LIMITS.calendarFeedCount;
  return (
    <>
      <Section
        title="Your calendars"
        trailing={`${feeds.length} of ${LIMITS.calendarFeedCount}`}
        footer="Nobody can book you while these calendars say you’re busy. They sync every 15 minutes."
      >
        {feeds.map((feed) => (
          <FeedCard key={feed.id} feed={feed} />
        ))}
      </Section>
      <Button icon={Plus} label="Add calendar" disabled={isAtLimit} onPress={openAddFeed} />
      {isAtLimit && (
        <Text size="small" color="textMuted" isCentered>
          {`You can have up to ${LIMITS.calendarFeedCount} calendars. Remove one to add another.`}
        </Text>
      )}
    </>
  );
}

export function CalendarFeedsScreen(): ReactNode {
  const query = useCalendarFeedsQuery();
  return (
    <StackScreen title="Reverse calendar" savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<ListSkeleton rowCounts={[2]} />}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.length === 0 ? (
              <EmptyState
                icon={CalendarSync}
                title="No calendars yet"
                message="Add your Google, Outlook or iCloud calendar, and nobody can book you while you’re busy."
                action={{ label: 'Add calendar', onPress: openAddFeed }}
              />
            ) : (
              <FeedList feeds={items} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
