import { endpoints } from '@repo/contracts';
import { createTimeFormatter, HOUR_MS } from '@repo/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createBooking,
  createMeetingType,
  openTab,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

const { formatDate } = createTimeFormatter({ timeZone: 'UTC' });

async function listSchedules(account) {
  return (await account.call(endpoints.listSchedules)).items;
}

function createEmptySchedule(account) {
  return account.call(endpoints.createSchedule, { body: { name: 'Evenings', timeZone: 'UTC', weekly: {} } });
}

async function openGlobalSchedule(account, changes) {
  const [schedule] = await listSchedules(account);
  await account.call(endpoints.updateSchedule, { params: { id: schedule.id }, body: { ...schedule, ...changes } });
  const device = await renderApp({ account, path: '/availability' });
  await pressButton(/^Global schedule/);
  return device;
}

async function saveGlobalSchedule(account) {
  await pressButton('Save');
  await screen.findByText('Schedule saved');
  return (await listSchedules(account))[0];
}

async function pickTime(buttonName, time) {
  await pressButton(buttonName);
  await typeText('Time (HH:mm)', time);
  await pressButton('Set');
}

async function closeWeekday(name) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', false);
}

test('a second range that ends at midnight is copied to the chosen days', async () => {
  const account = await server.createAccount();
  await openGlobalSchedule(account);

  await pressButton('Add hours on Monday');
  await pressButton('Monday, 18:00 – 19:00');
  await pickTime('End, 19:00', '00:00');
  await pressButton('Done');
  await pressButton('Copy Monday to other days');
  await pressButton(/^Saturday/, 'checkbox');
  await pressButton('Copy to 1 day');

  const { weekly } = await saveGlobalSchedule(account);
  const expectedRanges = [
    { start: '09:00', end: '17:00' },
    { start: '18:00', end: '24:00' },
  ];
  expect(weekly).toMatchObject({ 0: [], 1: expectedRanges, 2: [{ start: '09:00', end: '17:00' }], 6: expectedRanges });
});

test('overlapping hours are an error beside their day, and are not saved', async () => {
  const account = await server.createAccount();
  await openGlobalSchedule(account);

  await pressButton('Add hours on Monday');
  await pressButton('Monday, 18:00 – 19:00');
  await pickTime('Start, 18:00', '16:00');
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText('Check what you entered');
  expect(screen.getByRole('alert', { name: 'These hours overlap.' })).toBeOnTheScreen();
  expect((await listSchedules(account))[0].weekly[1]).toEqual([{ start: '09:00', end: '17:00' }]);
});

test('leaving changed hours asks first', async () => {
  const device = await openGlobalSchedule(await server.createAccount());
  device.state.confirmationAnswer = false;

  await closeWeekday('Friday');
  await pressButton('Cancel');

  await waitFor(() => expect(device.state.confirmations).toMatchObject([{ title: 'Discard your changes?' }]));
});

describe('closing a day with a booking', () => {
  async function closeBookedMonday() {
    const account = await server.createAccount();
    await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
    await openGlobalSchedule(account);
    await closeWeekday('Monday');
    await pressButton('Save');
    await screen.findByText('Consultation with Mei Tanaka');
    return account;
  }

  test('lists the booking first, and keeps it', async () => {
    const account = await closeBookedMonday();

    await pressButton('Save and keep bookings');

    await screen.findByText('Tue – Fri');
    const { items } = await account.call(endpoints.listBookings, { query: {} });
    expect(items).toMatchObject([{ status: 'confirmed' }]);
  });

  test('saves nothing when the user keeps editing', async () => {
    const account = await closeBookedMonday();

    await pressButton('Keep editing');

    await screen.findByRole('button', { name: 'Save', busy: false });
    expect((await listSchedules(account))[0].weekly[1]).toEqual([{ start: '09:00', end: '17:00' }]);
  });
});

test('a range of dates is saved as one closed override for each date', async () => {
  const account = await server.createAccount();
  await openGlobalSchedule(account);

  await pressButton('Add date override');
  await pressButton('Next month');
  await pressButton(/day,? 10 /);
  await pressButton(/day,? 12 /);
  await pressButton(/^Close 10 /);

  const { overrides } = await saveGlobalSchedule(account);
  expect(overrides.map(({ date, closed }) => [date.slice(8), closed])).toEqual([
    ['10', true],
    ['11', true],
    ['12', true],
  ]);
});

test('a removed override is no longer saved', async () => {
  const account = await server.createAccount();
  await openGlobalSchedule(account, { overrides: [{ date: '2090-04-05', closed: true }] });

  await pressButton(`${formatDate('2090-04-05', 'dayMonthYear')}, Closed`);
  await pressButton('Remove override');

  expect((await saveGlobalSchedule(account)).overrides).toEqual([]);
});

test('a past override is not listed', async () => {
  await openGlobalSchedule(await server.createAccount(), { overrides: [{ date: '2020-04-05', closed: true }] });

  await screen.findByText('Date overrides');

  expect(screen.queryByText(formatDate('2020-04-05', 'dayMonthYear'))).not.toBeOnTheScreen();
});

test('opening a holiday of the chosen country saves an override with the usual hours', async () => {
  const account = await server.createAccount();
  await openGlobalSchedule(account);

  await pressButton(/^Close on public holidays/);
  await typeText('Search countries', ' GERM');
  await pressButton('Germany');
  await pressButton(/^Holiday dates/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Open on Christmas Day' }))[0]);
  await pressButton('Close');

  expect(await saveGlobalSchedule(account)).toMatchObject({
    holidayCountry: 'DEU',
    overrides: [{ date: expect.stringMatching(/-12-25$/), closed: false, ranges: [{ start: '09:00', end: '17:00' }] }],
  });
});

test('a country without data notes that holidays are not applied', async () => {
  await openGlobalSchedule(await server.createAccount(), { holidayCountry: 'ATA' });

  expect(await screen.findByRole('alert', { name: /^Holidays not applied/ })).toBeOnTheScreen();
});

test('the editor does not start from the cached schedule when its fetch fails', async () => {
  const device = await renderApp({ account: await server.createAccount(), path: '/availability' });
  await screen.findByText('Mon – Fri');
  device.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await pressButton(/^Global schedule/);

  expect(await screen.findByRole('heading', { name: 'Can’t reach the server' })).toBeOnTheScreen();
  expect(screen.queryByText('Weekly hours')).not.toBeOnTheScreen();
});

test('a new schedule is listed', async () => {
  await renderApp({ account: await server.createAccount(), path: '/availability' });

  await pressButton('Add a schedule');
  await typeText('Name', 'Short week');
  await closeWeekday('Monday');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Short week.*Tue – Fri 09:00 – 17:00$/ })).toBeOnTheScreen();
});

test('a schedule that a meeting type uses cannot be deleted', async () => {
  const account = await server.createAccount();
  const { id } = await createEmptySchedule(account);
  await createMeetingType(account, { scheduleId: id });

  await renderApp({ account, path: `/schedules/${id}` });

  expect(await screen.findByRole('button', { name: 'Delete schedule' })).toBeDisabled();
});

test('an unused custom schedule is deleted after a confirmation', async () => {
  const account = await server.createAccount();
  await createEmptySchedule(account);
  const device = await renderApp({ account, path: '/availability' });

  await pressButton(/^Evenings/);
  await pressButton('Delete schedule');

  await screen.findByText('For a meeting type that needs its own hours.');
  expect(device.state.confirmations).toMatchObject([{ title: 'Delete “Evenings”?' }]);
});

describe('calendar feeds', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openWithFeeds(fileNames, path = '/calendar-feeds') {
    const account = await server.createAccount();
    for (const fileName of fileNames)
      await account.call(endpoints.addCalendarFeed, { body: { url: `https://calendar.example.com/${fileName}` } });
    return renderApp({ account, path });
  }

  async function addFeed(url) {
    await pressButton('Add calendar');
    await typeText('Calendar address', url);
    await pressButton('Add');
  }

  test('an added feed shows its host name, its busy block count and its skipped events', async () => {
    await openWithFeeds([]);

    await addFeed(' webcal://calendar.example.com/skipped-events.ics ');

    expect(await screen.findByText('calendar.example.com')).toBeOnTheScreen();
    expect(screen.getByText(/^36\d busy times · last synced /)).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /^We skipped 2 events/ })).toBeOnTheScreen();
  });

  test('a failed sync names its cause', async () => {
    await openWithFeeds(['login.ics']);

    await pressButton('Sync now');

    expect(await screen.findByText('Calendar not synced')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /^This address opens a web page/ })).toBeOnTheScreen();
  });

  test('a feed that was already added is an error beside the address', async () => {
    await openWithFeeds(['daily.ics']);

    await addFeed('https://calendar.example.com/daily.ics');

    expect(await screen.findByRole('alert', { name: 'You have already added this calendar.' })).toBeOnTheScreen();
  });

  test('a feed is removed after a confirmation', async () => {
    const device = await openWithFeeds(['daily.ics']);

    await pressButton('Remove');

    expect(await screen.findByText('No calendars yet')).toBeOnTheScreen();
    expect(device.state.confirmations).toMatchObject([{ title: 'Remove the calendar from calendar.example.com?' }]);
  });

  test('with five feeds, adding is disabled with its reason', async () => {
    await openWithFeeds([1, 2, 3, 4, 5].map((feedNumber) => `login.ics?feed=${feedNumber}`));

    expect(await screen.findByRole('button', { name: 'Add calendar' })).toBeDisabled();
    expect(screen.getByText('You can have up to 5 calendars. Remove one to add another.')).toBeOnTheScreen();
  });

  test('a feed that has failed for a day shows a banner on the Agenda, which opens the feeds', async () => {
    const getRealNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 25 * HOUR_MS);
    await openWithFeeds(['login.ics'], '/');
    await screen.findByRole('alert', { name: /^A calendar stopped syncing/ });

    await pressButton('Fix');

    expect(await screen.findByText('Not syncing')).toBeOnTheScreen();
  });

  test('a feed that has just failed shows no banner on the Agenda', async () => {
    await openWithFeeds(['login.ics'], '/');
    await screen.findByText('No bookings yet');

    await openTab('Availability');

    await screen.findByText('1 calendar isn’t syncing');
    expect(screen.queryByText(/^A calendar stopped syncing/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('why a time is closed', () => {
  test('each run of times shows its reason', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { bufferAfterMin: 10 });
    const start = server.getNextMondayAt('09:00');
    await createBooking(server, meetingType, start);
    await account.call(endpoints.addCalendarFeed, { body: { url: 'https://calendar.example.com/daily.ics' } });

    await renderApp({ account, path: `/why-closed?meetingTypeId=${meetingType.id}&date=${start.slice(0, 10)}` });

    const times = await screen.findAllByText(/^\d\d:\d\d/);
    const reasons = screen.getAllByText(/^(Outside|Overlaps|Too|Free|You’re)/);
    expect(times.map(({ props }, index) => [props.children, reasons[index].props.children])).toEqual([
      ['00:00 to 08:00', 'Outside the schedule’s hours'],
      ['09:00', 'Overlaps a booking'],
      ['10:00', 'Too close to a booking or busy time, because of a buffer'],
      ['11:00, 12:00', 'Free to book'],
      ['13:00', 'Too close to a booking or busy time, because of a buffer'],
      ['14:00', 'You’re busy in your reverse calendar'],
      ['15:00, 16:00', 'Free to book'],
      ['17:00 to 23:00', 'Outside the schedule’s hours'],
    ]);
  });

  test('a booking that is opened from it has a Close button that returns to it', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account);
    const start = server.getNextMondayAt('09:00');
    await createBooking(server, meetingType, start);
    await renderApp({ account, path: `/why-closed?meetingTypeId=${meetingType.id}&date=${start.slice(0, 10)}` });
    await pressButton('09:00, Overlaps a booking');
    await screen.findByText('Confirmed');

    await pressButton('Close');

    expect(await screen.findByText('Overlaps a booking')).toBeOnTheScreen();
  });

  test('another day and meeting type can be chosen', async () => {
    const account = await server.createAccount();
    const { id } = await createMeetingType(account);
    await createMeetingType(account, { name: 'Same day', horizonDays: 1 });
    const sunday = server.getNextMondayAt('00:00', 6).slice(0, 10);
    await renderApp({ account, path: `/why-closed?meetingTypeId=${id}&date=${sunday}` });

    await pressButton('Next day');
    await pressButton(/^Meeting type,/);
    await pressButton(/^Same day/, 'radio');

    expect(await screen.findByText('Too far ahead: people can book up to 1 day ahead')).toBeOnTheScreen();
  });
});
