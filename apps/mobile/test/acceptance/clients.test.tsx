import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { closeAppAfterCaching, openTab, pressButton, renderApp, server } from '../support/render-app';

describe('Messenger missing', () => {
  test('tapping WhatsApp on a phone without it says that it is not installed', async () => {
    const account = await server.createAccount();
    await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', phone: { number: '+12025550123' } } });
    await renderApp({ account });
    await openTab('Clients');
    await pressButton(/^Mei Tanaka/);

    await pressButton('WhatsApp');

    expect(await screen.findByText('WhatsApp is not installed')).toBeOnTheScreen();
  });
});

describe('Offline', () => {
  async function startInAirplaneMode() {
    const account = await server.createAccount();
    await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka' } });
    const device = await renderApp({ account });
    await closeAppAfterCaching(device, 'Mei Tanaka');
    device.setOnline(false);
    await renderApp({ device });
  }

  test('Clients shows the cached list and the offline banner', async () => {
    await startInAirplaneMode();

    await openTab('Clients');

    expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · showing what was saved/)).toBeOnTheScreen();
  });

  test('tapping Add shows the offline toast instead of the editor', async () => {
    await startInAirplaneMode();
    await openTab('Clients');

    await pressButton('Add client');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});
