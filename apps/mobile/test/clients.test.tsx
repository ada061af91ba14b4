import { endpoints } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTeamWithBookings, selectRows } from './support/agenda';
import { waitUntilStored } from './support/device-events';
import {
  createBooking,
  createDevice,
  createMeetingType,
  openTab,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

async function createAccountWithClient(client) {
  const account = await server.createAccount();
  const { id } = await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', ...client } });
  return { account, path: `/clients/${id}` };
}

async function createAccountWithBookedClient() {
  const account = await server.createAccount();
  await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
  return { account, path: '/clients' };
}

async function listStoredClients(account) {
  return (await account.call(endpoints.listClients, { query: {} })).items;
}

async function openContactImport(account, contacts) {
  const device = await createDevice(account);
  device.state.contacts = contacts;
  await renderApp({ device, path: '/clients' });
  await pressButton('Import contacts');
  return device;
}

function buildContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name: `Contact ${index}`,
    email: `contact${index}@example.com`,
    phone: null,
  }));
}

function countListRequests(fetchSpy) {
  return fetchSpy.mock.calls.filter(([url]) => new URL(url).pathname === '/api/v1/clients').length;
}

describe('list', () => {
  /** Loads two pages of clients, then cancels the first client's only booking in the agenda. */
  async function cancelBookingOfLongList() {
    const account = await server.createAccount();
    await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'), {
      name: 'Aiko Mori',
    });
    await account.call(endpoints.importClients, { body: { contacts: buildContacts(300) } });
    const device = await createDevice(account);
    const fetchSpy = jest.spyOn(device, 'fetch');
    await renderApp({ device });
    await waitUntilStored(device, 'Contact 99"');
    await selectRows('Aiko Mori');
    await pressButton('Cancel');
    await pressButton('Cancel 1 meeting');
    await screen.findByText('1 cancelled');
    return fetchSpy;
  }

  test('a booking change does not download a hidden list of several pages again', async () => {
    const fetchSpy = await cancelBookingOfLongList();

    expect(countListRequests(fetchSpy)).toBe(2);
  });

  test('a list of several pages reflects a booking change once it is shown', async () => {
    await cancelBookingOfLongList();

    await openTab('Clients');

    expect(await screen.findByLabelText('Aiko Mori, No meetings yet')).toBeOnTheScreen();
  });

  test('a client who booked on the public page appears on a return to the tab', async () => {
    const account = await server.createAccount();
    await renderApp({ account, path: '/clients' });
    await screen.findByText('No clients yet');
    await openTab('Settings');
    await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));

    await openTab('Clients');

    expect(await screen.findByLabelText(/^Mei Tanaka, Next: /)).toBeOnTheScreen();
  });

  test('in an organization, only a personal client has the Personal badge', async () => {
    const { account } = await createAccountWithClient();
    await account.call(endpoints.createOrganization, { body: { name: 'Harbor Studio' } });
    await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', scope: 'organization' } });

    await renderApp({ account, path: '/clients' });

    expect(await screen.findAllByText('Personal')).toHaveLength(1);
  });

  test('an admin’s list names the owner of each teammate’s client', async () => {
    const { admin } = await createTeamWithBookings();

    await renderApp({ account: admin, path: '/clients' });

    expect(await screen.findByRole('button', { name: /^Mei Tanaka, .*, Rina’s$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Olena Koval, .*12:00$/ })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('a local number is stored as E.164 for the chosen country', async () => {
    const account = await server.createAccount();
    await renderApp({ account, path: '/clients' });
    await pressButton('Add client');
    await typeText('Name', 'Jonas Berg');
    await typeText('Phone', '(030) 123 456 78');
    await pressButton('Country code, United Kingdom +44');
    await typeText('Country or code', 'germ');
    await pressButton('Germany, +49');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Jonas Berg, No meetings yet' });
    expect(await listStoredClients(account)).toMatchObject([{ phoneE164: '+493012345678' }]);
  });

  test('a duplicate email shows its error beside the field and keeps the input', async () => {
    const { account } = await createAccountWithClient({ email: 'mei@example.com' });
    await renderApp({ account, path: '/clients/new' });
    await typeText('Name', 'Mei T.');
    await typeText('Email', ' MEI@example.com');

    await pressButton('Save');

    await waitFor(() =>
      expect(screen.getByRole('alert', { name: 'Mei Tanaka already has this email address.' })).toBeOnTheScreen(),
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei T.');
  });

  test('it starts from the notes that were changed elsewhere', async () => {
    const { account, path } = await createAccountWithClient({ notes: 'Call first.' });
    const [{ id }] = await listStoredClients(account);
    await renderApp({ account, path });
    await screen.findByText('Call first.');
    await account.call(endpoints.updateClient, { params: { id }, body: { name: 'Mei Tanaka', notes: 'Email first.' } });

    await pressButton('Edit');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Email first.');
  });

  test('a rename updates the list without downloading it again', async () => {
    const device = await createDevice((await createAccountWithClient()).account);
    const fetchSpy = jest.spyOn(device, 'fetch');
    await renderApp({ device, path: '/clients' });
    await pressButton(/^Mei Tanaka/);
    await pressButton('Edit');
    await typeText('Name', 'Mei Sato');

    await pressButton('Save');

    expect(await screen.findByLabelText('Mei Sato, No meetings yet', { includeHiddenElements: true })).toBeTruthy();
    expect(countListRequests(fetchSpy)).toBe(1);
  });

  test('deleting a client warns about their upcoming bookings and returns to the list', async () => {
    const device = await renderApp(await createAccountWithBookedClient());
    await pressButton(/^Mei Tanaka/);
    await pressButton('Edit');

    await pressButton('Delete client');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
    expect(device.state.confirmations).toMatchObject([
      { title: 'Delete Mei Tanaka?', message: expect.stringContaining('1 upcoming booking, which won’t be cancelled') },
    ]);
  });
});

describe('detail', () => {
  test.each([
    ['WhatsApp', 'whatsapp://send?phone=12025550123'],
    ['Viber', 'viber://chat?number=%2B12025550123'],
    ['Email', 'mailto:mei%3Fcc%3Dx@example.com'],
    ['Call Mei Tanaka', 'tel:+12025550123'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const client = { email: 'mei?cc=x@example.com', phone: { number: '+1 202 555 0123' } };
    const device = await renderApp(await createAccountWithClient(client));
    device.state.installedUrlSchemes.push('whatsapp', 'viber');

    await pressButton(label);

    expect(device.state.openedUrls).toEqual([expectedUrl]);
  });

  test('without a phone number a messenger button offers to add one', async () => {
    await renderApp(await createAccountWithClient());
    await pressButton('Viber');

    await pressButton('Add number');

    expect(await screen.findByLabelText('Phone')).toBeOnTheScreen();
  });

  test('a client that was deleted elsewhere leaves the list once opened', async () => {
    const { account } = await createAccountWithClient();
    const [{ id }] = await listStoredClients(account);
    await renderApp({ account, path: '/clients' });
    await screen.findByText('Mei Tanaka');
    await account.call(endpoints.deleteClient, { params: { id } });

    await pressButton(/^Mei Tanaka/);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(await screen.findByText('No clients yet', { includeHiddenElements: true })).toBeTruthy();
  });

  test('an admin sees which teammate a client belongs to', async () => {
    const { admin, member } = await createTeamWithBookings();
    const [{ id }] = await listStoredClients(member);

    await renderApp({ account: admin, path: `/clients/${id}` });

    expect(await screen.findByText('Rina Shah’s client')).toBeOnTheScreen();
  });

  test('the history loads its next page on request', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { durationMin: 5 });
    const firstStart = Date.parse(server.getNextMondayAt('09:00'));
    for (let index = 0; index < 51; index += 1)
      await createBooking(server, meetingType, new Date(firstStart + index * 5 * MINUTE_MS).toISOString());
    const [{ id }] = await listStoredClients(account);
    await renderApp({ account, path: `/clients/${id}` });

    fireEvent.press(await screen.findByText('Show earlier bookings'));

    expect(await screen.findByText('51')).toBeOnTheScreen();
  });

  test('the history lists the client’s bookings', async () => {
    await renderApp(await createAccountWithBookedClient());

    await pressButton(/^Mei Tanaka/);

    expect(await screen.findByRole('button', { name: /^Consultation, .*10:00, Upcoming$/ })).toBeOnTheScreen();
  });
});

describe('contact import', () => {
  test('only the picked contacts are imported, as personal clients', async () => {
    const account = await server.createAccount();
    await account.call(endpoints.createOrganization, { body: { name: 'Harbor Studio' } });
    await openContactImport(account, buildContacts(2));
    await pressButton(/^Contact 1/, 'checkbox');

    await pressButton('Import 1 contact');

    await screen.findByText('1 client added');
    expect(await listStoredClients(account)).toMatchObject([{ name: 'Contact 1', scope: 'personal' }]);
  });

  test('the result names the contacts of a later batch that were not added, with the reason', async () => {
    const { account } = await createAccountWithClient({ email: 'contact1000@example.com' });
    const voicemail = { id: 'voicemail', name: 'Voicemail', email: null, phone: '121' };
    await openContactImport(account, [...buildContacts(1001), voicemail]);
    await pressButton('Select all');

    await pressButton('Import 1002 contacts');

    await screen.findByText('1000 clients added');
    const entryTexts = screen
      .getAllByText(/^(Voicemail|The phone|Contact 1000|Same)/)
      .map(({ props }) => props.children);
    expect(entryTexts).toEqual(['Voicemail', 'The phone number isn’t valid', 'Contact 1000', 'Same email address']);
  });

  test('a failed import resumes at the failed batch', async () => {
    const device = await openContactImport(await server.createAccount(), buildContacts(1001));
    const { fetch } = device;
    const fetchSpy = jest
      .spyOn(device, 'fetch')
      .mockImplementation((url, init) =>
        init.body?.includes('contact1000@')
          ? Promise.reject(new TypeError('Network request failed'))
          : fetch(url, init),
      );
    await pressButton('Select all');
    await pressButton('Import 1001 contacts');
    await screen.findByText('1000 of 1001 contacts done. Try again to import the rest.');
    fetchSpy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('1001 clients added')).toBeOnTheScreen();
  });

  test('a denied permission offers the system settings', async () => {
    const device = await openContactImport(await server.createAccount(), 'denied');

    await pressButton('Open Settings');

    expect(device.state.openedUrls).toEqual(['app-settings:']);
  });

  test('a phone without contacts offers manual entry', async () => {
    await openContactImport(await server.createAccount(), []);

    await pressButton('Add a client manually');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
});
