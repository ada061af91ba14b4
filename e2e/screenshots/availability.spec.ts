import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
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

const LONG_NAME = 'Evening and weekend consultations for international postgraduate applicants 2027';

function addFeed(account, fileName) {
  return account.call(endpoints.addCalendarFeed, { body: { url: `https://calendar.example.com/${fileName}.ics` } });
}

test('schedules', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/availability');
  await captureScreen(page, 'availability/overview', 'busy time');
  await getControl(page, /^Global schedule/).click();
  await captureScreen(page, 'availability/editor', 'Weekly hours');

  await getControl(page, 'Add hours on Monday').click();
  await getControl(page, /^Monday, /).click();
  await captureScreen(page, 'availability/day-hours', 'Done');
  await getControl(page, /^Start, /).click();
  await getField(page, 'Time (HH:mm)').fill('10:00');
  await getControl(page, 'Set').click();
  await getControl(page, 'Done').click();
  await captureScreen(page, 'availability/editor-error', 'These hours overlap.');

  await getControl(page, 'Copy Tuesday to other days').click();
  await getControl(page, /^Thursday/, 'checkbox').click();
  await captureScreen(page, 'availability/copy-hours', 'Copy to 1 day');
  await getControl(page, 'Copy to 1 day').click();

  await getControl(page, 'Add date override').click();
  await getControl(page, 'Next month').click();
  await getControl(page, /day,? 8 /).click();
  await getControl(page, /day,? 12 /).click();
  await getControl(page, 'Other hours', 'radio').click();
  await captureScreen(page, 'availability/override', 'Set hours for');
  await getControl(page, /^Set hours for/).click();

  await getControl(page, /^Close on public holidays/).click();
  await captureScreen(page, 'availability/holiday-country', 'Albania');
  await getField(page, 'Search countries').fill('germ');
  await getControl(page, 'Germany').click();
  await getControl(page, /^Holiday dates/).click();
  await getControl(page, 'Open on Good Friday').click();
  await captureScreen(page, 'availability/holiday-dates', 'Good Friday');
  await getControl(page, 'Close').click();
  await page.getByText('Used by', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability/editor-end', 'Holiday dates');
});

test('closing booked time', async ({ page }) => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'));
  await createBooking(server, meetingType, server.getNextMondayAt('15:00'), {
    name: 'Daniel Reyes',
    email: 'd@example.com',
  });
  await openApp(page, account, '/availability');
  await getControl(page, /^Global schedule/).click();
  await getControl(page, 'Monday', 'switch').click();
  await getControl(page, 'Save').click();
  await captureScreen(page, 'availability/affected-bookings', 'Save and keep bookings');
});

test('long names on a small phone', async ({ page, context }) => {
  const account = await server.createAccount();
  const ranges = [
    { start: '10:00', end: '12:30' },
    { start: '18:00', end: '24:00' },
  ];
  await account.call(endpoints.createSchedule, {
    body: {
      name: LONG_NAME,
      timeZone: 'America/Argentina/Buenos_Aires',
      weekly: { 1: ranges, 6: ranges },
      holidayCountry: 'ATA',
    },
  });
  await addFeed(account, 'login');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, account, '/availability');
  await getControl(page, 'Add a schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability/overview-small', 'isn’t syncing');
  await getControl(page, /^Evening and weekend/).click();
  await captureScreen(page, 'availability/editor-small', 'Weekly hours');
  await getControl(page, 'Delete schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability/holidays-not-applied', 'Holidays not applied');
  await getControl(page, 'Cancel').click();
  await context.setOffline(true);
  await captureScreen(page, 'availability/overview-offline', 'Offline');
});

test.describe('12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('new schedule in an organization', async ({ page }) => {
    await openApp(page, await server.signInToDemoAccount(), '/schedules/new');
    await getControl(page, 'Add hours on Monday').click();
    await getControl(page, /^Monday, 6:00 pm/).click();
    await getControl(page, /^Start, 6:00 pm/).click();
    await getField(page, 'Time (HH:mm)').fill('22:00');
    await getControl(page, 'Set').click();
    await getControl(page, 'Done').click();
    await getControl(page, 'Save').click();
    await captureScreen(page, 'availability/new-schedule', 'Belongs to');
  });
});

test('overview while it loads', async ({ page }) => {
  await page.route('**/schedules', () => {});
  await openApp(page, await server.createAccount(), '/availability');
  await captureScreen(page, 'availability/overview-loading', 'Availability');
});

test('overview that fails to load', async ({ page }) => {
  await page.route('**/schedules', (route) => route.abort());
  await openApp(page, await server.createAccount(), '/availability');
  await captureScreen(page, 'availability/overview-error', 'Retry');
});

test('reverse calendar', async ({ page }) => {
  const account = await server.createAccount();
  await openApp(page, account, '/calendar-feeds');
  await captureScreen(page, 'availability/feeds-empty', 'No calendars yet');
  await getControl(page, 'Add calendar').click();
  await captureScreen(page, 'availability/add-feed', 'Where to find the address');
  await getField(page, 'Calendar address').fill('nora@example.com');
  await getControl(page, 'Outlook', 'radio').click();
  await getControl(page, 'Add').click();
  await captureScreen(page, 'availability/add-feed-error', 'Paste the whole');
  for (const fileName of ['work', 'skipped-events']) await addFeed(account, fileName);
  await getField(page, 'Calendar address').fill('webcal://calendar.example.com/login.ics');
  await getControl(page, 'Add').click();
  await captureScreen(page, 'availability/feeds', 'Not syncing');
});

test('a feed that has failed for a day', async ({ page }) => {
  const account = await server.createAccount();
  await addFeed(account, 'login');
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await openApp(page, account);
  await captureScreen(page, 'availability/stale-feed-banner', 'A calendar stopped syncing');
});

test('why a time is closed, without a meeting type', async ({ page }) => {
  await openApp(page, await server.createAccount(), '/why-closed');
  await captureScreen(page, 'availability/why-closed-empty', 'No times to explain yet');
});

test('why a time is closed', async ({ page }) => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { durationMin: 30, bufferAfterMin: 10 });
  const start = server.getNextMondayAt('09:00');
  await createBooking(server, meetingType, start);
  await addFeed(account, 'daily');
  await openApp(page, account, `/why-closed?date=${start.slice(0, 10)}`);
  await captureScreen(page, 'availability/why-closed', 'Overlaps a booking');
  await page.getByText('Overlaps a booking').click();
  await captureScreen(page, 'availability/why-closed-booking', 'Confirmed');
});
