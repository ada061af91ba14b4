import { endpoints, type Booking, type BookingFilter } from '@repo/contracts';
import { SECOND_MS } from '@repo/time';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import { useApiQuery, usePagedQuery, type ApiQuery, type Page, type PagedQuery } from '../../api/use-api-query';
import { useRefetchOnScreenFocus } from '../../api/use-refetch-on-screen-focus';

const OFFLINE_BOOKING_COUNT = 500;
/** The server's pages hold 50 bookings, so this covers `OFFLINE_BOOKING_COUNT`. */
const KEPT_PAGE_COUNT = 10;
const REFETCH_DELAY_PER_PAGE_MS = 5 * SECOND_MS;
const LIST_KEY = ['bookings', 'list'] as const;

type BookingPages = InfiniteData<Page<Booking>>;

interface BookingsQueryOptions {
  hostId?: string;
  search?: string;
  /** Defaults to `OFFLINE_BOOKING_COUNT` for the upcoming list. */
  prefetchItemCount?: number;
}

/** Every list except a search result is kept for offline use. */
export function useBookingsQuery(
  filter: BookingFilter,
  { hostId, search = '', prefetchItemCount }: BookingsQueryOptions = {},
): PagedQuery<Booking> {
  const { sendApiRequest } = useApi();
  return usePagedQuery({
    queryKey: [...LIST_KEY, { filter, hostId, search }],
    fetchPage: (cursor) => sendApiRequest(endpoints.listBookings, { query: { filter, hostId, search, cursor } }),
    isPersisted: search === '',
    prefetchItemCount: prefetchItemCount ?? (filter === 'upcoming' ? OFFLINE_BOOKING_COUNT : 0),
  });
}

/** An invitee's booking may send this phone no push: notifications can be off, or the host is a teammate. */
export function useRefetchBookingsOnFocus(): void {
  useRefetchOnScreenFocus(LIST_KEY, REFETCH_DELAY_PER_PAGE_MS);
}

/** For a pull at the top of the agenda. It includes the next meeting's list, and omits the pages far below. */
export function refetchBookingLists(queryClient: QueryClient): Promise<void> {
  truncateBookingLists(queryClient);
  return queryClient.refetchQueries({ queryKey: LIST_KEY, type: 'active' });
}

/** Keeps the offline cache from growing by one set of lists for each host that was ever chosen. */
export function removeOtherHostLists(queryClient: QueryClient, keptHostIds: (string | undefined)[]): void {
  queryClient.removeQueries({
    queryKey: LIST_KEY,
    predicate({ queryKey }) {
      const { hostId } = queryKey.at(-1) as BookingsQueryOptions;
      return hostId !== undefined && !keptHostIds.includes(hostId);
    },
  });
}

/** A refetch requests every loaded page again, so this drops the pages after `KEPT_PAGE_COUNT`. */
export function truncateBookingLists(queryClient: QueryClient): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: LIST_KEY })) {
    const { pages = [], pageParams = [] } = (query.state.data as BookingPages | undefined) ?? {};
    // Unlike setQueryData, setState keeps the list's age and its invalidated flag.
    if (pages.length > KEPT_PAGE_COUNT)
      query.setState({
        data: { pages: pages.slice(0, KEPT_PAGE_COUNT), pageParams: pageParams.slice(0, KEPT_PAGE_COUNT) },
      });
  }
}

/** Takes bookings out of the cached lists at once, since refetching a long list takes one request for each page. */
export function removeListedBookings(queryClient: QueryClient, bookings: Booking[]): void {
  const removedIds = new Set(bookings.map(({ id }) => id));
  queryClient.setQueriesData<BookingPages>(
    { queryKey: LIST_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => !removedIds.has(id)) })),
      },
  );
}

function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): { booking: Booking; updatedAt: number } | undefined {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: LIST_KEY })) {
    const pages = (state.data as BookingPages | undefined)?.pages ?? [];
    const booking = pages.flatMap(({ items }) => items).find(({ id }) => id === bookingId);
    if (booking) return { booking, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Starts from the copy in a cached list, so that the detail opens at once and offline. */
export function useBookingQuery(bookingId: string): ApiQuery<typeof endpoints.getBooking> {
  const { queryClient } = useApi();
  return useApiQuery(
    'bookings',
    endpoints.getBooking,
    { params: { id: bookingId } },
    {
      initialData: () => findListedBooking(queryClient, bookingId)?.booking,
      initialDataUpdatedAt: () => findListedBooking(queryClient, bookingId)?.updatedAt,
      refetchOnMount: 'always',
    },
  );
}
