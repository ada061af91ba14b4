import { endpoints } from '@repo/contracts';
import { resolve } from 'node:path';
import { createBookingStateSetter } from '../../apps/server/test/support/booking-states';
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

const setBookingState = createBookingStateSetter('browser', resolve(import.meta.dirname, '../..'));
const SLOTS_URL = /slots\?from=/;
const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh of Northumbria';

function createHost() {
  return server.createAccount({ displayName: 'Sofia Lind', timeZone: 'Europe/Berlin' });
}

async function createReview(host) {
  const location = { kind: 'video', value: 'https://meet.example.com/review' };
  const meetingType = await createMeetingType(host, { name: 'Review', color: 'blue', location });
  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('15:00'), {
    name: 'Daniel Reyes',
    email: 'daniel@example.com',
    timeZone: 'America/New_York',
    phone: '+1 212 555 0142',
    note: 'I’ll bring the new numbers.',
  });
  const params = { id };
  await host.call(endpoints.editBooking, { params, body: { notes: 'Walk through the Q2 roadmap.' } });
  await host.call(endpoints.addParticipant, {
    params,
    body: { name: 'Mei Tanaka', email: 'mei@example.com', timeZone: 'Asia/Tokyo' },
  });
  return { id, meetingType, path: `/bookings/${id}` };
}

async function captureScrolledScreen(page, name, text) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => {
      let scrollView = element;
      while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
      scrollView.scrollTop += element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
    });
  await captureScreen(page, name, text);
}

test('detail and cancellation', async ({ page }) => {
  const host = await createHost();
  const { id, path } = await createReview(host);
  await openApp(page, host, path);
  await captureScreen(page, 'bookings/detail-upcoming', 'Participants');
  await setBookingState(host, id, 'undelivered');
  await page.goto(path);
  await captureScreen(page, 'bookings/detail-undelivered', 'didn’t arrive');
  await captureScrolledScreen(page, 'bookings/history', 'Not delivered');
  await page.context().setOffline(true);
  await getControl(page, 'Reschedule').click();
  await captureScreen(page, 'bookings/offline', 'You’re offline');
  await page.context().setOffline(false);
  await page.goto(path);
  await getControl(page, 'Cancel').click();
  await getField(page, 'Reason (optional)').fill('We covered this by email.');
  await captureScreen(page, 'bookings/cancel', 'Cancel this meeting?');
  await getControl(page, 'Cancel meeting').click();
  await captureScreen(page, 'bookings/detail-cancelled', 'Reason for cancelling');
});

test('past and missing bookings', async ({ page }) => {
  const host = await createHost();
  const { id, path } = await createReview(host);
  await setBookingState(host, id, 'ended');
  await openApp(page, host, path);
  await captureScrolledScreen(page, 'bookings/detail-past', 'Delete booking');
  await page.goto('/bookings/missing');
  await captureScreen(page, 'bookings/not-found', 'No longer available');
});

test('edit, reschedule and add a participant', async ({ page }) => {
  const host = await createHost();
  const { id, path } = await createReview(host);
  await openApp(page, host, `${path}/edit`);
  await getField(page, 'Title').fill('Launch review');
  await captureScreen(page, 'bookings/edit', 'Edit booking');
  await host.call(endpoints.editBooking, { params: { id }, body: { notes: 'Ask about the budget.' } });
  await getControl(page, 'Save').click();
  await captureScreen(page, 'bookings/edit-conflict', 'Their notes');
  await page.goto(`${path}/reschedule`);
  await getControl(page, /^13:00/, 'radio').click();
  await captureScreen(page, 'bookings/reschedule', 'Move to');
  await page.goto(`${path}/add-participant`);
  await getField(page, 'Name').fill('Daniel');
  await getField(page, 'Email').fill('daniel@example.com');
  await getControl(page, 'Add').click();
  await captureScreen(page, 'bookings/add-participant', 'already in this meeting');
});

test('new booking', async ({ page }) => {
  const host = await createHost();
  await openApp(page, host, '/bookings/new');
  await captureScreen(page, 'bookings/new-no-meeting-type', 'Nothing to book yet');
  await getControl(page, 'Create meeting type').click();
  await getField(page, 'Name').fill('Discovery call');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'bookings/new', 'Choose from clients');
});

test('new booking for a client', async ({ page }) => {
  const host = await createHost();
  await createMeetingType(host, { name: 'Pricing workshop', kind: 'group', maxParticipants: 10 });
  const body = { name: 'Daniel Reyes', email: 'daniel@example.com', timeZone: 'America/New_York' };
  await openApp(page, host, `/bookings/new?clientId=${(await host.call(endpoints.createClient, { body })).id}`);
  await getControl(page, 'Next month').waitFor();
  await captureScreen(page, 'bookings/new-for-client', 'Daniel Reyes');
  await getControl(page, 'Choose someone else').click();
  await getControl(page, 'Choose from clients').click();
  await captureScreen(page, 'bookings/client-picker', 'daniel@example.com');
});

test('slot picker without slots', async ({ page }) => {
  const host = await createHost();
  const { path } = await createReview(host);
  const pendingRoutes = [];
  await page.route(SLOTS_URL, (route) => pendingRoutes.push(route));
  await openApp(page, host, `${path}/reschedule`);
  await captureScreen(page, 'bookings/slots-loading', 'Pick a new time');
  await page.route(SLOTS_URL, (route) => route.abort());
  await pendingRoutes[0].abort();
  await captureScrolledScreen(page, 'bookings/slots-error', 'Retry');
  await page.route(SLOTS_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), slots: [] } });
  });
  await getControl(page, 'Retry').click();
  await captureScreen(page, 'bookings/slots-empty', 'No free times');
});

test('reassignment', async ({ page }) => {
  const host = await createHost();
  await host.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  const freeTeammate = await server.createAccount({ displayName: 'Jonas Berg' });
  const busyTeammate = await server.createAccount({ displayName: 'Rina Shah' });
  for (const { email, call } of [freeTeammate, busyTeammate]) {
    const { id } = await host.call(endpoints.inviteMember, { body: { email, role: 'member' } });
    await call(endpoints.acceptInvitation, { params: { id } });
  }
  await createReview(busyTeammate);
  await openApp(page, host, (await createReview(host)).path);
  await getControl(page, 'Reassign from Sofia Lind').click();
  await getControl(page, /^Jonas Berg/, 'radio').click();
  await captureScreen(page, 'bookings/reassign', 'Reassign to Jonas');
});

test('50 participants with long names on a small phone', async ({ page }) => {
  const host = await createHost();
  const location = { kind: 'in_person', value: 'Haus der Kulturen der Welt, John-Foster-Dulles-Allee 10, Berlin' };
  const meetingType = await createMeetingType(host, {
    name: 'Pricing workshop',
    kind: 'group',
    maxParticipants: 50,
    location,
  });
  const start = server.getNextMondayAt('10:00');
  const { id } = await createBooking(server, meetingType, start, {
    name: LONG_NAME,
    timeZone: 'America/Argentina/Buenos_Aires',
  });
  for (let index = 2; index <= 50; index += 1)
    await createBooking(server, meetingType, start, { name: `Guest ${index}`, email: `guest${index}@example.com` });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, host, `/bookings/${id}`);
  await captureScreen(page, 'bookings/small-detail', '50 of 50 seats');
  await captureScrolledScreen(page, 'bookings/small-participants', '50 of 50 seats');
  await page.goto(`/bookings/${id}/reschedule`);
  await captureScrolledScreen(page, 'bookings/small-reschedule', '’s time');
});
