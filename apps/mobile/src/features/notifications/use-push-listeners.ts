import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApi } from '../../api/api-context';
import { invalidateResources } from '../../api/query-client';
import { useDeviceServices } from '../../device/device-services';
import { parsePushTarget } from './push-target';

/** A received push refetches the data that it concerns. A tapped push also opens its screen. */
export function usePushListeners(): void {
  const { push } = useDeviceServices();
  const { queryClient } = useApi();

  useEffect(() => {
    function handlePush(data: unknown, { isOpened }: { isOpened: boolean }): void {
      const target = parsePushTarget(data);
      if (!target) return;
      void invalidateResources(queryClient, target.staleResources);
      if (isOpened) router.navigate(target.path);
    }

    const unsubscribers = [
      push.subscribeToReceived((data) => handlePush(data, { isOpened: false })),
      push.subscribeToOpened((data) => handlePush(data, { isOpened: true })),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [push, queryClient]);
}
