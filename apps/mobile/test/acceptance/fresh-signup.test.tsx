import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, server, typeText } from '../support/render-app';

describe('Fresh signup', () => {
  test('a new account sees the empty agenda with a button to create a meeting type', async () => {
    const email = server.createEmailAddress();
    await renderApp();

    await pressButton('Create an account');
    await typeText('Your email', email);
    await pressButton('Send code');
    await typeText('6-digit code', (await server.waitForVerification(email)).code);
    await typeText('Your name', 'Nora Quist');
    await pressButton('Create account');

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create meeting type' })).toBeOnTheScreen();
  });
});
