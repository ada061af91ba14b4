import type { Booking } from '@repo/contracts';
import { formatCount, getLocalDate, groupByLocalDate, type TimeFormatter } from '@repo/time';
import { useMemo, type ReactNode } from 'react';
import type { PagedQuery } from '../../../api/use-api-query';
import { GroupedList, type ItemGroup } from '../../../ui/grouped-list';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser, useViewerTimeFormatter } from '../../auth/current-user';
import { describeDate } from '../booking-labels';
import type { SelectionStore } from '../bulk/selection-store';
import type { AgendaCriteria } from './agenda-bookings';
import { AgendaEmptyState } from './agenda-empty-state';
import { BookingRow } from './booking-row';
import { OwnNextMeeting } from './next-meeting-card';

interface AgendaListProps {
  criteria: AgendaCriteria;
  bookings: Booking[];
  query: PagedQuery<Booking>;
  selection: SelectionStore;
  showsHosts: boolean;
  showsNextMeeting: boolean;
  onRefresh: () => Promise<unknown>;
}

function buildDayGroups(bookings: Booking[], today: string, formatter: TimeFormatter): ItemGroup<Booking>[] {
  const bookingsByDate = groupByLocalDate(bookings, ({ start }) => Date.parse(start), formatter.timeZone);
  return [...bookingsByDate].map(([date, items]) => {
    const meetingCount = items.filter(({ status }) => status !== 'cancelled').length;
    return {
      key: date,
      ...describeDate(date, today, formatter),
      trailing: meetingCount > 0 ? formatCount(meetingCount, 'meeting') : undefined,
      items,
    };
  });
}

export function AgendaList({
  criteria,
  bookings,
  query,
  selection,
  showsHosts,
  showsNextMeeting,
  onRefresh,
}: AgendaListProps): ReactNode {
  const user = useCurrentUser();
  const formatter = useViewerTimeFormatter();
  const now = useNow();
  const today = getLocalDate(now, formatter.timeZone);
  const groups = useMemo(() => buildDayGroups(bookings, today, formatter), [bookings, today, formatter]);
  const isTeammateList = criteria.hostId !== undefined && criteria.hostId !== user.id;

  return (
    <GroupedList
      groups={groups}
      getItemKey={({ id }) => id}
      renderItem={(booking) => <BookingRow booking={booking} selection={selection} showsHosts={showsHosts} />}
      header={showsNextMeeting && !isTeammateList ? <OwnNextMeeting now={now} /> : null}
      emptyState={<AgendaEmptyState {...criteria} />}
      onRefresh={onRefresh}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
