import {
  bookHostOnMonday,
  createOwnerAccount,
  createTeammateAccount,
  inviteAccount,
} from '../../apps/server/test/support/team-accounts';
import { captureScreen, getControl, getField, openApp, server, SMALL_PHONE_VIEWPORT, test } from '../support/fixtures';

test('settings', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/settings');
  await captureScreen(page, 'settings/overview', 'Your booking page');
  await getControl(page, 'Notifications').click();
  await captureScreen(page, 'settings/notifications', 'Poll votes');
  await page.goto('/password');
  await getField(page, 'New password').fill('short');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'settings/change-password', 'Use at least');
  await page.goto('/settings');
  await getControl(page, 'Notifications').waitFor();
  await page.context().setOffline(true);
  await getControl(page, 'Change password').click();
  await captureScreen(page, 'settings/offline', 'You’re offline');
});

test('settings of an invited user with a long name', async ({ page }) => {
  const account = await server.createAccount({ displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff' });
  await inviteAccount(await createOwnerAccount(server), account);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, account, '/settings');
  await captureScreen(page, 'settings/overview-small', '1 invitation');
});

test('profile, first password and account deletion', async ({ page }) => {
  await openApp(page, await server.createAccount(), '/settings');
  await captureScreen(page, 'settings/overview-time-zone-offer', 'Use this phone’s time zone');
  await getControl(page, /^Nora Quist/).click();
  await captureScreen(page, 'settings/profile', 'Signed in as');
  await page.goto('/password');
  await captureScreen(page, 'settings/set-password', 'New password');
  await page.goto('/delete-account');
  await captureScreen(page, 'settings/delete-account', 'This can’t be undone');
});

test('account deletion as a member', async ({ page }) => {
  const member = await createTeammateAccount(server, await createOwnerAccount(server));
  await bookHostOnMonday(server, member, 'Review', ['10:00']);
  await openApp(page, member, '/delete-account');
  await captureScreen(page, 'settings/delete-account-member', 'Hand over to');
  await page.context().setOffline(true);
  await getControl(page, 'Delete my account').click();
  await captureScreen(page, 'settings/delete-account-offline', 'You’re offline');
});

test('account deletion as an owner', async ({ page }) => {
  await openApp(page, await createOwnerAccount(server), '/delete-account');
  await captureScreen(page, 'settings/delete-account-owner', 'You own an organization');
});

test('password reset', async ({ page }) => {
  await openApp(page, await server.createAccount({ password: 'long password' }), '/password');
  await getControl(page, 'Forgot it?').click();
  await captureScreen(page, 'settings/reset-password', 'We sent a code');
});

test('denied notifications', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('fakePushState', JSON.stringify({ permission: 'denied' })));
  await openApp(page, await server.createAccount(), '/notifications');
  await captureScreen(page, 'settings/notifications-denied', 'Notifications are off');
});
