import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import {
  buildStart,
  createBookedHost,
  getBooking,
  listRescheduleTimes,
  sendChange,
  sendReschedule,
} from '../support/bookings';
import { createBooking, createHostWithMeetingType, listSlotTimes, submitBooking, TOM } from '../support/factories';
import { createTestServer, startServerInstance } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

test('a rescheduled booking frees its old slot and blocks its new one', async () => {
  const { host, meetingType } = await createHostWithMeetingType(server, { dailyHours: '09:00-12:00' });
  const { id } = await createBooking(server, meetingType, buildStart('09:00'));

  await sendReschedule(host, id, '11:00');

  expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '10:00']);
  expect((await submitBooking(server, meetingType, buildStart('11:00'), TOM)).status).toBe(409);
});

test('a reschedule sets the status and records the previous start', async () => {
  const { host, id } = await createBookedHost(server);

  const { body } = await sendReschedule(host, id, '14:00');

  expect(body).toMatchObject({ status: 'rescheduled', start: buildStart('14:00'), end: buildStart('15:00') });
  expect(body.history[1]).toMatchObject({ action: 'rescheduled', by: 'Sofia Lind', fromStart: buildStart('10:00') });
});

test('reschedule slots ignore the booking itself and omit its current start', async () => {
  const { host, meetingType, id } = await createBookedHost(server, { dailyHours: '09:00-13:00', bufferAfterMin: 15 });

  expect(await listRescheduleTimes(host, id)).toEqual(['09:00', '11:00', '12:00']);
  expect(await listSlotTimes(server, meetingType)).toEqual(['12:00']);
});

test('a rescheduled booking keeps its own duration', async () => {
  const { host, meetingType, id } = await createBookedHost(server);
  await host.call(endpoints.updateMeetingType, {
    params: { id: meetingType.id },
    body: { name: 'Short', durationMin: 15 },
  });

  expect((await sendReschedule(host, id, '14:00')).body.end).toBe(buildStart('15:00'));
});

test('a cancelled booking cannot be rescheduled', async () => {
  const { host, id } = await createBookedHost(server);
  await sendChange(host, endpoints.cancelBooking, id);
  await server.deliverEmails();

  const { body } = await sendReschedule(host, id, '14:00');

  expect(body.error.code).toBe('booking_cancelled');
  expect((await getBooking(host, id)).status).toBe('cancelled');
  expect(await server.deliverEmails()).toEqual([]);
});

test('a booking that has ended cannot be rescheduled', async () => {
  const { host, id } = await createBookedHost(server);
  server.clock.setNow(buildStart('11:00'));

  expect((await sendReschedule(host, id, '14:00')).body.error.code).toBe('booking_ended');
});

test('a reschedule to the current start is refused beside the field', async () => {
  const { host, id } = await createBookedHost(server);

  expect((await sendReschedule(host, id, '10:00')).body.error.fields).toHaveProperty('start');
});

test('a repeated idempotency key reschedules once', async () => {
  const { host, id } = await createBookedHost(server);
  await sendReschedule(host, id, '14:00', { 'Idempotency-Key': 'key-1' });

  const { body } = await sendReschedule(host, id, '14:00', { 'Idempotency-Key': 'key-1' });

  expect(body.history.map(({ action }) => action)).toEqual(['created', 'rescheduled']);
});

test('of concurrent changes to one version, exactly one succeeds', async () => {
  const { host, id } = await createBookedHost(server);

  const responses = await Promise.all([
    sendChange(host, endpoints.rescheduleBooking, id, { start: buildStart('12:00'), version: 0 }),
    sendChange(host, endpoints.rescheduleBooking, id, { start: buildStart('14:00'), version: 0 }),
    sendChange(host, endpoints.editBooking, id, { title: 'Renamed', version: 0 }),
    sendChange(host, endpoints.cancelBooking, id, { version: 0 }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect((await getBooking(host, id)).history).toHaveLength(2);
});

test('a concurrent reschedule never revives a cancelled booking', async () => {
  const { host, id } = await createBookedHost(server);

  await Promise.all([sendReschedule(host, id, '14:00'), sendChange(host, endpoints.cancelBooking, id)]);

  expect((await getBooking(host, id)).status).toBe('cancelled');
});

test('a reschedule on one server instance and a booking on another never share a slot', async () => {
  const { host, meetingType, id } = await createBookedHost(server);
  const otherInstance = await startServerInstance();

  const responses = await Promise.all([
    sendReschedule(host, id, '14:00'),
    submitBooking(otherInstance, meetingType, buildStart('14:00'), TOM),
  ]);

  expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
});
