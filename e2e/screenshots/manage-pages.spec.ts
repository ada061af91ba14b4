import { endpoints } from '@repo/contracts';
import {
  captureScreen,
  createBooking,
  createMeetingType,
  DESKTOP_VIEWPORT,
  getControl,
  server,
  test,
} from '../support/fixtures';

async function openEmail(page, address, subjectPattern) {
  await page.goto(`${server.url}/dev/inbox/${(await server.waitForEmail(address, subjectPattern)).index}`);
}

async function createBookedHost() {
  const host = await server.createAccount({ timeZone: 'Europe/Berlin' });
  const location = { kind: 'video', value: 'https://meet.example.com/nora' };
  const meetingType = await createMeetingType(host, { name: 'Discovery call', location });
  const email = server.createEmailAddress('mei');
  const invitee = { email, timeZone: 'Europe/Berlin', note: 'I’d like to talk about our spring launch.' };
  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'), invitee);
  return { host, email, id };
}

for (const [device, viewport] of Object.entries({ phone: { width: 390, height: 844 }, desktop: DESKTOP_VIEWPORT })) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('manage pages and booking emails', async ({ page }) => {
      const { host, email } = await createBookedHost();
      await openEmail(page, host.email, /^New booking/);
      await captureScreen(page, `emails/host-booking-${device}`, 'You have a new booking');
      await openEmail(page, email, /^Confirmed/);
      await getControl(page, 'Manage booking', 'link').click();
      await captureScreen(page, `manage/view-${device}`, 'Need to make a change?');
      await getControl(page, 'Reschedule', 'link').click();
      await captureScreen(page, `manage/reschedule-${device}`, 'Pick a new time');
      await page.locator('a.slot').last().click();
      await captureScreen(page, `manage/reschedule-confirm-${device}`, 'Move to this time?');
      await getControl(page, 'Confirm new time').click();
      await getControl(page, 'Cancel booking', 'link').click();
      await page.getByLabel('Reason').fill('I’m travelling that week.');
      await captureScreen(page, `manage/cancel-${device}`, 'Cancel your booking?');
      await getControl(page, 'Cancel booking').click();
      await captureScreen(page, `manage/cancelled-${device}`, 'Your booking is cancelled');
      await openEmail(page, email, /^Rescheduled/);
      await captureScreen(page, `emails/reschedule-${device}`, 'Your meeting has moved');
      await openEmail(page, email, /^Cancelled/);
      await captureScreen(page, `emails/cancellation-${device}`, 'Booking cancelled');
    });

    test('manage page of an invited participant', async ({ page }) => {
      const { host, id } = await createBookedHost();
      const email = server.createEmailAddress('tom');
      await host.call(endpoints.addParticipant, { params: { id }, body: { name: 'Tom Becker', email } });
      await openEmail(page, email, /^Invitation/);
      await getControl(page, 'Accept or decline', 'link').click();
      await captureScreen(page, `manage/invited-${device}`, 'whether you can come');
    });
  });
}
