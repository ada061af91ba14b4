import { useBookingsQuery } from '../features/bookings/queries';
import { useClientsQuery } from '../features/clients/queries';
import { useMeetingTypesQuery } from '../features/meeting-types/queries';

const OFFLINE_BOOKING_COUNT = 500;

/** Tabs mount lazily, so this keeps their data in the offline cache even if they are never opened. */
export function useOfflinePrefetch(): void {
  useBookingsQuery('upcoming', { prefetchItemCount: OFFLINE_BOOKING_COUNT });
  useClientsQuery();
  useMeetingTypesQuery();
}
