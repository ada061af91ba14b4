import { clientSummarySchema, endpoints, type Booking, type Client } from '@repo/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useApi } from '../../api/api-context';
import { hasErrorCode } from '../../api/request-error';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { buildQueryKey, useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../../api/use-api-query';
import { removeClient, upsertClient } from './client-pages';
import { updateCachedList } from './list-query';
import { saveOfflineNotes } from './offline-notes';

/** Also keeps the client's notes for offline use, and forgets a client that a teammate has deleted. */
export function useClientQuery(clientId: string): ApiQuery<typeof endpoints.getClient> {
  const { queryClient } = useApi();
  const query = useApiQuery('clients', endpoints.getClient, { params: { id: clientId } }, { refetchOnMount: 'always' });
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const client = query.data;
  useEffect(() => {
    if (isDeleted) removeCachedClient(queryClient, clientId);
    else if (client) saveOfflineNotes(queryClient, client);
  }, [isDeleted, client, queryClient, clientId]);
  return query;
}

export function useClientBookingsQuery(clientId: string): PagedQuery<Booking> {
  const { sendApiRequest } = useApi();
  return usePagedQuery({
    queryKey: ['bookings', 'client', clientId],
    fetchPage: (cursor) => sendApiRequest(endpoints.listBookings, { query: { clientId, cursor } }),
  });
}

function removeCachedClient(queryClient: QueryClient, clientId: string): void {
  updateCachedList(queryClient, (pages) => removeClient(pages, clientId));
  saveOfflineNotes(queryClient, { id: clientId, notes: '' });
}

function cacheClient(queryClient: QueryClient, client: Client): void {
  queryClient.setQueryData(buildQueryKey('clients', endpoints.getClient, { params: { id: client.id } }), client);
  updateCachedList(queryClient, (pages) => upsertClient(pages, v.parse(clientSummarySchema, client)));
  saveOfflineNotes(queryClient, client);
}

export function useCreateClientMutation(): ApiMutation<typeof endpoints.createClient> {
  const { queryClient } = useApi();
  return useApiMutation(endpoints.createClient, { onSuccess: (client) => cacheClient(queryClient, client) });
}

export function useUpdateClientMutation(): ApiMutation<typeof endpoints.updateClient> {
  const { queryClient } = useApi();
  return useApiMutation(endpoints.updateClient, {
    invalidates: ['bookings'],
    onSuccess: (client) => cacheClient(queryClient, client),
  });
}

export function useDeleteClientMutation(): ApiMutation<typeof endpoints.deleteClient> {
  const { queryClient } = useApi();
  return useApiMutation(endpoints.deleteClient, {
    invalidates: ['bookings'],
    onSuccess: (_response, { params }) => removeCachedClient(queryClient, params.id),
  });
}
