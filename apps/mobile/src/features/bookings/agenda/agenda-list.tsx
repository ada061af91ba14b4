import type { Booking, BookingFilter } from '@repo/contracts';
import { formatCount, getLocalDate, groupByLocalDate } from '@repo/time';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../../api/use-api-query';
import { GroupedList } from '../../../ui/grouped-list';
import { useNow } from '../../../ui/use-now';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { describeDate } from '../booking-labels';
import { AgendaEmptyState } from './agenda-empty-state';
import { BookingRow } from './booking-row';
import { NextMeetingCard } from './next-meeting-card';

interface AgendaListProps {
  filter: BookingFilter;
  bookings: Booking[];
  query: PagedQuery<Booking>;
}

export function AgendaList({ filter, bookings, query }: AgendaListProps): ReactNode {
  const formatter = useViewerTimeFormatter();
  const now = useNow();
  const today = getLocalDate(now, formatter.timeZone);
  // A cached list can hold bookings that have ended since it was saved.
  const visibleBookings = filter === 'upcoming' ? bookings.filter(({ end }) => Date.parse(end) > now) : bookings;
  const bookingsByDate = groupByLocalDate(visibleBookings, ({ start }) => Date.parse(start), formatter.timeZone);
  const groups = [...bookingsByDate].map(([date, items]) => ({
    key: date,
    ...describeDate(date, today, formatter),
    trailing: formatCount(items.length, 'meeting'),
    items,
  }));
  const nextBooking = filter === 'upcoming' ? visibleBookings.find(({ status }) => status !== 'cancelled') : undefined;

  return (
    <GroupedList
      groups={groups}
      getItemKey={({ id }) => id}
      renderItem={(booking) => <BookingRow booking={booking} />}
      header={nextBooking && <NextMeetingCard booking={nextBooking} now={now} />}
      emptyState={<AgendaEmptyState filter={filter} />}
      onRefresh={query.refetch}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
