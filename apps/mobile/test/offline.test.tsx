import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { pullToRefresh } from './support/agenda';
import { waitUntilStored } from './support/device-events';
import {
  closeAppAfterCaching,
  createBooking,
  createDevice,
  createMeetingType,
  openTab,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

async function restartOffline(account, cachedText) {
  const device = await renderApp({ account });
  await closeAppAfterCaching(device, cachedText);
  device.setOnline(false);
  return renderApp({ device });
}

async function createAccountWithClient() {
  const account = await server.createAccount();
  await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', phone: { number: '+12025550123' } } });
  return account;
}

test('meeting types open offline although their tab was never opened', async () => {
  const account = await server.createAccount();
  await createMeetingType(account, { name: 'Portfolio review' });
  await restartOffline(account, 'Portfolio review');

  await openTab('Meeting types');

  expect(await screen.findByText('Portfolio review')).toBeOnTheScreen();
});

test('the last of 1,000 clients can be found offline', async () => {
  const account = await server.createAccount();
  const contacts = Array.from({ length: 999 }, (_, index) => ({ name: `Ann ${index}`, email: `${index}@example.com` }));
  await account.call(endpoints.importClients, {
    body: { contacts: [...contacts, { name: 'Zoë Ziegler', email: 'z@example.com' }] },
  });
  await restartOffline(account, 'Zoë Ziegler');
  await openTab('Clients');

  await typeText('Name, email or phone', 'zoe');

  expect(await screen.findByText('Zoë Ziegler')).toBeOnTheScreen();
});

test('a client’s messenger buttons work offline', async () => {
  const device = await restartOffline(await createAccountWithClient(), 'Mei Tanaka');
  device.state.installedUrlSchemes.push('whatsapp');
  await openTab('Clients');
  await pressButton(/^Mei Tanaka/);

  await pressButton('WhatsApp');

  expect(device.state.openedUrls).toEqual(['whatsapp://send?phone=12025550123']);
});

test('the notes of a client who was opened before are readable offline', async () => {
  const account = await server.createAccount();
  await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', notes: 'Prefers mornings.' } });
  const device = await renderApp({ account, path: '/clients' });
  await pressButton(/^Mei Tanaka/);
  await closeAppAfterCaching(device, 'Prefers mornings.');
  device.setOnline(false);
  await renderApp({ device, path: '/clients' });

  await pressButton(/^Mei Tanaka/);

  expect(await screen.findByText('Prefers mornings.')).toBeOnTheScreen();
});

test('a client’s upcoming booking is listed offline', async () => {
  const account = await server.createAccount();
  await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
  const device = await renderApp({ account, path: '/clients' });
  await screen.findByText('Mei Tanaka');
  await waitUntilStored(device, 'meetingTypeName');
  device.setOnline(false);

  await pressButton(/^Mei Tanaka, Next/);

  expect(await screen.findByLabelText(/^Consultation, .*10:00, Upcoming$/)).toBeOnTheScreen();
});

test('a 503 keeps the cached clients and offers a retry', async () => {
  const device = await createDevice(await createAccountWithClient());
  await renderApp({ device, path: '/clients' });
  await screen.findByText('Mei Tanaka');
  jest.spyOn(device, 'fetch').mockResolvedValue({ status: 503, text: async () => 'Service Unavailable' });

  pullToRefresh();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Mei Tanaka')).toBeOnTheScreen();
});
