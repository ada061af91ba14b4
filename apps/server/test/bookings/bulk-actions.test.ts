import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildStart, sendChange } from '../support/bookings';
import { createBooking, createHostWithMeetingType, createMeetingType, createUser } from '../support/factories';
import { createTeam } from '../support/organizations';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const ONE_HOUR = { amount: 60, unit: 'minutes' };

async function createBookings(times, settings) {
  const { host, meetingType } = await createHostWithMeetingType(server, settings);
  const bookingIds = [];
  for (const time of times) bookingIds.push((await createBooking(server, meetingType, buildStart(time))).id);
  return { host, bookingIds };
}

/** Lists results as '10:00' or '10:00 slot_unavailable'. */
function formatMoves({ results }) {
  return results.map(({ start, errorCode }) => [start.slice(11, 16), errorCode].filter(Boolean).join(' '));
}

const listErrorCodes = ({ results }) => results.map(({ errorCode }) => errorCode);
const listStartTimes = async (host) =>
  (await host.call(endpoints.listBookings)).items.map(({ start }) => start.slice(11, 16));

describe.each([
  ['a reschedule', false],
  ['a preview', true],
])('%s', (_description, dryRun) => {
  const moveBookings = (host, bookingIds, offset) =>
    host.call(endpoints.rescheduleBookings, { body: { bookingIds, offset, dryRun } });

  test('moves adjacent bookings later together', async () => {
    const { host, bookingIds } = await createBookings(['09:00', '10:00', '11:00']);

    expect(formatMoves(await moveBookings(host, bookingIds, ONE_HOUR))).toEqual(['10:00', '11:00', '12:00']);
  });

  test('moves adjacent bookings earlier together', async () => {
    const { host, bookingIds } = await createBookings(['11:00', '10:00']);

    expect(formatMoves(await moveBookings(host, bookingIds, { amount: -60, unit: 'minutes' }))).toEqual([
      '10:00',
      '09:00',
    ]);
  });

  test('fails a booking whose neighbor could not move, and moves the rest', async () => {
    const { host, bookingIds } = await createBookings(['09:00', '15:00', '16:00']);

    expect(formatMoves(await moveBookings(host, bookingIds, ONE_HOUR))).toEqual([
      '10:00',
      '16:00 slot_unavailable',
      '17:00 slot_unavailable',
    ]);
  });

  test('lets a booking overlap its own time and buffer', async () => {
    const { host, bookingIds } = await createBookings(['10:00'], { dailyHours: '09:00-13:00', bufferAfterMin: 15 });

    expect(formatMoves(await moveBookings(host, bookingIds, { amount: 15, unit: 'minutes' }))).toEqual(['10:15']);
  });

  test('by days keeps the wall time across a DST change', async () => {
    const { host, meetingType } = await createHostWithMeetingType(server, { timeZone: 'Europe/Berlin' });
    const { id } = await createBooking(server, meetingType, '2027-03-23T10:00:00+01:00');

    expect((await moveBookings(host, [id], { amount: 7, unit: 'days' })).results).toEqual([
      { bookingId: id, errorCode: null, start: '2027-03-30T08:00:00.000Z' },
    ]);
  });

  test('names the reason for a cancelled and an unknown booking', async () => {
    const { host, bookingIds } = await createBookings(['09:00']);
    await sendChange(host, endpoints.cancelBooking, bookingIds[0]);

    expect(listErrorCodes(await moveBookings(host, [...bookingIds, 'unknown'], ONE_HOUR))).toEqual([
      'booking_cancelled',
      'not_found',
    ]);
  });
});

test('a preview changes nothing', async () => {
  const { host, bookingIds } = await createBookings(['09:00']);
  await server.deliverEmails();

  await host.call(endpoints.rescheduleBookings, { body: { bookingIds, offset: ONE_HOUR, dryRun: true } });

  expect([await listStartTimes(host), await server.deliverEmails()]).toEqual([['09:00'], []]);
});

test('a repeated idempotency key moves each booking once', async () => {
  const { host, bookingIds } = await createBookings(['09:00', '10:00']);
  const request = { body: { bookingIds, offset: ONE_HOUR }, headers: { 'Idempotency-Key': 'key-1' } };
  await host.call(endpoints.rescheduleBookings, request);

  expect(formatMoves(await host.call(endpoints.rescheduleBookings, request))).toEqual(['10:00', '11:00']);
  expect(await listStartTimes(host)).toEqual(['10:00', '11:00']);
});

test('a duplicate id moves its booking once', async () => {
  const { host, bookingIds } = await createBookings(['09:00']);

  await host.call(endpoints.rescheduleBookings, {
    body: { bookingIds: [...bookingIds, ...bookingIds], offset: ONE_HOUR },
  });

  expect(await listStartTimes(host)).toEqual(['10:00']);
});

test('a bulk cancel notifies everyone of each booking', async () => {
  const { host, bookingIds } = await createBookings(['09:00', '10:00', '11:00']);
  await server.deliverEmails();

  await host.call(endpoints.cancelBookings, { body: { bookingIds } });

  expect((await server.deliverEmails()).map(({ invitation }) => invitation.method)).toEqual(Array(6).fill('CANCEL'));
});

test('a bulk delete removes only the bookings that have ended', async () => {
  const { host, bookingIds } = await createBookings(['09:00', '14:00']);
  server.clock.setNow(buildStart('12:00'));

  expect(listErrorCodes(await host.call(endpoints.deleteBookings, { body: { bookingIds } }))).toEqual([
    null,
    'booking_not_ended',
  ]);
  expect(await server.collections.bookings.countDocuments()).toBe(1);
});

test('more than 200 bookings are refused with the limit', async () => {
  const host = await createUser(server);
  const bookingIds = Array.from({ length: 201 }, (_, index) => `booking-${index}`);

  expect((await host.send(endpoints.cancelBookings, { body: { bookingIds } })).body.error.fields).toEqual({
    bookingIds: 'Select at most 200 bookings.',
  });
});

test.each([
  ['member', [null, 'not_found']],
  ['admin', [null, null]],
])('a bulk cancel of a member’s and the owner’s booking by the %s gives %j', async (role, expectedCodes) => {
  const team = await createTeam(server);
  const bookingIds = [];
  for (const host of [team.member, team.owner])
    bookingIds.push((await createBooking(server, await createMeetingType(host), buildStart('10:00'))).id);

  const { results } = await team[role].call(endpoints.cancelBookings, { body: { bookingIds } });

  expect(results).toEqual(bookingIds.map((bookingId, index) => ({ bookingId, errorCode: expectedCodes[index] })));
});
