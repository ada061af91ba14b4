import { captureScreen, getControl, openApp, server, test } from '../support/fixtures';

test('agenda', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount());
  await captureScreen(page, 'agenda/upcoming', 'Next ·');
  await page.context().setOffline(true);
  await captureScreen(page, 'agenda/offline', 'Offline ·');
  await page.context().setOffline(false);
  await getControl(page, /^Daniel Reyes/).click();
  await captureScreen(page, 'bookings/detail', 'Participants');
});

test('agenda without data', async ({ page }) => {
  const pendingRoutes = [];
  await page.route('**/api/v1/bookings?*', (route) => pendingRoutes.push(route));
  await openApp(page, await server.createAccount());
  await captureScreen(page, 'agenda/loading', 'Upcoming');
  await page.route('**/api/v1/bookings?*', (route) => route.abort());
  await pendingRoutes[0].abort();
  await captureScreen(page, 'agenda/error', 'Retry');
  await page.unrouteAll();
  await getControl(page, 'Retry').click();
  await captureScreen(page, 'agenda/empty', 'No bookings yet');
});
