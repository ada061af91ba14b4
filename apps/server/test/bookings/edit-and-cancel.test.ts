import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { buildStart, createBookedHost, sendChange } from '../support/bookings';
import { findEmail, parseInvitation } from '../support/emails';
import { listSlotTimes } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const NEW_LOCATION = { kind: 'in_person', value: 'Torstraße 12, Berlin' };

test('editing the title and notes sends no email', async () => {
  const { host, id } = await createBookedHost(server);

  const { body } = await sendChange(host, endpoints.editBooking, id, {
    title: ' Spring  launch ',
    notes: 'Bring the deck',
  });

  expect(body).toMatchObject({ title: 'Spring launch', notes: 'Bring the deck', version: 1 });
  expect(await server.deliverEmails()).toEqual([]);
});

test('a new location is sent to the participant and the host', async () => {
  const { host, id } = await createBookedHost(server);

  await sendChange(host, endpoints.editBooking, id, { location: NEW_LOCATION });

  const expectedInvitation = { method: 'REQUEST', sequence: 1, location: 'Torstraße 12, Berlin' };
  expect((await server.deliverEmails()).map(parseInvitation)).toMatchObject([expectedInvitation, expectedInvitation]);
});

test('an edit of a stale version is refused', async () => {
  const { host, id } = await createBookedHost(server);
  await sendChange(host, endpoints.editBooking, id, { notes: 'First', version: 0 });

  const { status, body } = await sendChange(host, endpoints.editBooking, id, { notes: 'Second', version: 0 });

  expect([status, body.error.code]).toEqual([409, 'booking_changed']);
});

test('a past booking can be edited without an email', async () => {
  const { host, id } = await createBookedHost(server);
  server.clock.setNow(buildStart('12:00'));

  const { body } = await sendChange(host, endpoints.editBooking, id, { notes: 'Went well', location: NEW_LOCATION });

  expect(body.notes).toBe('Went well');
  expect(await server.deliverEmails()).toEqual([]);
});

test('a cancelled booking cannot be edited', async () => {
  const { host, id } = await createBookedHost(server);
  await sendChange(host, endpoints.cancelBooking, id);

  expect((await sendChange(host, endpoints.editBooking, id, { notes: 'Late' })).body.error.code).toBe(
    'booking_cancelled',
  );
});

test('a cancellation frees the slot', async () => {
  const { host, meetingType, id } = await createBookedHost(server, { dailyHours: '10:00-11:00' });

  await sendChange(host, endpoints.cancelBooking, id);

  expect(await listSlotTimes(server, meetingType)).toEqual(['10:00']);
});

test('a cancellation tells the participant its reason', async () => {
  const { host, id } = await createBookedHost(server);

  await sendChange(host, endpoints.cancelBooking, id, { reason: 'I’m ill' });

  expect(findEmail(await server.deliverEmails(), 'mei@example.com').text).toContain('Reason: I’m ill');
});

test.each([
  ['confirmed', async () => {}],
  ['cancelled', (host, id) => sendChange(host, endpoints.cancelBooking, id)],
])('a %s booking cannot be deleted before its end', async (_status, prepareBooking) => {
  const { host, id } = await createBookedHost(server);
  await prepareBooking(host, id);

  expect((await sendChange(host, endpoints.deleteBooking, id)).body.error.code).toBe('booking_not_ended');
});

test('a booking that has ended can be deleted', async () => {
  const { host, id } = await createBookedHost(server);
  server.clock.setNow(buildStart('11:00'));

  await sendChange(host, endpoints.deleteBooking, id);

  expect(await server.collections.bookings.countDocuments()).toBe(0);
});
