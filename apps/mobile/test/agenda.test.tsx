import { endpoints } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createBookings,
  createHostWithBookings,
  createTeamWithBookings,
  findRow,
  listRowNames,
  pullToRefresh,
} from './support/agenda';
import { readStoredText, waitUntilStored } from './support/device-events';
import {
  closeAppAfterCaching,
  createBooking,
  createMeetingType,
  openTab,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

afterEach(() => jest.restoreAllMocks());

async function createAccountWithBooking(invitee) {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, {
    location: { kind: 'video', value: 'https://meet.example.com/a' },
  });
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), invitee);
  return account;
}

test('a row shows the invitee’s local time when it differs', async () => {
  await renderApp({ account: await createAccountWithBooking({ timeZone: 'Asia/Tokyo' }) });

  expect(await screen.findByText('Consultation · 19:00 in Tokyo')).toBeOnTheScreen();
});

test('Join on the next meeting opens its video link', async () => {
  const device = await renderApp({ account: await createAccountWithBooking() });

  await pressButton('Join');

  expect(device.state.openedUrls).toEqual(['https://meet.example.com/a']);
});

test('the Past filter has its own empty state', async () => {
  await renderApp({ account: await createAccountWithBooking() });

  await pressButton('Past', 'radio');

  expect(await screen.findByText('No past meetings')).toBeOnTheScreen();
});

test('a booking opens after a cold start without a network', async () => {
  const device = await renderApp({ account: await createAccountWithBooking() });
  await closeAppAfterCaching(device, 'Mei Tanaka');
  device.setOnline(false);
  await renderApp({ device });

  await pressButton(/^Mei Tanaka, 10:00/);

  expect(await screen.findByText('Consultation with Mei Tanaka')).toBeOnTheScreen();
});

describe('a booking made on the public page', () => {
  test.each([
    ['after a pull', pullToRefresh],
    ['on a return to the tab', () => openTab('Settings').then(() => openTab('Agenda'))],
  ])('appears %s', async (_title, refreshAgenda) => {
    const account = await createAccountWithBooking();
    await renderApp({ account });
    await findRow('Mei Tanaka');
    await createBookings(account, { '12:00': 'Olena Koval' });

    await refreshAgenda();

    await waitFor(() => expect(listRowNames()).toEqual(['Mei Tanaka', 'Olena Koval']));
  });

  test('becomes an admin’s next meeting after a pull', async () => {
    const { admin } = await createTeamWithBookings();
    await renderApp({ account: admin });
    await screen.findByLabelText('Next meeting: Olena Koval');
    await createBookings(admin, { '09:00': 'Tom Becker' });

    pullToRefresh();

    expect(await screen.findByLabelText('Next meeting: Tom Becker')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function renderSearchableAgenda() {
    const { account } = await createHostWithBookings({ '10:00': 'Zoë Laurent', '11:00': 'Daniel Reyes' });
    await createBookings(account, { '12:00': 'Olena Koval' }, { name: 'Portfolio check' });
    const device = await renderApp({ account });
    await findRow('Olena Koval');
    await pressButton('Search');
    return device;
  }

  test.each([
    [' ZOE ', 'Zoë Laurent'],
    ['portfolio', 'Olena Koval'],
  ])('"%s" finds only %s', async (text, expectedName) => {
    await renderSearchableAgenda();

    await typeText('Search bookings', text);

    await waitFor(() => expect(listRowNames()).toEqual([expectedName]));
  });

  test('keeps the previous results while its request is pending', async () => {
    const device = await renderSearchableAgenda();
    const { fetch } = device;
    let sendSearch;
    device.fetch = async (url, init) => {
      if (url.includes('search=nobody')) await new Promise((resolve) => (sendSearch = resolve));
      return fetch(url, init);
    };

    await typeText('Search bookings', 'nobody');

    await waitFor(() => expect(sendSearch).toBeDefined());
    expect(listRowNames()).toEqual(['Daniel Reyes', 'Olena Koval', 'Zoë Laurent']);
    sendSearch();
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('uses the cached list while offline', async () => {
    const device = await renderSearchableAgenda();
    device.setOnline(false);

    await typeText('Search bookings', 'zoe');

    await waitFor(() => expect(listRowNames()).toEqual(['Zoë Laurent']));
  });
});

describe('host filter', () => {
  async function closeAppFilteredByMember({ admin, member }) {
    const device = await renderApp({ account: admin });
    await pressButton('Filter by host');
    await pressButton(/^Rina Shah/, 'radio');
    await waitFor(() => expect(listRowNames()).toEqual(['Mei Tanaka']));
    await closeAppAfterCaching(device, `{"hostId":"${member.id}"}`);
    return device;
  }

  test('an admin’s next meeting is their own', async () => {
    const { admin } = await createTeamWithBookings();

    await renderApp({ account: admin });

    expect(await screen.findByLabelText('Next meeting: Olena Koval')).toBeOnTheScreen();
  });

  test('is remembered after a cold start', async () => {
    const device = await closeAppFilteredByMember(await createTeamWithBookings());

    await renderApp({ device });

    expect(await screen.findByText('Hosted by Rina Shah')).toBeOnTheScreen();
    await waitFor(() => expect(listRowNames()).toEqual(['Mei Tanaka']));
  });

  test.each([
    [
      'the host has left',
      ({ member }) => member.call(endpoints.leaveOrganization, { body: { reassignToId: null } }),
      ['Daniel Reyes', 'Olena Koval'],
    ],
    [
      'the role is lost',
      ({ owner, admin }) =>
        owner.call(endpoints.changeMemberRole, { params: { id: admin.id }, body: { role: 'member' } }),
      ['Olena Koval'],
    ],
  ])('is forgotten when %s', async (_title, changeTeam, expectedNames) => {
    const team = await createTeamWithBookings();
    const device = await closeAppFilteredByMember(team);
    await changeTeam(team);
    // The restored queries are refetched only once they are stale.
    const getNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getNow() + MINUTE_MS);

    await renderApp({ device });

    await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
    await waitFor(() => expect(readStoredText(device)).not.toContain(`"hostId":"${team.member.id}"`));
  });
});

describe('cache', () => {
  test('a 503 keeps the cached bookings and shows the retry toast', async () => {
    const device = await renderApp({ account: await createAccountWithBooking() });
    await findRow('Mei Tanaka');
    device.fetch = async () => ({ status: 503, text: async () => 'Service Unavailable' });

    pullToRefresh();

    expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Mei Tanaka']);
  });

  test('one account’s bookings never show under the next account on the phone', async () => {
    const firstAccount = await createAccountWithBooking();
    const secondAccount = await server.createAccount({ password: 'correct horse battery' });
    const device = await renderApp({ account: firstAccount });
    await waitUntilStored(device, 'Mei Tanaka');
    await firstAccount.call(endpoints.signOut);
    pullToRefresh();
    await typeText('Email', secondAccount.email);
    await typeText('Password', 'correct horse battery');
    // Without a response for the list, only a cache could supply rows.
    const { fetch } = device;
    device.fetch = (url, init) => (url.includes('/bookings') ? Promise.reject(new TypeError()) : fetch(url, init));

    await pressButton('Sign in');

    await screen.findByRole('radio', { name: 'Upcoming' });
    expect(listRowNames()).toEqual([]);
    expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
    expect(readStoredText(device)).not.toContain('Mei Tanaka');
  });
});
