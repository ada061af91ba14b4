import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceServices } from '../device-services';

/** Null means unknown, which counts as online. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected === null || (isConnected && isInternetReachable !== false);
}

export function createNetworkSubscriber(apiUrl: string): DeviceServices['subscribeToNetwork'] {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // An error status is the server's failure, not the network's.
    reachabilityTest: () => Promise.resolve(true),
    // Android's own check asks a Google host, which a network may block while the API is reachable.
    useNativeReachability: false,
  });

  return (listener) => {
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => listener(isOnline(state)));
    // iOS reports no network change to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  };
}
