import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createBooking, createHostWithMeetingType, createUser } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
let host;
let booking;
beforeEach(async () => {
  server = await createTestServer();
  const created = await createHostWithMeetingType(server);
  host = created.host;
  booking = await createBooking(server, created.meetingType, '2027-02-09T10:00:00Z');
});

const listBookings = (user, query) => user.call(endpoints.listBookings, { query });

test('a booking in progress is upcoming', async () => {
  server.clock.setNow('2027-02-09T10:59:00Z');

  expect((await listBookings(host, { filter: 'upcoming' })).items).toMatchObject([
    { id: booking.id, status: 'confirmed' },
  ]);
});

test('a booking that has ended is past and completed', async () => {
  server.clock.setNow('2027-02-09T11:00:00Z');

  expect((await listBookings(host, { filter: 'past' })).items).toMatchObject([{ id: booking.id, status: 'completed' }]);
});

test.each([
  ['upcoming', '2027-02-01'],
  ['past', '2027-03-01'],
])('paging %s bookings with equal starts returns each once', async (filter, now) => {
  const document = await server.collections.bookings.findOne();
  await server.collections.bookings.insertMany(
    Array.from({ length: 59 }, (_, index) => ({ ...document, _id: `copy${index}` })),
  );
  server.clock.setNow(now);

  const firstPage = await listBookings(host, { filter });
  const secondPage = await listBookings(host, { filter, cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([60, 60, null]);
});

test('another user’s list omits the booking', async () => {
  const outsider = await createUser(server, { displayName: 'Tom Becker' });

  expect((await listBookings(outsider)).items).toEqual([]);
});

test('another user gets 404 for the booking', async () => {
  const outsider = await createUser(server, { displayName: 'Tom Becker' });

  expect((await outsider.send(endpoints.getBooking, { params: { id: booking.id } })).status).toBe(404);
});
