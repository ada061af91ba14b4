import { endpoints, type Booking, type BookingFilter } from '@repo/contracts';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import { useApiQuery, usePagedQuery, type ApiQuery, type Page, type PagedQuery } from '../../api/use-api-query';

const OFFLINE_BOOKING_COUNT = 500;
const LIST_KEY = ['bookings', 'list'] as const;

export function useBookingsQuery(filter: BookingFilter): PagedQuery<Booking> {
  const { sendApiRequest } = useApi();
  return usePagedQuery({
    queryKey: [...LIST_KEY, { filter }],
    fetchPage: (cursor) => sendApiRequest(endpoints.listBookings, { query: { filter, cursor } }),
    isPersisted: true,
    prefetchItemCount: filter === 'upcoming' ? OFFLINE_BOOKING_COUNT : 0,
  });
}

function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): { booking: Booking; updatedAt: number } | undefined {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: LIST_KEY })) {
    const pages = (state.data as InfiniteData<Page<Booking>> | undefined)?.pages ?? [];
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
