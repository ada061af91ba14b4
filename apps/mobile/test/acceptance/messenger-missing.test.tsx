import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, server } from '../support/render-app';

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
