import { endpoints } from '@repo/contracts';
import {
  captureScreen,
  createBooking,
  createMeetingType,
  getControl,
  getField,
  openApp,
  server,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support/fixtures';

const LONG_NAME = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen und Wittelsbach-Oberpfalz';

/** The second booking is rescheduled, and the third follows it directly. */
async function createBusyAccount(secondName = 'Daniel Reyes') {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { location: { kind: 'video', value: 'meet.example.com/a' } });
  const bookings = [];
  for (const [name, time] of [
    ['Amara Okafor', '09:00'],
    [secondName, '16:00'],
    ['Olena Koval', '12:00'],
    ['Tom Becker', '14:00'],
  ]) {
    const invitee = {
      name,
      email: server.createEmailAddress('invitee'),
      timeZone: name === secondName ? 'America/New_York' : 'UTC',
    };
    bookings.push(await createBooking(server, meetingType, server.getNextMondayAt(time), invitee));
  }
  await account.call(endpoints.rescheduleBooking, {
    params: { id: bookings[1].id },
    body: { start: server.getNextMondayAt('11:00') },
  });
  return account;
}

async function selectRows(page, firstName, ...otherNames) {
  await page.getByRole('button', { name: firstName }).first().click({ delay: 800 });
  for (const name of otherNames) await page.getByRole('checkbox', { name }).first().click();
}

test('agenda', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount());
  await captureScreen(page, 'agenda/upcoming', /^(Next ·|Now$)/);
  await page.context().setOffline(true);
  await captureScreen(page, 'agenda/offline', 'Offline ·');
  await page.context().setOffline(false);
  await getControl(page, 'Cancelled', 'radio').click();
  await captureScreen(page, 'agenda/cancelled', 'Daniel Reyes');
  await getControl(page, 'Past', 'radio').click();
  await captureScreen(page, 'agenda/past', 'Olena Koval');
  await selectRows(page, /^Olena Koval/, /^Daniel Reyes/);
  await getControl(page, 'Delete').click();
  await captureScreen(page, 'agenda/bulk-delete', 'Delete 2 past bookings?');
});

test('agenda search and host filter', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount());
  await getControl(page, 'Search').click();
  await getField(page, 'Search bookings').fill('nobody');
  await captureScreen(page, 'agenda/search-empty', 'No matches');
  await getField(page, 'Search bookings').fill('priya');
  await captureScreen(page, 'agenda/search', 'Priya Nair');
  await getControl(page, 'Cancel').click();
  await getControl(page, 'Filter by host').click();
  await captureScreen(page, 'agenda/host-filter', 'Rina Shah');
  await getControl(page, /^Rina Shah/, 'radio').click();
  await captureScreen(page, 'agenda/one-host', 'Portfolio check');
  await getControl(page, 'Cancelled', 'radio').click();
  await captureScreen(page, 'agenda/one-host-empty', 'No cancelled bookings');
});

test('agenda bulk move', async ({ page }) => {
  await openApp(page, await createBusyAccount());
  await selectRows(page, /^Amara Okafor/, /^Daniel Reyes/, /^Tom Becker/);
  await captureScreen(page, 'agenda/selection', '3 selected');
  await getControl(page, 'Move by…').click();
  await captureScreen(page, 'agenda/bulk-move', 'Will move');
  await getControl(page, 'Other').click();
  await getField(page, 'Move by').fill('0');
  await captureScreen(page, 'agenda/bulk-move-invalid', 'Choose how far');
  await getControl(page, '1 hour').click();
  await getControl(page, 'Move 2 of 3 meetings').click();
  await captureScreen(page, 'agenda/bulk-toast', '2 moved, 1 failed');
  await getControl(page, 'Details').click();
  await captureScreen(page, 'agenda/bulk-result', 'Nothing was changed');
});

test('agenda bulk cancel', async ({ page }) => {
  await openApp(page, await createBusyAccount());
  await selectRows(page, /^Amara Okafor/, /^Olena Koval/, /^Tom Becker/);
  await getControl(page, 'Cancel').click();
  await captureScreen(page, 'agenda/bulk-cancel', 'and email 3 people?');
  await getControl(page, 'Cancel 3 meetings').click();
  await captureScreen(page, 'agenda/bulk-cancelled', '3 cancelled');
});

test.describe('on a small phone with the 12-hour clock', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT, locale: 'en-US' });

  test('agenda with a long name', async ({ page }) => {
    await openApp(page, await createBusyAccount(LONG_NAME));
    await captureScreen(page, 'agenda/small', 'Rescheduled');
    await selectRows(page, /^Amara Okafor/, /^Maximiliane/);
    await captureScreen(page, 'agenda/small-selection', '2 selected');
    await getControl(page, 'Move by…').click();
    await captureScreen(page, 'agenda/small-bulk-move', 'Can’t move');
  });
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
