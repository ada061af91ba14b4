import { beforeEach, expect, test } from 'vitest';
import { createBooking, createHostWithMeetingType } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const FORM = { start: '2027-02-09T10:00:00Z', name: 'Tom Becker', email: 'tom@example.com', idempotencyKey: 'key-1' };
const listSlotLabels = (html) => [...html.matchAll(/class="slot"[^>]*>([^<]+)/g)].map(([, label]) => label);

test('the booking page shows slots in the visitor’s zone', async () => {
  await createHostWithMeetingType(server, { dailyHours: '09:00-11:00' });

  const { html } = await server.fetchPage('/sofia/consultation?tz=Asia/Tokyo&date=2027-02-09');

  expect(listSlotLabels(html)).toEqual(['18:00', '19:00']);
});

test('the booking page opens on the first month with a free slot', async () => {
  await createHostWithMeetingType(server, { minNoticeMin: 40 * 24 * 60 });

  expect((await server.fetchPage('/sofia/consultation')).html).toContain('<h2>March 2027</h2>');
});

test('the booking page says when no time is free', async () => {
  await createHostWithMeetingType(server, { dailyHours: '09:00-09:30' });

  expect((await server.fetchPage('/sofia/consultation')).html).toContain('No free times');
});

test('the booking page does not show the video link', async () => {
  await createHostWithMeetingType(server, { location: { kind: 'video', value: 'https://meet.example.com/private' } });

  expect((await server.fetchPage('/sofia/consultation')).html).not.toContain('meet.example.com');
});

test('HTML in a name stays text', async () => {
  await createHostWithMeetingType(server, { name: '<img src=x>' });

  expect((await server.fetchPage('/sofia')).html).toContain('&lt;img src=x&gt;');
});

test('an invalid field is shown again with its error and the typed values', async () => {
  await createHostWithMeetingType(server);

  const { status, html } = await server.fetchPage('/sofia/consultation/book', { ...FORM, phone: '12' });

  expect(status).toBe(400);
  expect(html).toMatch(/value="Tom Becker".*Enter the number with its country code/s);
});

test('submitting one form twice confirms one booking', async () => {
  await createHostWithMeetingType(server);
  await server.fetchPage('/sofia/consultation/book', FORM);

  const { html } = await server.fetchPage('/sofia/consultation/book', FORM);

  expect(html).toContain('You’re booked');
  expect(await server.collections.bookings.countDocuments()).toBe(1);
});

test('a taken slot offers other times with the typed values kept', async () => {
  const { meetingType } = await createHostWithMeetingType(server);
  await createBooking(server, meetingType, FORM.start);

  const { status, html } = await server.fetchPage('/sofia/consultation/book', FORM);

  expect(status).toBe(409);
  expect(html).toMatch(/That time was just taken.*value="Tom Becker".*value="2027-02-09T11:00:00.000Z"/s);
});

test('a link to a past time says that the time is no longer free', async () => {
  await createHostWithMeetingType(server);

  const { html } = await server.fetchPage('/sofia/consultation/book?start=2027-01-29T10:00:00Z');

  expect(html).toContain('That time is no longer free');
});

test('an inactive meeting type is not found', async () => {
  await createHostWithMeetingType(server, { active: false });

  expect((await server.fetchPage('/sofia/consultation')).status).toBe(404);
});
