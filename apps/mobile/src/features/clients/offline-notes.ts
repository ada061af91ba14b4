import type { Client } from '@repo/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { usePersistedValue } from '../../api/use-persisted-value';

const OFFLINE_NOTES_KEY = ['clientNotes'];

/** The list carries no notes, because those of all clients would not fit in the offline cache. */
const OFFLINE_NOTES_COUNT = 100;

type ClientNotes = Pick<Client, 'id' | 'notes'>;

/** Keeps the `OFFLINE_NOTES_COUNT` notes that were saved last. Empty `notes` remove the client's entry. */
export function saveOfflineNotes(queryClient: QueryClient, { id, notes }: ClientNotes): void {
  const entries = queryClient.getQueryData<ClientNotes[]>(OFFLINE_NOTES_KEY) ?? [];
  // Each write saves the whole offline cache.
  if (notes === (entries.find((entry) => entry.id === id)?.notes ?? '')) return;
  const otherEntries = entries.filter((entry) => entry.id !== id);
  const nextEntries = notes ? [{ id, notes }, ...otherEntries] : otherEntries;
  queryClient.setQueryData(OFFLINE_NOTES_KEY, nextEntries.slice(0, OFFLINE_NOTES_COUNT));
}

export function useOfflineNotes(): ClientNotes[] {
  return usePersistedValue<ClientNotes[]>(OFFLINE_NOTES_KEY) ?? [];
}
