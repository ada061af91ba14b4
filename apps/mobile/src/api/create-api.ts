import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../device/device-services';
import { startOfflineCache } from './offline-cache';
import { createQueryClient } from './query-client';
import { createRequestSender, type SendApiRequest } from './send-api-request';
import { loadSessionRevoker, type SessionRevoker } from './session-revoker';
import { loadSessionStore, type SessionStore } from './session-store';

export interface Api {
  sessionStore: SessionStore;
  sessionRevoker: SessionRevoker;
  queryClient: QueryClient;
  sendApiRequest: SendApiRequest;
}

export async function createApi(deviceServices: DeviceServices): Promise<Api> {
  const [sessionStore, sessionRevoker] = await Promise.all([
    loadSessionStore(deviceServices),
    loadSessionRevoker(deviceServices),
  ]);
  const queryClient = createQueryClient(deviceServices);
  await startOfflineCache(deviceServices, sessionStore, queryClient);
  return {
    sessionStore,
    sessionRevoker,
    queryClient,
    sendApiRequest: createRequestSender(deviceServices, sessionStore),
  };
}
