import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { ListSkeleton } from '../../ui/skeleton';
import { TabScreen } from '../../ui/tab-screen';
import { useCalendarFeedsQuery } from '../calendar-feeds/queries';
import { ReverseCalendarRow } from '../calendar-feeds/reverse-calendar-row';
import { openNewSchedule } from './navigation';
import { useSchedulesQuery } from './queries';
import { ScheduleCard } from './schedule-card';

export function AvailabilityScreen(): ReactNode {
  const query = useSchedulesQuery();
  const feedsQuery = useCalendarFeedsQuery();
  return (
    <TabScreen
      title="Availability"
      savedAt={query.dataUpdatedAt}
      actions={<IconButton icon={Plus} label="New schedule" onPress={openNewSchedule} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCounts={[3, 2, 1]} />}>
        {({ items }) => {
          const globalSchedule = items.find(({ isGlobal }) => isGlobal);
          const customSchedules = items.filter(({ isGlobal }) => !isGlobal);
          return (
            <ScrollContent onRefresh={() => Promise.all([query.refetch(), feedsQuery.refetch()])}>
              {globalSchedule && <ScheduleCard schedule={globalSchedule} />}
              <Card>
                <ReverseCalendarRow feeds={feedsQuery.data?.items} />
                <ListRow
                  icon={CircleQuestionMark}
                  title="Why is a time closed?"
                  subtitle="Check a day, time by time"
                  onPress={() => router.push('/why-closed')}
                />
              </Card>
              <Section
                title="Custom schedules"
                footer={customSchedules.length === 0 ? 'For a meeting type that needs its own hours.' : undefined}
              >
                {customSchedules.map((schedule) => (
                  <ScheduleCard key={schedule.id} schedule={schedule} />
                ))}
                <Card>
                  <ListRow icon={Plus} color="accent" title="Add a schedule" onPress={openNewSchedule} />
                </Card>
              </Section>
            </ScrollContent>
          );
        }}
      </QueryView>
    </TabScreen>
  );
}
