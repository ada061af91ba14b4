import type { BookingFilter } from '@repo/contracts';
import { useCallback, useState, type ReactNode } from 'react';
import { useApi } from '../../../api/api-context';
import { OfflineBanner } from '../../../ui/banner';
import { QueryView } from '../../../ui/query-view';
import { SegmentedControl, type Option } from '../../../ui/segmented-control';
import { ListSkeleton } from '../../../ui/skeleton';
import { TabScreen } from '../../../ui/tab-screen';
import { StaleFeedBanner } from '../../calendar-feeds/stale-feed-banner';
import { BulkActions } from '../bulk/bulk-actions';
import { SelectionHeader } from '../bulk/selection-header';
import { useSelectionMode } from '../bulk/use-selection';
import { refetchBookingLists } from '../queries';
import { AgendaHeaderActions } from './agenda-header-actions';
import { AgendaList } from './agenda-list';
import { HostFilterBanner } from './host-filter-controls';
import { SearchHeader } from './search-header';
import { useAgendaQuery } from './use-agenda-query';
import { useHostFilter } from './use-host-filter';
import { useVisibleBookings } from './use-visible-bookings';

const FILTER_OPTIONS: Option<BookingFilter>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'cancelled', label: 'Cancelled' },
];

export function AgendaScreen(): ReactNode {
  const { queryClient } = useApi();
  const [filter, setFilter] = useState<BookingFilter>('upcoming');
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const closeSearch = useCallback(() => setSearch(null), []);
  const hostFilter = useHostFilter();
  const { selection, isSelecting } = useSelectionMode();

  const criteria = { filter, hostId: hostFilter.hostId, search: search ?? '' };
  const listKey = JSON.stringify(criteria);
  const { query, bookings, savedAt } = useAgendaQuery(criteria, isSelecting);
  const { visibleBookings, keepCancelledBookings, clearCancelledBookings } = useVisibleBookings(
    listKey,
    filter,
    bookings,
  );

  function refreshList(): Promise<unknown> {
    clearCancelledBookings();
    return refetchBookingLists(queryClient);
  }

  const filterControls = (
    <>
      <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <HostFilterBanner {...hostFilter} />
    </>
  );
  const searchHeader =
    search === null ? undefined : (
      <SearchHeader initialSearch={search} onSearch={setSearch} onClose={closeSearch}>
        <OfflineBanner savedAt={savedAt} />
        {filterControls}
      </SearchHeader>
    );

  return (
    <>
      <TabScreen
        title="Agenda"
        savedAt={savedAt}
        actions={<AgendaHeaderActions hostFilter={hostFilter} onOpenSearch={() => setSearch('')} />}
        controls={
          <>
            <StaleFeedBanner />
            {filterControls}
          </>
        }
        modeHeader={isSelecting ? <SelectionHeader selection={selection} bookings={visibleBookings} /> : searchHeader}
      >
        <QueryView
          query={{ data: bookings, error: query.error, isFetching: query.isFetching, refetch: query.refetch }}
          skeleton={<ListSkeleton leading="time" />}
        >
          {() => (
            <AgendaList
              key={listKey}
              criteria={criteria}
              bookings={visibleBookings}
              query={query}
              selection={selection}
              showsHosts={hostFilter.isAvailable && !hostFilter.hostId}
              showsNextMeeting={filter === 'upcoming' && search === null && !isSelecting}
              onRefresh={refreshList}
            />
          )}
        </QueryView>
      </TabScreen>
      <BulkActions selection={selection} bookings={visibleBookings} onCancelled={keepCancelledBookings} />
    </>
  );
}
