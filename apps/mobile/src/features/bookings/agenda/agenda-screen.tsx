import type { BookingFilter } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { QueryView } from '../../../ui/query-view';
import { SegmentedControl, type Option } from '../../../ui/segmented-control';
import { ListSkeleton } from '../../../ui/skeleton';
import { TabScreen } from '../../../ui/tab-screen';
import { useBookingsQuery } from '../queries';
import { AgendaList } from './agenda-list';

const FILTER_OPTIONS: Option<BookingFilter>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'cancelled', label: 'Cancelled' },
];

export function AgendaScreen(): ReactNode {
  const [filter, setFilter] = useState<BookingFilter>('upcoming');
  const query = useBookingsQuery(filter);
  return (
    <TabScreen
      title="Agenda"
      savedAt={query.dataUpdatedAt}
      controls={<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="time" />}>
        {(bookings) => <AgendaList key={filter} filter={filter} bookings={bookings} query={query} />}
      </QueryView>
    </TabScreen>
  );
}
