import { useBookingsQuery } from '../features/bookings/queries';
import { useClientsQuery } from '../features/clients/list-query';
import { useOfflineNotes } from '../features/clients/offline-notes';
import { useMeetingTypesQuery } from '../features/meeting-types/queries';

/** Tabs mount lazily, so this keeps their data in the offline cache even if they are never opened. */
export function useOfflinePrefetch(): void {
  useBookingsQuery('upcoming');
  useClientsQuery();
  useOfflineNotes();
  useMeetingTypesQuery();
}
