import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createHostWithBookings,
  findRow,
  listRowLabels,
  listRowNames,
  pullToRefresh,
  selectRows,
} from './support/agenda';
import { setBookingState } from './support/bookings';
import { createDevice, openTab, pressButton, renderApp, server, typeText } from './support/render-app';

async function renderAgenda() {
  const { account, bookings } = await createHostWithBookings({
    '10:00': 'Mei Tanaka',
    '12:00': 'Daniel Reyes',
    '13:00': 'Olena Koval',
  });
  return { account, bookings, device: await renderApp({ account }) };
}

/** Lists the texts that `runAction` renders again. React gives an element new props whenever its parent renders. */
function listRenderedTexts(runAction) {
  const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));
  runAction();
  return screen
    .getAllByText(/./)
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.children);
}

describe('selection', () => {
  test('selecting a row renders only that row, the selection header and the selection bar', async () => {
    await renderAgenda();
    await selectRows('Mei Tanaka');
    const row = await findRow('Daniel Reyes', 'checkbox');

    const renderedTexts = listRenderedTexts(() => fireEvent.press(row));

    expect(renderedTexts).toEqual([
      ...['Done', '2 selected', 'Select all'],
      ...['12:00', '13:00', 'Daniel Reyes', 'Consultation'],
      ...['Move by…', 'Cancel', 'Delete'],
    ]);
  });

  test('the accessibility action starts it, and its bar replaces the tab bar', async () => {
    await renderAgenda();

    fireEvent(await findRow('Mei Tanaka'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(await findRow('Mei Tanaka', 'checkbox')).toBeChecked();
    expect(screen.getByRole('button', { name: 'Move by…' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.queryByLabelText('Clients')).not.toBeOnTheScreen();
  });

  test('the hardware back button ends it', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderAgenda();
    await selectRows('Mei Tanaka');
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Clients')).toBeOnTheScreen();
  });

  test('an action is refused while offline', async () => {
    const { device } = await renderAgenda();
    await selectRows('Mei Tanaka');
    device.setOnline(false);

    await pressButton('Cancel');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reason (optional)')).not.toBeOnTheScreen();
  });
});

describe('bulk cancel', () => {
  test('emails the reason to the participants', async () => {
    const { bookings } = await renderAgenda();
    await selectRows('Mei Tanaka');
    await pressButton('Select all');
    await pressButton('Cancel');

    await typeText('Reason (optional)', 'The studio is closed.');
    await pressButton('Cancel 3 meetings');

    expect((await server.waitForEmail(bookings[2].email, /cancel/i)).text).toContain('The studio is closed.');
  });

  test.each([
    ['refreshed', pullToRefresh],
    ['left', () => openTab('Clients').then(() => openTab('Agenda'))],
  ])('its rows disappear when the list is %s', async (_title, resetList) => {
    await renderAgenda();
    await selectRows('Mei Tanaka');
    await pressButton('Cancel');
    await pressButton('Cancel 1 meeting');
    await screen.findByText('1 cancelled');

    await resetList();

    await waitFor(() => expect(listRowNames()).toEqual(['Daniel Reyes', 'Olena Koval']));
  });

  test('a failure is counted in the toast and listed with its reason', async () => {
    const { account, bookings } = await renderAgenda();
    await selectRows('Mei Tanaka', 'Daniel Reyes');
    await pressButton('Cancel');
    await account.call(endpoints.cancelBooking, { params: { id: bookings[1].id }, body: {} });

    await pressButton('Cancel 2 meetings');

    expect(await screen.findByText('1 cancelled, 1 failed')).toBeOnTheScreen();
    await pressButton('Details');
    expect(await screen.findByLabelText(/^Daniel Reyes, .*12:00, Already cancelled$/)).toBeOnTheScreen();
  });
});

describe('bulk move', () => {
  test('the preview names the bookings that cannot move, and moves nothing', async () => {
    const { account } = await renderAgenda();
    await selectRows('Mei Tanaka', 'Daniel Reyes');

    await pressButton('Move by…');

    expect(await screen.findByText('Slot no longer free')).toBeOnTheScreen();
    expect(screen.getByText(/10:00 → 11:00$/)).toBeOnTheScreen();
    const { items } = await account.call(endpoints.listBookings, { query: {} });
    expect(items.map(({ status }) => status)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  });

  test('moves the bookings by a typed offset', async () => {
    await renderAgenda();
    await selectRows('Mei Tanaka', 'Daniel Reyes');
    await pressButton('Move by…');
    await pressButton('Earlier', 'radio');
    await pressButton('Other');
    await pressButton('Minutes', 'radio');
    await typeText('Move by', '45');
    await screen.findByText(/12:00 → 11:15$/);

    await pressButton('Move 2 meetings');

    expect(await screen.findByText('2 moved')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listRowLabels().sort()).toEqual([
        'Daniel Reyes, 11:15, Consultation, Rescheduled',
        'Mei Tanaka, 09:15, Consultation, Rescheduled',
        'Olena Koval, 13:00, Consultation',
      ]),
    );
  });
});

describe('bulk delete', () => {
  test('removes the selected past booking', async () => {
    const { account, bookings } = await createHostWithBookings({ '10:00': 'Mei Tanaka' });
    await setBookingState(account, bookings[0].id, 'ended');
    await renderApp({ account });
    await pressButton('Past', 'radio');
    await selectRows('Mei Tanaka');
    await pressButton('Delete');

    await pressButton('Delete 1 booking');

    expect(await screen.findByText('1 deleted')).toBeOnTheScreen();
    expect(await screen.findByText('No past meetings')).toBeOnTheScreen();
    expect((await account.call(endpoints.listBookings, { query: { filter: 'past' } })).items).toEqual([]);
  });
});

describe('a long list', () => {
  /** Answers the list request with one page of `bookingCount` copies of a real booking. */
  async function renderLongAgenda(bookingCount) {
    const { account } = await createHostWithBookings({ '10:00': 'Mei Tanaka' });
    const {
      items: [booking],
    } = await account.call(endpoints.listBookings, { query: {} });
    const device = await createDevice(account);
    const { fetch } = device;

    function buildCopy(index) {
      const [start, end] = [booking.start, booking.end].map(
        (instant) => new Date(Date.parse(instant) + index * HOUR_MS),
      );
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
    await screen.findByLabelText(/^Client 0, /);
  }

  test('of 500 loaded bookings, only those near the viewport are mounted', async () => {
    await renderLongAgenda(500);

    expect(listRowLabels().length).toBeLessThan(40);
  });

  test('Select all stops at 200 bookings and says so', async () => {
    await renderLongAgenda(201);
    fireEvent(screen.getByLabelText(/^Client 0, /), 'longPress');

    fireEvent.press(await screen.findByText('Select all'));

    expect(screen.getByText('200 selected')).toBeOnTheScreen();
    expect(screen.getByText('You can change up to 200 bookings at a time.')).toBeOnTheScreen();
  });
});
