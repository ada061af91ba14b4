import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';
import { createOpenPoll, findPreviewTimes, formatLongDate, pressOutputButton } from './support/sharing';

const OUTPUT_LABELS = ['Copy link', 'Share link', 'QR code', 'Email', 'PDF'];

function openShareScreen(account, meetingType) {
  return renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
}

async function openNewShareScreen(settings) {
  const account = await server.createAccount();
  return openShareScreen(account, await createMeetingType(account, settings));
}

function listEnabledOutputs() {
  return OUTPUT_LABELS.filter((name) => screen.queryByRole('button', { name, disabled: false }));
}

test('the copied link of a secret type opens its page without the secret token', async () => {
  const device = await openNewShareScreen({ secret: true });

  await pressOutputButton('Copy link');

  await screen.findByText('Link copied');
  expect(device.state.clipboardText).toMatch(/\/s\/[\w-]+$/);
  expect(await (await fetch(device.state.clipboardText)).text()).toContain('Consultation');
});

test('Share link passes the share link to the system share sheet', async () => {
  const device = await openNewShareScreen();

  await pressOutputButton('Share link');

  await waitFor(() => expect(device.state.sharedUrls).toEqual([expect.stringMatching(/\/s\/[\w-]+$/)]));
});

test('the preview lists only the chosen dates', async () => {
  const monday = server.getNextMondayAt('09:00');
  await openNewShareScreen();
  await pressButton(/^Dates/);
  if (!screen.queryByRole('button', { name: formatLongDate(monday) })) await pressButton('Next month');
  await pressButton(formatLongDate(monday));

  await pressButton('Show 1 day');

  expect(await screen.findByText('8 free slots')).toBeOnTheScreen();
});

test('a range without a free slot says so and disables every output', async () => {
  await openNewShareScreen({ minNoticeMin: 20 * 24 * 60 });

  await screen.findByText('No free slots on these dates');

  expect(listEnabledOutputs()).toEqual([]);
});

test('an inactive type says so and disables every output', async () => {
  await openNewShareScreen({ active: false });

  await screen.findByText('This meeting type is off');

  expect(listEnabledOutputs()).toEqual([]);
});

test('a poll shares its candidates, including one outside the schedule', async () => {
  const account = await server.createAccount();

  await openShareScreen(account, await createOpenPoll(account));

  expect(await findPreviewTimes(server.getNextMondayAt('10:00', 1))).toEqual(['10:00', '20:00']);
  expect(listEnabledOutputs()).toEqual(OUTPUT_LABELS);
});

test('a closed poll says so and disables every output', async () => {
  const account = await server.createAccount();
  const poll = await createOpenPoll(account);
  await account.call(endpoints.closePoll, { params: { id: poll.id } });

  await openShareScreen(account, poll);

  await screen.findByText('This poll is closed');
  expect(listEnabledOutputs()).toEqual([]);
});

test('a failed PDF download is shown', async () => {
  const device = await openNewShareScreen();
  device.shareRemotePdf = () => Promise.reject(new Error('PDF download failed with status=429'));

  await pressOutputButton('PDF');

  expect(await screen.findByText('Couldn’t get the PDF')).toBeOnTheScreen();
});

test('typed addresses and a picked client each get the email with the message', async () => {
  const account = await server.createAccount();
  const addresses = ['ana', 'ben', 'mei'].map(server.createEmailAddress);
  await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', email: addresses[2] } });
  await openShareScreen(account, await createMeetingType(account));
  await pressOutputButton('Email');
  await typeText('Email addresses', `${addresses[0].toUpperCase()},\r\n ${addresses[1]}`);
  await pressButton('Add a client');
  await pressButton(/^Mei Tanaka/);
  await typeText('Message', 'Mornings suit me best.');

  await pressButton('Send');

  await screen.findByText('Sent to 3 people');
  for (const address of addresses)
    expect((await server.waitForEmail(address)).text).toContain('Mornings suit me best.');
});

test('an invalid address is named beside the field, and the input stays', async () => {
  await openNewShareScreen();
  await pressOutputButton('Email');
  await typeText('Email addresses', 'ana@example.com ben@example');

  await pressButton('Send');

  expect(await screen.findByRole('alert', { name: '“ben@example” isn’t an email address.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('ana@example.com ben@example');
});
