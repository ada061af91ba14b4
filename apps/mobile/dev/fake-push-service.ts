import type { PermissionStatus, PushService } from '../src/device/device-services';

export interface FakePushService extends PushService {
  permission: PermissionStatus;
  /** What the user answers to the permission dialog. */
  permissionAnswer: PermissionStatus;
  token: string;
  isRegistered: boolean;
  simulateReceived: (data: unknown) => void;
  /** Without a subscriber, the push waits for one, as after a cold start. */
  simulateOpened: (data: unknown) => void;
}

type Listener = (data: unknown) => void;

export function createFakePushService(): FakePushService {
  const receivedListeners = new Set<Listener>();
  const openedListeners = new Set<Listener>();
  const unhandledPushes: unknown[] = [];

  const service: FakePushService = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    token: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
    isRegistered: false,
    getPermission: async () => service.permission,
    requestPermission: async () => (service.permission = service.permissionAnswer),
    async getToken() {
      service.isRegistered = true;
      return service.token;
    },
    unregisterDevice: async () => void (service.isRegistered = false),
    subscribeToReceived(listener) {
      receivedListeners.add(listener);
      return () => receivedListeners.delete(listener);
    },
    subscribeToOpened(listener) {
      openedListeners.add(listener);
      unhandledPushes.splice(0).forEach(listener);
      return () => openedListeners.delete(listener);
    },
    simulateReceived: (data) => receivedListeners.forEach((listener) => listener(data)),
    simulateOpened(data) {
      if (openedListeners.size === 0) unhandledPushes.push(data);
      openedListeners.forEach((listener) => listener(data));
    },
  };
  return service;
}
