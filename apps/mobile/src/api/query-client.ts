import { SECOND_MS } from '@repo/time';
import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DeviceServices } from '../device/device-services';
import { showErrorToast } from '../ui/toast';
import { hasErrorCode, isTemporaryError, RequestError } from './request-error';

/** The first element of every query key. A mutation names the resources that it makes stale. */
export type Resource =
  | 'bookings'
  | 'calendarFeeds'
  | 'clients'
  | 'currentUser'
  | 'meetingTypes'
  | 'organization'
  | 'polls'
  | 'schedules'
  | 'slots';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { hasOwnErrorDisplay?: boolean };
  }
}

export function createQueryClient({ subscribeToNetwork, reportError }: DeviceServices): QueryClient {
  onlineManager.setEventListener(subscribeToNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });

  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof RequestError) || hasErrorCode(error, 'internal_error', 'invalid_response'))
      reportError(error);
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15 * SECOND_MS,
        retry: (failureCount, error) => failureCount === 0 && isTemporaryError(error),
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        reportUnexpectedError(error);
        // Without cached data the screen shows the error itself.
        if (query.state.data === undefined || hasErrorCode(error, 'not_found')) return;
        const retryQueries = (): void =>
          void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
        showErrorToast(error, hasErrorCode(error, 'unauthenticated') ? undefined : retryQueries);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        reportUnexpectedError(error);
        if (!mutation.meta?.hasOwnErrorDisplay) showErrorToast(error);
      },
    }),
  });
  return queryClient;
}

export async function invalidateResources(queryClient: QueryClient, resources: Resource[]): Promise<void> {
  await Promise.all(resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })));
}
