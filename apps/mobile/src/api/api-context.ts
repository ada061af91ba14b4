import { createContext, use, useSyncExternalStore } from 'react';
import type { Api } from './create-api';

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi must be called inside AppProviders');
  return api;
}

export function useIsSignedIn(): boolean {
  const { sessionStore } = useApi();
  return useSyncExternalStore(sessionStore.subscribe, () => sessionStore.getSession() !== null);
}
