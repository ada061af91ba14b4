import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Becomes true with the first successful fetch of `query` after the mount, and stays true.
 * An editor whose save replaces the whole record waits for it, because cached values would undo newer changes.
 * `query` needs `refetchOnMount: 'always'`.
 */
export function useHasFreshData({ isFetchedAfterMount, isSuccess, isPlaceholderData }: UseQueryResult): boolean {
  const [hasFreshData, setHasFreshData] = useState(false);
  if (isFetchedAfterMount && isSuccess && !isPlaceholderData && !hasFreshData) setHasFreshData(true);
  return hasFreshData;
}
