import { clientSummarySchema, endpoints, type Booking, type Client, type ClientSummary } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import { useInfiniteQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import { useApi } from '../../api/api-context';
import { hasErrorCode } from '../../api/request-error';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { buildQueryKey, useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../../api/use-api-query';
import { removeClient, upsertClient, type ClientPage } from './client-pages';

const LIST_KEY = ['clients', 'list'] as const;

/** A refetch downloads every page, so a longer list stays fresh for longer. */
const STALE_TIME_PER_PAGE_MS = 5 * MINUTE_MS;

function flattenClientPages({ pages }: InfiniteData<ClientPage>): ClientSummary[] {
  return pages.flatMap(({ items }) => items);
}

/** All clients, by name. `data` grows while the pages download in the background. */
export function useClientsQuery(): PagedQuery<ClientSummary> {
  const { sendApiRequest } = useApi();
  const query = useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => sendApiRequest(endpoints.listClients, { query: { cursor: pageParam } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenClientPages,
    staleTime: ({ state }) => (state.data?.pages.length ?? 0) * STALE_TIME_PER_PAGE_MS,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });

  const { data, fetchNextPage, hasNextPage, fetchStatus, isError } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [data, fetchNextPage, hasNextPage, fetchStatus, isError]);

  return query;
}

/** A client that a teammate has deleted also leaves the cached list. */
export function useClientQuery(clientId: string): ApiQuery<typeof endpoints.getClient> {
  const { queryClient } = useApi();
  const query = useApiQuery('clients', endpoints.getClient, { params: { id: clientId } }, { refetchOnMount: 'always' });
  const isDeleted = hasErrorCode(query.error, 'not_found');
  useEffect(() => {
    if (isDeleted) updateCachedList(queryClient, (pages) => removeClient(pages, clientId));
  }, [isDeleted, queryClient, clientId]);
  return query;
}

export function useClientBookingsQuery(clientId: string): PagedQuery<Booking> {
  const { sendApiRequest } = useApi();
  return usePagedQuery({
    queryKey: ['bookings', 'client', clientId],
    fetchPage: (cursor) => sendApiRequest(endpoints.listBookings, { query: { clientId, cursor } }),
  });
}

function updateCachedList(queryClient: QueryClient, updatePages: (pages: ClientPage[]) => ClientPage[]): void {
  const state = queryClient.getQueryState(LIST_KEY);
  queryClient.setQueryData<InfiniteData<ClientPage>>(
    LIST_KEY,
    (data) => data && { ...data, pages: updatePages(data.pages) },
    { updatedAt: state?.dataUpdatedAt },
  );
  // setQueryData clears isInvalidated, and a download that started before the write would restore older data.
  if (state?.isInvalidated || state?.fetchStatus === 'fetching')
    void queryClient
      .cancelQueries({ queryKey: LIST_KEY })
      .then(() => queryClient.refetchQueries({ queryKey: LIST_KEY }));
}

function cacheClient(queryClient: QueryClient, client: Client): void {
  queryClient.setQueryData(buildQueryKey('clients', endpoints.getClient, { params: { id: client.id } }), client);
  updateCachedList(queryClient, (pages) => upsertClient(pages, v.parse(clientSummarySchema, client)));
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
    onSuccess: (_response, { params }) => updateCachedList(queryClient, (pages) => removeClient(pages, params.id)),
  });
}
