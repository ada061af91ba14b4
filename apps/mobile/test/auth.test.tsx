import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import {
  createBooking,
  createDevice,
  createMeetingType,
  pressButton,
  renderApp,
  server,
  typeText,
} from './support/render-app';

const PASSWORD = 'correct horse';

async function signIn(email, password) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('a wrong password is an error beside its field', async () => {
  const { email } = await server.createAccount({ password: PASSWORD });
  await renderApp();

  await signIn(email, 'wrong password');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

test('a wrong code is an error beside its field', async () => {
  await renderApp({ path: `/enter-code?purpose=sign_in&email=${server.createEmailAddress()}` });

  await typeText('6-digit code', '123456');

  expect(await screen.findByRole('alert', { name: 'That code is wrong or has expired.' })).toBeOnTheScreen();
});

test('an unreachable server is named on the sign-in screen', async () => {
  const device = await renderApp();
  device.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await signIn('sofia@example.com', PASSWORD);

  expect(await screen.findByText('Can’t reach sign-in, try again.')).toBeOnTheScreen();
});

test('a link that is opened while signed out opens after the sign-in', async () => {
  const account = await server.createAccount({ password: PASSWORD });
  const booking = await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
  await renderApp({ path: `/bookings/${booking.id}` });

  await signIn(account.email, PASSWORD);

  expect(await screen.findByText('Consultation with Mei Tanaka')).toBeOnTheScreen();
});

test('a magic link signs in from a cold start', async () => {
  const { email } = await server.createAccount();
  await server.call(endpoints.requestVerification, { body: { email } });
  const { token } = await server.waitForVerification(email);

  await renderApp({ path: `/magic-link?token=${token}` });

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

test('an unknown magic link shows that it has expired', async () => {
  await renderApp({ path: '/magic-link?token=unknown' });

  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

test('a forgotten password is replaced with an emailed code', async () => {
  const { email } = await server.createAccount({ password: PASSWORD });
  await renderApp();

  await pressButton('Forgot it?');
  await typeText('Your email', email);
  await pressButton('Send code');
  await typeText('6-digit code', (await server.waitForVerification(email)).code);
  await typeText('New password', 'battery staple');
  await pressButton('Save and sign in');

  await screen.findByText('No bookings yet');
  expect(
    (await server.send(endpoints.signInWithPassword, { body: { email, password: 'battery staple' } })).status,
  ).toBe(200);
});

test('a session that the server has ended returns to the sign-in screen', async () => {
  const account = await server.createAccount();
  await account.call(endpoints.signOut);

  await renderApp({ account });

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('Retry on the crash screen opens the app again', async () => {
  const device = await createDevice(await server.createAccount());
  const getLocale = jest.spyOn(device, 'getLocale').mockImplementation(() => {
    throw new Error('locale unavailable');
  });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ device });
  await screen.findByText('Something went wrong');
  getLocale.mockRestore();
  logError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  expect(device.state.reportedErrors).toContainEqual(new Error('locale unavailable'));
});
