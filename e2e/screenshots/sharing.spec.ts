import { endpoints } from '@repo/contracts';
import { createOpenPoll } from '../../apps/server/test/support/dev-server-polls';
import {
  captureScreen,
  createMeetingType,
  getControl,
  getField,
  openApp,
  server,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support/fixtures';

function createHost(displayName = 'Sofia Lind') {
  return server.createAccount({ displayName, timeZone: 'Europe/Berlin' });
}

function buildSharePath({ id }) {
  return `/share?meetingTypeId=${id}`;
}

test('sharing slots', async ({ page }) => {
  const host = await createHost();
  const meetingType = await createMeetingType(host, { name: 'Discovery call', durationMin: 45 });
  const email = server.createEmailAddress('mei');
  await host.call(endpoints.createClient, { body: { name: 'Mei Tanaka', email } });

  await openApp(page, host, buildSharePath(meetingType));
  await captureScreen(page, 'sharing/slots', 'free slots');
  await getControl(page, /^Dates/).click();
  await captureScreen(page, 'sharing/dates', 'Tap the first day');
  await getControl(page, 'Next 7 days').click();
  await getControl(page, 'QR code').click();
  await captureScreen(page, 'sharing/qr-code', 'Scan to pick a time');
  await getControl(page, 'Close').click();
  await getControl(page, 'Email').click();
  await captureScreen(page, 'sharing/email-empty', 'Add a client');
  await getField(page, 'Email addresses').fill('tom@example.com, olena@example');
  await getControl(page, 'Add a client').click();
  await getControl(page, /^Mei Tanaka/).click();
  await getField(page, 'Message').fill('Great to meet you today. Here are my open times for next week.');
  await getControl(page, 'Send').click();
  await captureScreen(page, 'sharing/email-invalid', 'isn’t an email address');
  await getField(page, 'Email addresses').fill('tom@example.com');
  await getControl(page, 'Send').click();
  await captureScreen(page, 'sharing/email-sent', 'Sent to 2 people');
});

test('sharing a poll', async ({ page }) => {
  const host = await createHost();
  const { poll } = await createOpenPoll(server, host, { name: 'Spring planning' });

  await openApp(page, host, buildSharePath(poll));
  await captureScreen(page, 'sharing/poll', 'to vote on');
});

test('sharing a closed poll', async ({ page }) => {
  const host = await createHost();
  const { poll } = await createOpenPoll(server, host, { name: 'Spring planning' });
  await host.call(endpoints.closePoll, { params: { id: poll.id } });

  await openApp(page, host, buildSharePath(poll));
  await captureScreen(page, 'sharing/poll-closed', 'This poll is closed');
});

test('sharing without slots', async ({ page }) => {
  const host = await createHost();
  const distantType = await createMeetingType(host, { name: 'Workshop', minNoticeMin: 20 * 24 * 60 });
  const inactiveType = await createMeetingType(host, { name: 'Review', active: false });

  await openApp(page, host, buildSharePath(distantType));
  await captureScreen(page, 'sharing/no-slots', 'No free slots');
  await page.goto(buildSharePath(inactiveType));
  await captureScreen(page, 'sharing/inactive', 'is off');
  await page.goto(buildSharePath({ id: 'deleted' }));
  await captureScreen(page, 'sharing/deleted', 'Nothing to share');
  await page.goto('/qr-code?url=https://other.example/');
  await captureScreen(page, 'sharing/qr-code-refused', 'No QR code');
});

test('sharing without a response', async ({ page }) => {
  const host = await createHost();
  const pendingRoutes = [];
  await page.route('**/share-preview?*', (route) => pendingRoutes.push(route));

  await openApp(page, host, buildSharePath(await createMeetingType(host)));
  await captureScreen(page, 'sharing/loading', 'Show times in');
  await page.route('**/share-preview?*', (route) => route.abort());
  await pendingRoutes[0].abort();
  await captureScreen(page, 'sharing/error', 'Retry');
  await page.context().setOffline(true);
  await captureScreen(page, 'sharing/offline', 'Not available offline');
});

test('sharing long names on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.addInitScript(() => localStorage.setItem('fakeDeviceState', JSON.stringify({ canSavePhotos: false })));
  const host = await createHost('Maximiliane von Hohenberg-Lindqvist');
  const name = 'Quarterly strategy and portfolio review with the extended leadership team';

  await openApp(page, host, buildSharePath(await createMeetingType(host, { name })));
  await captureScreen(page, 'sharing/slots-small', 'free slots');
  await getControl(page, 'QR code').click();
  await captureScreen(page, 'sharing/qr-code-small', 'Scan to pick a time');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'sharing/qr-code-denied', 'Open Settings');
});
