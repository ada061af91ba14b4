import type { InfiniteData, QueryKey, QueryState } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useApi } from './api-context';

export function countLoadedPages({ data }: QueryState<unknown>): number {
  return (data as InfiniteData<unknown> | undefined)?.pages.length ?? 0;
}

/** A refetch requests every loaded page, so each page after the first postpones it by `delayPerPageMs`. */
export function isRefetchDue(state: QueryState<unknown>, delayPerPageMs: number): boolean {
  return Date.now() - state.dataUpdatedAt >= (countLoadedPages(state) - 1) * delayPerPageMs;
}

/** Refetches the paged lists under `queryKey` on each return to the screen, since a tab stays mounted. */
export function useRefetchOnScreenFocus(queryKey: QueryKey, delayPerPageMs: number): void {
  const { queryClient } = useApi();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', predicate: ({ state }) => isRefetchDue(state, delayPerPageMs) },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey, delayPerPageMs]),
  );
}
