import type { Endpoint, EndpointRequest, EndpointResponse } from '@repo/contracts';
import {
  useInfiniteQuery,
  useQuery,
  type QueryState,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from './api-context';
import type { Resource } from './query-client';

export type ApiQuery<Definition extends Endpoint> = UseQueryResult<EndpointResponse<Definition>>;

interface PersistenceOptions {
  /** Keeps the data for offline use. Only for a fixed set of queries, never one for each id or search text. */
  isPersisted?: boolean;
}

export function buildQueryKey<Definition extends Endpoint>(
  resource: Resource,
  endpoint: Definition,
  request: EndpointRequest<Definition>,
): unknown[] {
  return [resource, endpoint.path, request];
}

export function buildPersistenceOptions(isPersisted = false): Pick<UseQueryOptions, 'meta' | 'gcTime'> {
  return isPersisted ? { meta: { isPersisted }, gcTime: Infinity } : {};
}

export function useApiQuery<Definition extends Endpoint>(
  resource: Resource,
  endpoint: Definition,
  request: EndpointRequest<Definition>,
  {
    isPersisted,
    ...options
  }: PersistenceOptions & Omit<UseQueryOptions<EndpointResponse<Definition>>, 'queryKey' | 'queryFn'> = {},
): ApiQuery<Definition> {
  const { sendApiRequest } = useApi();
  return useQuery<EndpointResponse<Definition>>({
    queryKey: buildQueryKey(resource, endpoint, request),
    queryFn: () => sendApiRequest(endpoint, request),
    ...buildPersistenceOptions(isPersisted),
    ...options,
  });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> extends PersistenceOptions {
  queryKey: [Resource, ...unknown[]];
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Further pages load in the background until this many items are cached. */
  prefetchItemCount?: number;
  staleTime?: (query: { state: QueryState<unknown> }) => number;
  enabled?: (query: { state: QueryState<unknown> }) => boolean;
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Loads a cursor-paged list. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted,
  prefetchItemCount = 0,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    ...buildPersistenceOptions(isPersisted),
    ...options,
  });

  const { fetchNextPage, hasNextPage, fetchStatus, isError } = query;
  const itemCount = query.data?.length ?? 0;
  const shouldPrefetch = hasNextPage && fetchStatus === 'idle' && !isError && itemCount < prefetchItemCount;
  useEffect(() => {
    if (shouldPrefetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldPrefetch, itemCount, fetchNextPage]);

  return query;
}
