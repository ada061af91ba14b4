import { screen } from '@testing-library/react-native';
import {
  closeAppAfterCaching,
  createBooking,
  createMeetingType,
  pressButton,
  renderApp,
  server,
} from './support/render-app';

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
