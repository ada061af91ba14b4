import { LIMITS, type Booking } from '@repo/contracts';
import { useMemo } from 'react';
import { useIsOnline } from '../../../api/online';
import type { PagedQuery } from '../../../api/use-api-query';
import { useBookingsQuery } from '../queries';
import { filterCachedBookings, type AgendaCriteria } from './agenda-bookings';
import { useKeyedState } from './use-keyed-state';

const OFFLINE_BOOKING_COUNT = 500;

export interface AgendaQuery {
  query: PagedQuery<Booking>;
  /** The data of `query`, or else matches from the offline cache, or else the results of the previous search. */
  bookings: Booking[] | undefined;
  savedAt: number;
}

/** While `isSelecting`, it loads as many bookings as "Select all" can take. */
export function useAgendaQuery({ filter, hostId, search }: AgendaCriteria, isSelecting: boolean): AgendaQuery {
  const isOnline = useIsOnline();
  const prefetchItemCount = filter === 'upcoming' ? OFFLINE_BOOKING_COUNT : 0;
  // Without a host filter and a search, these three are one query.
  const allHostsQuery = useBookingsQuery(filter, { prefetchItemCount });
  const hostQuery = useBookingsQuery(filter, { hostId, prefetchItemCount });
  const query = useBookingsQuery(filter, {
    hostId,
    search,
    prefetchItemCount: isSelecting ? LIMITS.bulkBookingCount : 0,
  });

  const { data: cachedBookings, dataUpdatedAt: savedAt } = hostQuery.data ? hostQuery : allHostsQuery;
  const offlineMatches = useMemo(
    () => (isOnline || !cachedBookings ? undefined : filterCachedBookings(cachedBookings, { hostId, search })),
    [isOnline, cachedBookings, hostId, search],
  );
  const bookings = query.data ?? offlineMatches;

  const [previousBookings, setPreviousBookings] = useKeyedState(`${filter}/${hostId}`, bookings);
  if (bookings && bookings !== previousBookings) setPreviousBookings(bookings);
  const keepsPreviousBookings = query.isLoading && Boolean(previousBookings?.length);

  return { query, bookings: keepsPreviousBookings ? previousBookings : bookings, savedAt };
}
