import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../src/device/native/push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH_DATA = { type: 'booking.created', bookingId: 'booking-1' };
const NOTIFICATION = { request: { identifier: 'push-1', content: { data: PUSH_DATA } } };

/** Stores the last response as the native module does, and returns a function that simulates a tap event. */
function mockResponses(initialResponse) {
  let lastResponse = initialResponse;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  return (response) => {
    lastResponse = response;
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['never asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['never asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['allowed, then turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission status when %s', async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushService().getPermission()).toBe(expected);
});

test('on Android the channel exists before the permission is requested', async () => {
  let channelIds;
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  });

  await createPushService().requestPermission();

  expect(channelIds).toEqual({ ios: [], android: ['bookings'] }[Platform.OS]);
});

test('a refused request is denied, even if Android would ask again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  expect(await createPushService().requestPermission()).toBe('denied');
});

test("the token is fetched without the library's automatic registration", async () => {
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[abc]' });

  expect(await createPushService().getToken()).toBe('ExponentPushToken[abc]');

  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ baseUrl: 'https://exp.host/--/api/v2/' });
});

test('a push that arrives in the foreground is shown', async () => {
  createPushService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(NOTIFICATION)).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('a received push passes its data to the listener', () => {
  const listener = jest.fn();
  createPushService().subscribeToReceived(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('the tap that started the app is delivered once, even if it also arrives as an event', () => {
  const emitResponse = mockResponses({ notification: NOTIFICATION });
  const listener = jest.fn();
  createPushService().subscribeToOpened(listener);

  emitResponse({ notification: NOTIFICATION });

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('a delivered tap is not delivered again after a reload', () => {
  const emitResponse = mockResponses(null);
  const listener = jest.fn();
  createPushService().subscribeToOpened(listener);
  emitResponse({ notification: NOTIFICATION });

  createPushService().subscribeToOpened(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('unregisterDevice ends the token and removes delivered pushes', async () => {
  await createPushService().unregisterDevice();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
