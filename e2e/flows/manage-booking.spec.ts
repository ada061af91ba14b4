import { endpoints } from '@repo/contracts';
import { createBooking, createMeetingType, expect, getControl, server, test } from '../support/fixtures';

test.use({ timezoneId: 'UTC' });

test('an invitee reschedules through the confirmation email, then cancels through the reschedule email', async ({
  page,
}) => {
  const host = await server.createAccount();
  const email = server.createEmailAddress('mei');
  const meetingType = await createMeetingType(host);
  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'), { email, timeZone: 'UTC' });

  async function openManageLink(subjectPattern) {
    await page.goto(`${server.url}/dev/inbox/${(await server.waitForEmail(email, subjectPattern)).index}`);
    await getControl(page, 'Manage booking', 'link').click();
  }

  await openManageLink(/^Confirmed/);
  await getControl(page, 'Reschedule', 'link').click();
  await getControl(page, /14:00/, 'link').click();
  await getControl(page, 'Confirm new time').click();
  await expect(getControl(page, 'Your new time is booked', 'heading')).toBeVisible();

  await openManageLink(/^Rescheduled/);
  await getControl(page, 'Cancel booking', 'link').click();
  await page.getByLabel('Reason').fill('Travelling');
  await getControl(page, 'Cancel booking').click();
  await expect(getControl(page, 'Your booking is cancelled', 'heading')).toBeVisible();

  expect(await host.call(endpoints.getBooking, { params: { id } })).toMatchObject({
    start: server.getNextMondayAt('14:00'),
    status: 'cancelled',
    cancelReason: 'Travelling',
  });
});
