import { endpoints, type Booking, type Endpoint, type bookingSchema } from '@repo/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import type { Resource } from '../../api/query-client';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { buildQueryKey } from '../../api/use-api-query';

/** A client carries the start of their next and last booking. */
export const AFFECTED_RESOURCES: Resource[] = ['bookings', 'slots', 'clients'];

function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(buildQueryKey('bookings', endpoints.getBooking, { params: { id: booking.id } }), booking);
}

/** For a write that responds with the booking. The detail shows the response without waiting for the refetch. */
export function useBookingMutation<Definition extends Endpoint & { response: typeof bookingSchema }>(
  endpoint: Definition,
  invalidates = AFFECTED_RESOURCES,
): ApiMutation<Definition> {
  const { queryClient } = useApi();
  return useApiMutation(endpoint, {
    invalidates,
    onSuccess: (booking) => cacheBooking(queryClient, booking),
  });
}

export function useDeleteBookingMutation(): ApiMutation<typeof endpoints.deleteBooking> {
  return useApiMutation(endpoints.deleteBooking, { invalidates: AFFECTED_RESOURCES });
}
