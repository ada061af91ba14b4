import { endpoints, type Booking, type BookingOffset, type BulkResult } from '@repo/contracts';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../api/api-context';
import { useApiMutation, type ApiMutation } from '../../../api/use-api-mutation';
import { AFFECTED_RESOURCES } from '../mutations';

type BulkEndpoint = (typeof endpoints)['cancelBookings' | 'rescheduleBookings' | 'deleteBookings'];

export function listBookingIds(bookings: Booking[]): string[] {
  return bookings.map(({ id }) => id);
}

export function useBulkMutation<Definition extends BulkEndpoint>(
  endpoint: Definition,
  onSuccess: (result: BulkResult) => void,
): ApiMutation<Definition> {
  return useApiMutation(endpoint, { invalidates: AFFECTED_RESOURCES, onSuccess });
}

/** A dry run of the move. It is never reused, since any other booking can change its result. */
export function useMovePreviewQuery(
  bookings: Booking[],
  offset: BookingOffset | undefined,
  isEnabled: boolean,
): UseQueryResult<BulkResult> {
  const { sendApiRequest } = useApi();
  const body = offset && { bookingIds: listBookingIds(bookings), offset, dryRun: true };
  return useQuery({
    queryKey: ['slots', endpoints.rescheduleBookings.path, body],
    queryFn: body ? () => sendApiRequest(endpoints.rescheduleBookings, { body }) : skipToken,
    enabled: isEnabled,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
