import { endpoints, type ClientSummary } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/api-context';
import { usePagedQuery, type PagedQuery } from '../../api/use-api-query';
import { countLoadedPages, isRefetchDue, useRefetchOnScreenFocus } from '../../api/use-refetch-on-screen-focus';
import type { ClientPage } from './client-pages';

const LIST_KEY: ['clients', 'list'] = ['clients', 'list'];

/** A refetch downloads every page, so a longer list stays fresh for longer. */
const STALE_TIME_PER_PAGE_MS = 5 * MINUTE_MS;

/**
 * All clients, by name. `data` grows while the pages download in the background. Every booking change invalidates the
 * list, so a list of several pages defers its refetch until a caller passes `isVisible` or the refetch is due anyway.
 */
export function useClientsQuery({ isVisible = false } = {}): PagedQuery<ClientSummary> {
  const { sendApiRequest } = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => sendApiRequest(endpoints.listClients, { query: { cursor } }),
    isPersisted: true,
    prefetchItemCount: Infinity,
    staleTime: ({ state }) => countLoadedPages(state) * STALE_TIME_PER_PAGE_MS,
    // A running download is restarted, because its success would clear the invalidation.
    enabled: ({ state }) => isVisible || state.fetchStatus !== 'idle' || isRefetchDue(state, STALE_TIME_PER_PAGE_MS),
  });
}

export function useRefetchClientsOnFocus(): void {
  useRefetchOnScreenFocus(LIST_KEY, STALE_TIME_PER_PAGE_MS);
}

export function updateCachedList(queryClient: QueryClient, updatePages: (pages: ClientPage[]) => ClientPage[]): void {
  const filters = { queryKey: LIST_KEY };
  const state = queryClient.getQueryState(LIST_KEY);
  queryClient.setQueryData<InfiniteData<ClientPage>>(
    LIST_KEY,
    (data) => data && { ...data, pages: updatePages(data.pages) },
    { updatedAt: state?.dataUpdatedAt },
  );
  // setQueryData clears isInvalidated, and a download that started before the write would restore older data.
  if (state?.isInvalidated || state?.fetchStatus === 'fetching')
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}
