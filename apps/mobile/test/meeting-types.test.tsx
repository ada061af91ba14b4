import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';

test('a saved meeting type is listed', async () => {
  const account = await server.createAccount();
  await renderApp({ account, path: '/meeting-types' });

  await pressButton('New meeting type');
  await typeText('Name', 'Portfolio review');
  await pressButton('45 minutes');
  await pressButton('Save');

  expect(await screen.findByText(/^45 min · Video/)).toBeOnTheScreen();
  expect((await account.call(endpoints.listMeetingTypes)).items).toMatchObject([
    { name: 'Portfolio review', durationMin: 45 },
  ]);
});

test('a link name that is in use is an error beside its field, and the input stays', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  await renderApp({ account, path: '/meeting-types/new' });

  await typeText('Name', 'Review');
  await typeText('Link name', 'consultation');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Another meeting type already uses this link.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Review');
});

test('leaving a changed form asks first', async () => {
  const device = await renderApp({ account: await server.createAccount(), path: '/meeting-types/new' });
  device.state.confirmationAnswer = false;

  await typeText('Name', 'Review');
  await pressButton('Cancel');

  await waitFor(() => expect(device.state.confirmations).toMatchObject([{ title: 'Discard your changes?' }]));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Review');
});

test('the copy button puts the link on the clipboard', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  const device = await renderApp({ account, path: '/meeting-types' });

  await pressButton('Copy link to Consultation');

  await screen.findByText('Link copied');
  expect(device.state.clipboardText).toBe(meetingType.url);
});
