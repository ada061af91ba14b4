import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { bookHostOnMonday, createOwnerAccount, createTeammateAccount } from '../../server/test/support/team-accounts';
import { suggestTimeZone } from '../src/features/settings/suggest-time-zone';
import { readStoredText, returnToForeground, waitUntilStored } from './support/device-events';
import { recordRegisteredTokens } from './support/push-tokens';
import { createDevice, pressButton, renderApp, server, typeText } from './support/render-app';

test.each([
  ['Europe/Berlin', 'Asia/Tokyo', 'Asia/Tokyo'],
  ['Europe/Berlin', 'Europe/Paris', 'Europe/Paris'],
  ['Europe/Berlin', 'Europe/Berlin', undefined],
  ['Asia/Kolkata', 'Asia/Calcutta', undefined],
  ['UTC', 'Etc/UTC', undefined],
  ['Europe/Berlin', 'Unknown/Zone', undefined],
])('a profile in %s on a device in %s gets the suggestion %s', (profileTimeZone, deviceTimeZone, expected) => {
  expect(suggestTimeZone(Date.parse('2027-02-09'), profileTimeZone, deviceTimeZone)).toBe(expected);
});

test('the offered device time zone is saved to the profile', async () => {
  const account = await server.createAccount({ timeZone: 'Asia/Tokyo' });
  await renderApp({ account, path: '/settings' });

  await pressButton(/^Use this phone’s time zone/);

  await waitFor(async () => expect((await account.call(endpoints.getCurrentUser)).timeZone).toBe('UTC'));
});

test('the device’s clock setting is saved to the profile on return to the foreground', async () => {
  const account = await server.createAccount();
  const device = await renderApp({ account, path: '/settings' });
  await screen.findByText('Sign out');
  device.state.locale.uses24HourClock = false;

  returnToForeground();

  await waitFor(async () => expect((await account.call(endpoints.getCurrentUser)).uses24HourClock).toBe(false));
});

test('a saved name is shown on the profile card', async () => {
  await renderApp({ account: await server.createAccount(), path: '/settings' });

  await pressButton(/^Nora Quist/);
  await typeText('Name', 'Nora Berg');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Nora Berg/ })).toBeOnTheScreen();
});

test('a wrong current password is an error beside its field', async () => {
  await renderApp({ account: await server.createAccount({ password: 'long password' }), path: '/password' });

  await typeText('Current password', 'wrong password');
  await typeText('New password', 'another password');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'That isn’t your current password.' })).toBeOnTheScreen();
});

test('a time zone is found by a large city that is not its name', async () => {
  await renderApp({ account: await server.createAccount(), path: '/settings' });
  await pressButton(/^Time zone/);

  await typeText('City or country', 'mumbai');

  expect(await screen.findByRole('button', { name: /^Kolkata, Also Mumbai/ })).toBeOnTheScreen();
});

test('an invalid modal form shows a toast', async () => {
  await renderApp({ account: await server.createAccount(), path: '/profile' });
  await typeText('Name', '');

  await pressButton('Save');

  expect(await screen.findByText('Check what you entered')).toBeOnTheScreen();
});

test('cancelling a changed form asks before it discards the change', async () => {
  const device = await renderApp({ account: await server.createAccount(), path: '/settings' });
  await pressButton(/^Nora Quist/);
  await typeText('Name', 'Nora Berg');

  await pressButton('Cancel');

  await waitFor(() => expect(device.state.confirmations).toMatchObject([{ title: 'Discard your changes?' }]));
});

test('the toast of a save stays after its modal has closed', async () => {
  await renderApp({ account: await server.createAccount(), path: '/settings' });
  await pressButton('Set a password');
  await typeText('New password', 'long password');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Change password' });
  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});

describe('a forgotten password', () => {
  async function resetPassword(email, password) {
    await pressButton('Change password');
    await pressButton('Forgot it?');
    await screen.findByLabelText('6-digit code');
    await typeText('6-digit code', (await server.waitForVerification(email)).code);
    await typeText('New password', password);
    await pressButton('Save');
    await screen.findByText('Password saved');
  }

  test('is replaced with an emailed code', async () => {
    const account = await server.createAccount({ password: 'long password' });
    await renderApp({ account, path: '/settings' });

    await resetPassword(account.email, 'another password');

    const body = { email: account.email, password: 'another password' };
    expect((await server.send(endpoints.signInWithPassword, { body })).status).toBe(200);
  });

  test('is replaced without ending the pushes of this phone', async () => {
    const account = await server.createAccount({ password: 'long password' });
    const device = await createDevice(account);
    device.push.permission = 'granted';
    const tokens = recordRegisteredTokens(device);
    await renderApp({ device, path: '/settings' });
    await waitFor(() => expect(tokens).toHaveLength(1));

    await resetPassword(account.email, 'another password');

    await waitFor(() => expect(tokens).toHaveLength(2));
  });
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const account = await server.createAccount();
    await renderApp({ account, path: '/settings' });

    await pressButton('Sign out');

    await screen.findByText('Welcome back');
    expect((await account.send(endpoints.getCurrentUser)).status).toBe(401);
  });

  /** Signs out offline on a device that has a saved cache, a push token and a monitored user id. */
  async function signOutOffline(account) {
    const device = await renderApp({ account, path: '/settings' });
    device.push.isRegistered = true;
    await waitUntilStored(device, account.email);
    await waitFor(() => expect(device.state.monitoredUserId).toBe(account.id));
    device.setOnline(false);
    await pressButton('Sign out');
    await screen.findByText('Welcome back');
    return device;
  }

  test('while offline leaves only the queued refresh token in storage', async () => {
    const account = await server.createAccount();

    const device = await signOutOffline(account);

    await waitFor(() => expect(readStoredText(device)).toBe(JSON.stringify([account.refreshToken])));
  });

  test('while offline unregisters the device from pushes', async () => {
    const device = await signOutOffline(await server.createAccount());

    expect(device.push.isRegistered).toBe(false);
  });

  test('while offline clears the monitored user id', async () => {
    const device = await signOutOffline(await server.createAccount());

    await waitFor(() => expect(device.state.monitoredUserId).toBeNull());
  });

  async function getRefreshStatus({ refreshToken }) {
    return (await server.send(endpoints.refreshSession, { body: { refreshToken } })).status;
  }

  test('while offline ends the session on the server after a reconnect', async () => {
    const account = await server.createAccount();
    const device = await signOutOffline(account);

    device.setOnline(true);

    await waitFor(() => expect(readStoredText(device)).toBe(''));
    expect(await getRefreshStatus(account)).toBe(401);
  });

  test('while offline ends the session on the server after a cold start', async () => {
    const account = await server.createAccount();
    const device = await signOutOffline(account);
    screen.unmount();
    device.setOnline(true);

    await renderApp({ device });

    await waitFor(() => expect(readStoredText(device)).toBe(''));
    expect(await getRefreshStatus(account)).toBe(401);
  });
});

describe('account deletion', () => {
  test('deletes the account of a user without an organization', async () => {
    const account = await server.createAccount();
    await renderApp({ account, path: '/delete-account' });

    await pressButton('Delete my account');

    await screen.findByText('Welcome back');
    expect((await account.send(endpoints.getCurrentUser)).status).toBe(401);
  });

  test('is not offered to an owner', async () => {
    await renderApp({ account: await createOwnerAccount(server), path: '/delete-account' });

    await screen.findByRole('button', { name: 'Go to organization' });

    expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
  });

  test('moves the team bookings of a member to the owner by default', async () => {
    const owner = await createOwnerAccount(server);
    const member = await createTeammateAccount(server, owner);
    await bookHostOnMonday(server, member, 'Review', ['10:00']);
    await renderApp({ account: member, path: '/delete-account' });
    await screen.findByText('1 team meeting will move to Sofia Lind.');

    await pressButton('Delete my account');

    await screen.findByText('Welcome back');
    const { items } = await owner.call(endpoints.listBookings, { query: { filter: 'upcoming' } });
    expect(items).toMatchObject([{ title: 'Review', hosts: [{ displayName: 'Sofia Lind' }] }]);
  });
});
