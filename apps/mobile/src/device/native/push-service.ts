import { ANDROID_CHANNEL_ID } from '@repo/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionStatus, PushService } from '../device-services';

/**
 * The library's default. Passing it turns off the library's registration at each start,
 * which would undo `unregisterDevice` and which cannot be disabled afterwards on iOS.
 */
const EXPO_API_URL = 'https://exp.host/--/api/v2/';

/** Android 13 shows the permission dialog only once a channel exists, and every push is addressed to this one. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Bookings',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createPermissionMethods(): Pick<PushService, 'getPermission' | 'requestPermission'> {
  let hasRequested = false;

  async function getPermission(): Promise<PermissionStatus> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports `denied` with `canAskAgain` both before the first request and after the first refusal.
    return canAskAgain && !granted && !hasRequested ? 'undetermined' : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
    hasRequested = true;
    return getPermission();
  }

  return { getPermission, requestPermission };
}

async function getToken(): Promise<string> {
  // Before Android 13 the permission needs no request, so the channel may not exist yet.
  await createAndroidChannel();
  return (await Notifications.getExpoPushTokenAsync({ baseUrl: EXPO_API_URL })).data;
}

async function unregisterDevice(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  // Delivered notifications name clients.
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
}

function subscribeToReceived(listener: (data: unknown) => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => listener(request.content.data));
  return () => subscription.remove();
}

export function createPushService(): PushService {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  let lastOpenedId: string | undefined;

  /** The tap that started the app can arrive both as the last response and as an event. */
  function subscribeToOpened(listener: (data: unknown) => void): () => void {
    function deliverResponse({ notification: { request } }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      if (request.identifier === lastOpenedId) return;
      lastOpenedId = request.identifier;
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) deliverResponse(pendingResponse);
    return () => subscription.remove();
  }

  return { ...createPermissionMethods(), getToken, unregisterDevice, subscribeToReceived, subscribeToOpened };
}
