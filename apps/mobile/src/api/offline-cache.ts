import { DAY_MS } from '@repo/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { DeviceServices } from '../device/device-services';
import { createChunkedStorage, removeChunks } from './chunked-storage';
import { deserializeCache, serializeCache } from './serialize-cache';
import type { SessionStore } from './session-store';

const MAX_AGE_MS = 30 * DAY_MS;

/** Increasing it discards older caches. Do so when this code would misread a response that an earlier release saved. */
const CACHE_VERSION = '1';

const DEHYDRATE_OPTIONS: DehydrateOptions = {
  // A query whose latest refetch failed still has data worth keeping.
  shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
};

/** A save writes up to several megabytes, so other queries and changes of fetch status do not cause one. */
function changesPersistedData(event: QueryCacheNotifyEvent): boolean {
  if (!event.query.meta?.isPersisted) return false;
  if (event.type === 'updated') return ['success', 'invalidate', 'setState'].includes(event.action.type);
  return event.type === 'removed';
}

/** Restores the current session's cache, then keeps it saved. A sign-out removes it from memory and from storage. */
export async function startOfflineCache(
  { cacheStorage, reportError }: DeviceServices,
  sessionStore: SessionStore,
  queryClient: QueryClient,
): Promise<void> {
  let stopSaving: (() => void) | undefined;

  async function openSessionCache(): Promise<void> {
    const sessionId = sessionStore.getSession()?.id;
    if (!sessionId) return removeChunks(cacheStorage);
    const isSessionCurrent = (): boolean => sessionStore.getSession()?.id === sessionId;
    const storage = createChunkedStorage(cacheStorage, isSessionCurrent);
    const options = {
      queryClient,
      persister: createAsyncStoragePersister({
        storage,
        key: sessionId,
        serialize: serializeCache,
        deserialize: deserializeCache,
      }),
      buster: CACHE_VERSION,
    };
    await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(reportError);
    if (!isSessionCurrent()) return;
    stopSaving = queryClient.getQueryCache().subscribe((event) => {
      if (changesPersistedData(event))
        persistQueryClientSave({ ...options, dehydrateOptions: DEHYDRATE_OPTIONS }).catch(reportError);
    });
  }

  sessionStore.subscribe(() => {
    stopSaving?.();
    queryClient.getQueryCache().clear();
    openSessionCache().catch(reportError);
  });
  await openSessionCache().catch(reportError);
}
