import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createOpenPoll, voteAs } from '../../server/test/support/dev-server-polls';
import { createBooking, createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';

async function startNewPoll(account) {
  await renderApp({ account, path: '/meeting-types/new' });
  await typeText('Name', 'Planning');
  await pressButton('Poll', 'radio');
}

async function saveNewPoll(account) {
  await pressButton('Save');
  await screen.findByText('Poll created');
  return (await account.call(endpoints.listMeetingTypes)).items[0].poll;
}

async function createPollWithVote() {
  const account = await server.createAccount();
  const { poll, monday } = await createOpenPoll(server, account);
  await voteAs(server, poll, 'Mei Tanaka', [monday]);
  return { account, poll, monday };
}

async function listVoteCounts(account, { id }) {
  return Object.values((await account.call(endpoints.getPollResults, { params: { id } })).voteCounts);
}

test('a picked date and time are read in the viewer’s zone', async () => {
  const account = await server.createAccount({ timeZone: 'Asia/Tokyo' });
  const date = server.getNextMondayAt('00:00').slice(0, 10);
  await startNewPoll(account);

  await pressButton('Add a time');
  await pressButton(/^Option 1 date/);
  await typeText('Date (YYYY-MM-DD)', date);
  await pressButton('Set');
  await pressButton(/^Option 1 time/);
  await typeText('Time (HH:mm)', '18:30');
  await pressButton('Set');

  expect((await saveNewPoll(account)).candidateSlots).toEqual([`${date}T09:30:00.000Z`]);
});

test('suggesting free times adds five candidates', async () => {
  const account = await server.createAccount();
  await startNewPoll(account);

  await pressButton('Suggest free times');

  await screen.findByLabelText(/^Option 5 date/);
  expect((await saveNewPoll(account)).candidateSlots).toHaveLength(5);
});

test('a poll without candidates is an error beside its section', async () => {
  await startNewPoll(await server.createAccount());

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Add at least one time.' })).toBeOnTheScreen();
});

test('removing a candidate with votes asks first', async () => {
  const { account, poll } = await createPollWithVote();
  const device = await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });
  device.state.confirmationAnswer = false;

  await pressButton(/^Remove Mon/);

  await waitFor(() =>
    expect(device.state.confirmations).toMatchObject([{ message: 'Saving then deletes its 1 vote.' }]),
  );
  expect(screen.getByText('1 vote')).toBeOnTheScreen();
});

test('a confirmed removal is saved without a second question', async () => {
  const { account, poll } = await createPollWithVote();
  const device = await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });
  await pressButton(/^Remove Mon/);
  await waitFor(() => expect(screen.queryByText('1 vote')).not.toBeOnTheScreen());

  await pressButton('Save');

  await screen.findByText('Poll saved');
  expect(device.state.confirmations).toHaveLength(1);
});

test('saving does not reopen a poll that was closed while the editor was open', async () => {
  const { account, poll } = await createPollWithVote();
  await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });
  await typeText('Name', 'Autumn planning');
  await account.call(endpoints.closePoll, { params: { id: poll.id } });

  await pressButton('Save');

  await screen.findByText('Poll saved');
  expect((await account.call(endpoints.getPollResults, { params: { id: poll.id } })).status).toBe('closed');
});

describe('a vote that arrives for a removed candidate before the save', () => {
  async function removeCandidateThenVote() {
    const account = await server.createAccount();
    const { poll, monday } = await createOpenPoll(server, account);
    const device = await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });
    await pressButton(/^Remove Mon/);
    await voteAs(server, poll, 'Mei Tanaka', [monday]);
    return { account, poll, device };
  }

  test('is deleted after a confirmation', async () => {
    const { account, poll, device } = await removeCandidateThenVote();

    await pressButton('Save');

    await screen.findByText('Poll saved');
    expect(device.state.confirmations).toMatchObject([{ title: 'Delete 1 vote?' }]);
    expect(await listVoteCounts(account, poll)).toEqual([0, 0]);
  });

  test('returns to the editor with its candidate when the user declines', async () => {
    const { account, poll, device } = await removeCandidateThenVote();
    device.state.confirmationAnswer = false;

    await pressButton('Save');

    expect(await screen.findByText('1 vote')).toBeOnTheScreen();
    expect(await listVoteCounts(account, poll)).toEqual([1, 0, 0]);
  });
});

test('adding a candidate keeps the votes for the others', async () => {
  const { account, poll } = await createPollWithVote();
  await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });

  await pressButton('Add a time');
  await pressButton('Save');

  await screen.findByText('Poll saved');
  expect(await listVoteCounts(account, poll)).toEqual([1, 0, 0, 0]);
});

test('the first vote locks the kind and the duration', async () => {
  const { account, poll } = await createPollWithVote();

  await renderApp({ account, path: `/meeting-types/${poll.id}/edit` });

  expect(await screen.findByRole('radio', { name: 'Group' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: '30 minutes' })).toBeNull();
});

test('a candidate that the host is busy for is flagged and cannot be confirmed', async () => {
  const { account, poll, monday } = await createPollWithVote();
  await createBooking(server, await createMeetingType(account), monday, { email: server.createEmailAddress() });
  await renderApp({ account, path: `/polls/${poll.id}` });

  await pressButton(/^Mon.*You’re busy/, 'radio');

  expect(await screen.findByText('A host is no longer free at this time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('the avatars of a candidate open its voters’ names', async () => {
  const { account, poll } = await createPollWithVote();
  await renderApp({ account, path: `/polls/${poll.id}` });

  await pressButton(/^See who voted for Mon/);

  expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
});

test('a closed poll can still be confirmed', async () => {
  const { account, poll } = await createPollWithVote();
  await renderApp({ account, path: `/polls/${poll.id}` });

  await pressButton('Close poll without a meeting');

  expect(await screen.findByText('Voting closed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Confirm Mon.* for 1 person$/ })).toBeEnabled();
});

test('a confirmed poll opens its booking', async () => {
  const { account, poll, monday } = await createPollWithVote();
  await account.call(endpoints.confirmPoll, { params: { id: poll.id }, body: { start: monday } });
  await renderApp({ account, path: `/polls/${poll.id}` });

  await pressButton('View booking');

  expect(await screen.findByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
});

test('deleting a poll from its results returns to the list', async () => {
  const { account } = await createPollWithVote();
  await renderApp({ account, path: '/meeting-types' });
  await pressButton(/^Planning/);
  await screen.findByText('1 person voted · up to 2 votes each');
  await pressButton('Edit');

  await pressButton('Delete poll');

  expect(await screen.findByText('No meeting types yet')).toBeOnTheScreen();
});
