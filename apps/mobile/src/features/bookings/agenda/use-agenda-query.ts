import { LIMITS, type Booking } from '@repo/contracts';
import { useLayoutEffect, useMemo } from 'react';
import { useApi } from '../../../api/api-context';
import { useIsOnline } from '../../../api/online';
import type { PagedQuery } from '../../../api/use-api-query';
import { truncateBookingLists, useBookingsQuery, useRefetchBookingsOnFocus } from '../queries';
import { filterCachedBookings, type AgendaCriteria } from './agenda-bookings';
import { useKeyedState } from './use-keyed-state';

interface AgendaQuery {
  query: PagedQuery<Booking>;
  /** The data of `query`, or else matches from the offline cache, or else the results of the previous search. */
  bookings: Booking[] | undefined;
  savedAt: number;
}

/** While `isSelecting`, it loads as many bookings as "Select all" can take. */
export function useAgendaQuery({ filter, hostId, search }: AgendaCriteria, isSelecting: boolean): AgendaQuery {
  const { queryClient } = useApi();
  const isOnline = useIsOnline();
  // A list opens at its top. A layout effect runs before the queries below start their refetch.
  useLayoutEffect(() => truncateBookingLists(queryClient), [queryClient, filter, hostId, search]);

  // Without a host filter and a search, these three are one query.
  const allHostsQuery = useBookingsQuery(filter);
  const hostQuery = useBookingsQuery(filter, { hostId });
  const query = useBookingsQuery(filter, {
    hostId,
    search,
    prefetchItemCount: isSelecting ? LIMITS.bulkBookingCount : 0,
  });

  useRefetchBookingsOnFocus();

  const { data: cachedBookings, dataUpdatedAt: savedAt } = hostQuery.data ? hostQuery : allHostsQuery;
  const offlineMatches = useMemo(
    () => (isOnline || !cachedBookings ? undefined : filterCachedBookings(cachedBookings, { hostId, search })),
    [isOnline, cachedBookings, hostId, search],
  );
  const bookings = query.data ?? offlineMatches;

  const [previous, setPrevious] = useKeyedState(`${filter}/${hostId}`, { search, bookings });
  if (bookings && bookings !== previous.bookings) setPrevious({ search, bookings });
  // The same search loads again only after its cache was cleared, for example on a demotion.
  const keepsPreviousBookings = query.isLoading && search !== previous.search && Boolean(previous.bookings?.length);

  return { query, bookings: keepsPreviousBookings ? previous.bookings : bookings, savedAt };
}
