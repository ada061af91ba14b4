import {
  captureScreen,
  createBooking,
  createMeetingType,
  DESKTOP_VIEWPORT,
  getControl,
  getField,
  server,
  test,
} from '../support/fixtures';

for (const [device, viewport] of Object.entries({ phone: { width: 390, height: 844 }, desktop: DESKTOP_VIEWPORT })) {
  test(`booking pages on a ${device}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const host = await server.createAccount({ displayName: 'Nora Quist', timeZone: 'Europe/Berlin' });
    const meetingType = await createMeetingType(host, {
      name: 'Discovery call',
      description: 'Tell me about your project and we’ll see whether I can help.',
      durationMin: 30,
    });
    const unavailableType = await createMeetingType(host, {
      name: 'Workshop',
      color: 'purple',
      minNoticeMin: 10 * 24 * 60,
      horizonDays: 7,
    });
    const email = server.createEmailAddress('mei');

    await page.goto(host.profileUrl);
    await captureScreen(page, `pages/profile-${device}`, 'Choose a meeting');
    await page.goto(unavailableType.url);
    await captureScreen(page, `pages/no-free-times-${device}`, 'No free times');
    await page.goto(meetingType.url);
    await captureScreen(page, `pages/booking-${device}`, 'Discovery call');
    await page.locator('a.slot').last().click();
    await getField(page, 'Name').fill('Mei Tanaka');
    await getField(page, 'Email').fill(email);
    await page.getByLabel('Phone').fill('12');
    await getControl(page, 'Confirm booking').click();
    await captureScreen(page, `pages/form-${device}`, 'country code');
    await page.getByLabel('Phone').clear();
    await createBooking(server, meetingType, await page.locator('[name=start]').inputValue());
    await getControl(page, 'Confirm booking').click();
    await captureScreen(page, `pages/slot-taken-${device}`, 'just taken');
    await getControl(page, /^Book /).click();
    await captureScreen(page, `pages/confirmation-${device}`, 'You’re booked');
    await page.goto(`${server.url}/dev/inbox/${(await server.waitForEmail(email)).index}`);
    await captureScreen(page, `emails/confirmation-${device}`, 'You’re booked');
    await page.goto(`${server.url}/nobody`);
    await captureScreen(page, `pages/not-found-${device}`, 'Page not found');
  });
}
