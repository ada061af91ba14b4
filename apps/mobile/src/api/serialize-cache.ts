import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** AsyncStorage on Android holds 6 MB in all, including SQLite's own overhead. */
const MAX_CACHE_BYTES = 4_500_000;

const byteCountCache = new WeakMap<object, number>();

/** Query data is immutable, so each page is measured once. */
function countBytes(data: object): number {
  const byteCount = byteCountCache.get(data) ?? new TextEncoder().encode(JSON.stringify(data)).length;
  byteCountCache.set(data, byteCount);
  return byteCount;
}

function isInfiniteData(data: unknown): data is InfiniteData<object> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function listPages(data: unknown): object[] {
  return isInfiniteData(data) ? data.pages : [data as object];
}

/** Returns the highest number of pages that every list can keep within `MAX_CACHE_BYTES`. */
function findPageLimit(pageLists: object[][]): number {
  const longestPageCount = Math.max(0, ...pageLists.map((pages) => pages.length));
  let totalBytes = 0;
  for (let pageIndex = 0; pageIndex < longestPageCount; pageIndex += 1) {
    for (const pages of pageLists) totalBytes += countBytes(pages[pageIndex] ?? {});
    if (totalBytes > MAX_CACHE_BYTES) return pageIndex;
  }
  return longestPageCount;
}

/** Serializes each query as successful, and drops the last pages of the longest lists when the cache is too large. */
export function serializeCache(client: PersistedClient): string {
  const pageLimit = findPageLimit(client.clientState.queries.map(({ state }) => listPages(state.data)));
  const queries = client.clientState.queries.map((query) => {
    const { data } = query.state;
    const keptData = isInfiniteData(data)
      ? { pages: data.pages.slice(0, pageLimit), pageParams: data.pageParams.slice(0, pageLimit) }
      : data;
    return {
      ...query,
      state: { ...query.state, data: keptData, status: 'success', error: null, fetchFailureReason: null },
    };
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: pageLimit > 0 ? queries : [] } });
}
