import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { selectNextMonday } from './support/bookings';
import { createBooking, createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';

test('a caller without an email address is booked and appears in the agenda', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  await renderApp({ account, path: '/bookings/new' });
  await typeText('Name', 'Tom Becker');
  await typeText('Phone', '020 7946 0958');
  await selectNextMonday();
  await pressButton('11:00', 'radio');

  await pressButton(/^Book .*11:00$/);

  expect(await screen.findByRole('button', { name: /^Tom Becker, 11:00/ })).toBeOnTheScreen();
  const { items } = await account.call(endpoints.listBookings, { query: {} });
  expect(items).toMatchObject([{ participants: [{ email: null, phoneE164: '+442079460958' }] }]);
});

test('a given client takes one of the seats that a group has left', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { kind: 'group', maxParticipants: 3 });
  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'));
  const client = await account.call(endpoints.createClient, { body: { name: 'Tom Becker' } });
  await renderApp({ account, path: `/bookings/new?clientId=${client.id}` });
  await selectNextMonday();
  await pressButton('10:00, 2 seats left', 'radio');

  await pressButton(/^Book /);

  await screen.findByText(/^Booked for/);
  const { participants } = await account.call(endpoints.getBooking, { params: { id } });
  expect(participants).toMatchObject([{ name: 'Mei Tanaka' }, { clientId: client.id }]);
});

test('without a meeting type, the screen offers to create one', async () => {
  await renderApp({ account: await server.createAccount(), path: '/bookings/new' });

  expect(await screen.findByText('Nothing to book yet')).toBeOnTheScreen();
});
