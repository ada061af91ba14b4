import { endpoints } from '@repo/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { parsePushTarget } from '../src/features/notifications/push-target';
import { returnToForeground } from './support/device-events';
import { recordRegisteredTokens } from './support/push-tokens';
import {
  createBooking,
  createDevice,
  createMeetingType,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });

async function bookConsultation(account) {
  await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
  return (await account.call(endpoints.listBookings, { query: { filter: 'upcoming' } })).items[0];
}

test.each([
  [{ type: 'booking.reminder', bookingId: 'b1' }, '/bookings/b1'],
  [{ type: 'booking.cancelled' }, '/'],
  [{ type: 'poll.voted', meetingTypeId: 'm1' }, '/polls/m1'],
  [{ type: 'invite.accepted' }, '/organization'],
  [{ type: 'unknown', bookingId: 'b1' }, undefined],
  [null, undefined],
])('the push data %j has the path %s', (data, expectedPath) => {
  expect(parsePushTarget(data)?.path).toBe(expectedPath);
});

describe('permission and token', () => {
  test('a user without a meeting type is not asked for the permission', async () => {
    const device = await renderApp({ account: await server.createAccount() });

    await screen.findByText('No bookings yet');

    expect(device.push.permission).toBe('undetermined');
  });

  test('a user with a meeting type is asked, and the token is registered', async () => {
    const account = await server.createAccount();
    await createMeetingType(account);
    const device = await createDevice(account);
    const tokens = recordRegisteredTokens(device);

    await renderApp({ device });

    await waitFor(() => expect(tokens).toEqual([device.push.token]));
  });

  test('a failed registration is retried on the return to the foreground', async () => {
    const device = await createDevice(await server.createAccount());
    const tokens = recordRegisteredTokens(device);
    const getToken = jest.spyOn(device.push, 'getToken').mockRejectedValueOnce(new Error('push service unavailable'));
    device.push.permission = 'granted';
    await renderApp({ device });
    await waitFor(() => expect(getToken).toHaveBeenCalled());

    returnToForeground();

    await waitFor(() => expect(tokens).toEqual([device.push.token]));
  });

  test('a denial shows the banner even when the system would allow another request', async () => {
    const device = await createDevice(await server.createAccount());
    device.push.requestPermission = async () => 'denied';

    await renderApp({ device, path: '/notifications' });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('the denied banner disappears after the permission is granted in the system settings', async () => {
    const device = await createDevice(await server.createAccount());
    device.push.permissionAnswer = 'denied';
    await renderApp({ device, path: '/notifications' });
    await pressButton('Open Settings');

    device.push.permission = 'granted';
    returnToForeground();

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
    expect(device.state.openedUrls).toEqual(['app-settings:']);
  });
});

describe('pushes', () => {
  test('a received push refreshes the agenda', async () => {
    const account = await server.createAccount();
    const device = await renderApp({ account });
    await screen.findByText('No bookings yet');
    const booking = await bookConsultation(account);

    device.push.simulateReceived({ type: 'booking.created', bookingId: booking.id });

    expect(await screen.findAllByText(/Mei Tanaka/)).not.toHaveLength(0);
  });

  test('a push that starts the app opens its booking', async () => {
    const account = await server.createAccount();
    const booking = await bookConsultation(account);
    const device = await createDevice(account);
    device.push.simulateOpened({ type: 'booking.created', bookingId: booking.id });

    await renderApp({ device });

    expect(await screen.findByText(/^Participant/)).toBeOnTheScreen();
  });

  test('a push that is tapped while signed out opens its screen after the sign-in', async () => {
    const { email } = await server.createAccount({ password: 'long password' });
    const device = await renderApp();
    device.push.simulateOpened({ type: 'invite.accepted' });

    await typeText('Email', email);
    await typeText('Password', 'long password');
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Create organization' })).toBeOnTheScreen();
  });
});

describe('toggles', () => {
  test('a toggle is saved', async () => {
    const account = await server.createAccount();
    await renderApp({ account, path: '/notifications' });

    fireEvent(await screen.findByLabelText('Reminders'), 'valueChange', false);

    await waitFor(async () =>
      expect((await account.call(endpoints.getCurrentUser)).notificationSettings.bookingReminder).toBe(false),
    );
  });

  test('a toggle changes before the response and is rolled back on failure', async () => {
    const device = await renderApp({ account: await server.createAccount(), path: '/notifications' });
    const toggle = await screen.findByLabelText('Reminders');
    let rejectRequest;
    const { fetch } = device;
    device.fetch = (url, init) =>
      init.method === 'PATCH' ? new Promise((_resolve, reject) => (rejectRequest = reject)) : fetch(url, init);
    fireEvent(toggle, 'valueChange', false);
    await waitFor(() => expect(toggle).toHaveProp(SWITCH_VALUE_PROP, false));

    rejectRequest(new TypeError('Network request failed'));

    await screen.findByText('Can’t reach the server');
    await waitFor(() => expect(toggle).toHaveProp(SWITCH_VALUE_PROP, true));
  });
});
