import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { packPage, unpackPage, type StoredPage } from './packed-page';
import type { Page } from './use-api-query';

/** AsyncStorage on Android holds 6 MB in all, including SQLite's own overhead. */
const MAX_CACHE_BYTES = 4_500_000;

/** Query data is immutable, so each page is packed and measured once. */
function memoizeByIdentity<Input extends object, Output>(compute: (input: Input) => Output): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    const output = outputs.get(input) ?? compute(input);
    outputs.set(input, output);
    return output;
  };
}

const getPackedPage = memoizeByIdentity(packPage);
const countBytes = memoizeByIdentity((data: object) => new TextEncoder().encode(JSON.stringify(data)).length);

function isInfiniteData<PageData = Page<object>>(data: unknown): data is InfiniteData<PageData> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function listStoredPages(data: unknown): object[] {
  return isInfiniteData(data) ? data.pages.map(getPackedPage) : [data as object];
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
  const pageLimit = findPageLimit(client.clientState.queries.map(({ state }) => listStoredPages(state.data)));
  const queries = client.clientState.queries.map((query) => {
    const { data } = query.state;
    const keptData = isInfiniteData(data)
      ? { pages: listStoredPages(data).slice(0, pageLimit), pageParams: data.pageParams.slice(0, pageLimit) }
      : data;
    return {
      ...query,
      state: { ...query.state, data: keptData, status: 'success', error: null, fetchFailureReason: null },
    };
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: pageLimit > 0 ? queries : [] } });
}

export function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  for (const { state } of client.clientState.queries) {
    if (isInfiniteData<StoredPage>(state.data)) state.data.pages = state.data.pages.map(unpackPage);
  }
  return client;
}
