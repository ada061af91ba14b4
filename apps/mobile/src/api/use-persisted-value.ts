import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { buildPersistenceOptions } from './use-api-query';

/**
 * Reads a value that `setQueryData` wrote under `queryKey`. It lives in the offline cache, which belongs to one
 * session and is restored before the first render.
 */
export function usePersistedValue<Value>(queryKey: QueryKey): Value | undefined {
  return useQuery<Value>({ queryKey, queryFn: skipToken, ...buildPersistenceOptions(true) }).data;
}
