import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, server, typeText } from './support/render-app';

async function openFeeds(fileNames) {
  const account = await server.createAccount();
  for (const fileName of fileNames)
    await account.call(endpoints.addCalendarFeed, { body: { url: `https://calendar.example.com/${fileName}` } });
  return renderApp({ account, path: '/calendar-feeds' });
}

async function addFeed(url) {
  await pressButton('Add calendar');
  await typeText('Calendar address', url);
  await pressButton('Add');
}

test('an added feed shows its host name, its busy block count and its skipped events', async () => {
  await openFeeds([]);

  await addFeed(' webcal://calendar.example.com/skipped-events.ics ');

  expect(await screen.findByText('calendar.example.com')).toBeOnTheScreen();
  expect(screen.getByText(/^36\d busy times · last synced /)).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /^We skipped 2 events/ })).toBeOnTheScreen();
});

test('a failed sync names its cause', async () => {
  await openFeeds(['login.ics']);

  await pressButton('Sync now');

  expect(await screen.findByText('Calendar not synced')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /^This address opens a web page/ })).toBeOnTheScreen();
});

test('a feed that was already added is an error beside the address', async () => {
  await openFeeds(['daily.ics']);

  await addFeed('https://calendar.example.com/daily.ics');

  expect(await screen.findByRole('alert', { name: 'You have already added this calendar.' })).toBeOnTheScreen();
});

test('a feed is removed after a confirmation', async () => {
  const device = await openFeeds(['daily.ics']);

  await pressButton('Remove');

  expect(await screen.findByText('No calendars yet')).toBeOnTheScreen();
  expect(device.state.confirmations).toMatchObject([{ title: 'Remove the calendar from calendar.example.com?' }]);
});

test('with five feeds, adding is disabled with its reason', async () => {
  await openFeeds([1, 2, 3, 4, 5].map((feedNumber) => `login.ics?feed=${feedNumber}`));

  expect(await screen.findByRole('button', { name: 'Add calendar' })).toBeDisabled();
  expect(screen.getByText('You can have up to 5 calendars. Remove one to add another.')).toBeOnTheScreen();
});
