import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAndDeliver,
  buildStart,
  createBookedHost,
  findManageUrl,
  getBooking,
  GROUP_SETTINGS,
  listInvitationMethods,
  sendChange,
  sendReschedule,
} from '../support/bookings';
import { parseInvitation } from '../support/emails';
import { createBooking, createHostWithMeetingType, TOM } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function createInvitation(settings) {
  const setup = await createBookedHost(server, settings);
  await sendChange(setup.host, endpoints.addParticipant, setup.id, TOM);
  return { ...setup, invitationUrl: findManageUrl(await server.deliverEmails(), 'tom@example.com') };
}

test('the manage page shows the time in the participant’s zone, and the video link', async () => {
  const { meetingType } = await createHostWithMeetingType(server, {
    location: { kind: 'video', value: 'https://meet.example.com/room' },
  });
  const { manageUrl } = await bookAndDeliver(server, meetingType, '10:00', { ...TOM, timeZone: 'Asia/Tokyo' });

  expect((await server.fetchPage(manageUrl)).html).toMatch(/19:00 – 20:00.*href="https:\/\/meet.example.com\/room"/s);
});

test('the manage page is not indexed and sends no referrer', async () => {
  const { manageUrl } = await createBookedHost(server);

  const { html, headers } = await server.fetchPage(manageUrl);

  expect([html.includes('content="noindex"'), headers.get('Referrer-Policy')]).toEqual([true, 'no-referrer']);
});

test('a link with a wrong signature is not found', async () => {
  const { manageUrl } = await createBookedHost(server);

  expect((await server.fetchPage(`${manageUrl}x`)).status).toBe(404);
});

test('opening the pages changes nothing', async () => {
  const { host, id, manageUrl } = await createBookedHost(server);

  for (const subpath of ['', '/cancel', '/reschedule', `/reschedule/confirm?start=${buildStart('14:00')}`])
    await server.fetchPage(manageUrl + subpath);

  expect(await getBooking(host, id)).toMatchObject({ status: 'confirmed', version: 0 });
});

test('the calendar file holds the current time', async () => {
  const { host, id, manageUrl } = await createBookedHost(server);
  await sendReschedule(host, id, '14:00');

  const { html: content } = await server.fetchPage(`${manageUrl}/invite.ics`);

  expect(parseInvitation({ invitation: { content } })).toMatchObject({ start: '2027-02-09T14:00:00Z', sequence: 1 });
});

test('the link survives a regenerated secret link', async () => {
  const { host, meetingType, manageUrl } = await createBookedHost(server, { secret: true });

  await host.call(endpoints.regenerateMeetingTypeLink, { params: { id: meetingType.id } });

  expect((await server.fetchPage(`${manageUrl}/reschedule`)).status).toBe(200);
});

describe('rescheduling', () => {
  test('offers the other free slots', async () => {
    const { manageUrl } = await createBookedHost(server, { dailyHours: '09:00-12:00' });

    const { html } = await server.fetchPage(`${manageUrl}/reschedule?date=2027-02-09`);

    expect([...html.matchAll(/class="slot"[^>]*>([^<]+)/g)].map(([, label]) => label)).toEqual(['09:00', '11:00']);
  });

  test('with a form that is submitted twice moves the booking once', async () => {
    const { host, id, manageUrl } = await createBookedHost(server);
    await server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart('14:00') });

    const { status } = await server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart('14:00') });

    expect(status).toBe(303);
    expect((await getBooking(host, id)).history).toMatchObject([
      { action: 'created' },
      { action: 'rescheduled', by: 'Mei Tanaka' },
    ]);
  });

  test('to a taken slot says so', async () => {
    const { meetingType, manageUrl } = await createBookedHost(server);
    await createBooking(server, meetingType, buildStart('14:00'), TOM);

    const { status, html } = await server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart('14:00') });

    expect([status, html.includes('That time was just taken')]).toEqual([409, true]);
  });

  test('is not possible for a booking with other participants', async () => {
    const { host, id, manageUrl } = await createInvitation();

    await server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart('14:00') });

    expect((await getBooking(host, id)).start).toBe(buildStart('10:00'));
  });

  test('is not possible for a poll’s booking', async () => {
    const { host, id, manageUrl } = await createBookedHost(server);
    await server.collections.bookings.updateMany({}, { $set: { kind: 'poll' } });

    await server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart('14:00') });

    expect((await getBooking(host, id)).start).toBe(buildStart('10:00'));
  });
});

describe('cancelling', () => {
  test('as the only participant cancels the booking', async () => {
    const { host, id, manageUrl } = await createBookedHost(server);

    await server.fetchPage(`${manageUrl}/cancel`, { reason: 'Travelling' });

    expect(await getBooking(host, id)).toMatchObject({ status: 'cancelled', cancelReason: 'Travelling' });
  });

  test('as one of several removes only that person', async () => {
    const { host, id, manageUrl } = await createInvitation();

    await server.fetchPage(`${manageUrl}/cancel`, {});

    expect(await getBooking(host, id)).toMatchObject({ status: 'confirmed', participants: [TOM] });
    expect(listInvitationMethods(await server.deliverEmails())).toEqual([
      'mei@example.com CANCEL',
      'sofia@example.com REQUEST',
    ]);
  });

  test('concurrently by all participants cancels the booking', async () => {
    const { host, id, manageUrl, invitationUrl } = await createInvitation();

    await Promise.all([manageUrl, invitationUrl].map((url) => server.fetchPage(`${url}/cancel`, {})));

    expect((await getBooking(host, id)).status).toBe('cancelled');
  });

  test('with a reason that is too long keeps the typed text', async () => {
    const { manageUrl } = await createBookedHost(server);
    const reason = 'x'.repeat(2001);

    const { status, html } = await server.fetchPage(`${manageUrl}/cancel`, { reason });

    expect([status, html.includes(reason)]).toEqual([400, true]);
  });
});

describe('an invitation', () => {
  test.each(['accepted', 'declined'])('can be %s', async (status) => {
    const { host, id, invitationUrl } = await createInvitation();

    await server.fetchPage(`${invitationUrl}/answer`, { status });

    expect((await getBooking(host, id)).participants[1].status).toBe(status);
  });

  test('that was declined frees its seat, and cannot be accepted once that is taken', async () => {
    const { meetingType, invitationUrl } = await createInvitation({ ...GROUP_SETTINGS, maxParticipants: 2 });
    await server.fetchPage(`${invitationUrl}/answer`, { status: 'declined' });
    await createBooking(server, meetingType, buildStart('10:00'), { email: 'olena@example.com' });

    expect((await server.fetchPage(`${invitationUrl}/answer`, { status: 'accepted' })).html).toContain('No seats left');
  });
});

describe.each([
  ['past', 'This meeting is over', () => server.clock.setNow(buildStart('11:00'))],
  ['cancelled', 'Your booking is cancelled', (host, id) => sendChange(host, endpoints.cancelBooking, id)],
])('a %s booking', (_state, expectedTitle, prepareBooking) => {
  test('is shown without actions', async () => {
    const { host, id, manageUrl } = await createBookedHost(server);
    await prepareBooking(host, id);

    const { html } = await server.fetchPage(manageUrl);

    expect([html.includes(expectedTitle), html.includes('class="button')]).toEqual([true, false]);
  });

  test.each(['cancel', 'answer', 'reschedule/confirm'])('is not changed by a POST to %s', async (subpath) => {
    const { host, id, manageUrl } = await createBookedHost(server);
    await prepareBooking(host, id);
    const expectedBooking = await getBooking(host, id);

    await server.fetchPage(`${manageUrl}/${subpath}`, { start: buildStart('14:00'), status: 'declined' });

    expect(await getBooking(host, id)).toEqual(expectedBooking);
  });
});
