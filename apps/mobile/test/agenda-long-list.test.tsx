import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { screen } from '@testing-library/react-native';
import { createHostWithBookings, findRow, listRowLabels, selectRows } from './support/agenda';
import { createDevice, pressButton, renderApp } from './support/render-app';

/** Answers the list request with one page of `bookingCount` copies of a real booking. */
async function renderLongAgenda(bookingCount) {
  const { account } = await createHostWithBookings({ '10:00': 'Mei Tanaka' });
  const {
    items: [booking],
  } = await account.call(endpoints.listBookings, { query: {} });
  const device = await createDevice(account);
  const { fetch } = device;

  function buildCopy(index) {
    const [start, end] = [booking.start, booking.end].map((instant) => new Date(Date.parse(instant) + index * HOUR_MS));
    return {
      ...booking,
      id: `copy${index}`,
      start,
      end,
      participants: [{ ...booking.participants[0], name: `Client ${index}` }],
    };
  }

  device.fetch = async (url, init) => {
    if (!url.includes('/bookings?')) return fetch(url, init);
    const items = Array.from({ length: bookingCount }, (_, index) => buildCopy(index));
    return { status: 200, text: async () => JSON.stringify({ items, nextCursor: null }) };
  };
  await renderApp({ device });
  await findRow('Client 0');
}

test('of 3,000 loaded bookings, only those near the viewport are mounted', async () => {
  await renderLongAgenda(3000);

  expect(listRowLabels().length).toBeLessThan(40);
});

test('Select all stops at 200 bookings and says so', async () => {
  await renderLongAgenda(250);
  await selectRows('Client 0');

  await pressButton('Select all');

  expect(screen.getByText('200 selected')).toBeOnTheScreen();
  expect(screen.getByText('You can change up to 200 bookings at a time.')).toBeOnTheScreen();
});
