import { createOpenPoll, voteAs } from '../../apps/server/test/support/dev-server-polls';
import {
  captureScreen,
  createBooking,
  createMeetingType,
  getControl,
  getField,
  openApp,
  server,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support/fixtures';

test('results and editor of a poll with votes', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/meeting-types');
  await getControl(page, /^Spring planning/).click();
  await captureScreen(page, 'polls/results', 'Most votes');
  await page
    .getByRole('button', { name: /^See who voted/ })
    .first()
    .click();
  await captureScreen(page, 'polls/voters', '@example.com');
  await getControl(page, 'Close').click();
  await getControl(page, 'Edit').click();
  await getControl(page, /^Closing date/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'polls/editor-with-votes', 'Times to vote on');
});

test('a poll without times', async ({ page }) => {
  await openApp(page, await server.createAccount({ timeZone: 'Europe/Berlin' }), '/meeting-types/new');
  await getField(page, 'Name').fill('Team offsite');
  await getControl(page, 'Poll', 'radio').click();
  await getControl(page, 'Save').click();
  await captureScreen(page, 'polls/editor-error', 'Add at least one time');
});

test('results that fail to load', async ({ page }) => {
  const host = await server.createAccount();
  const { poll } = await createOpenPoll(server, host);
  await page.route('**/poll', (route) => route.abort());
  await openApp(page, host, `/polls/${poll.id}`);
  await captureScreen(page, 'polls/results-error', 'Retry');
});

test('a new poll, from its editor to closing it without votes', async ({ page }) => {
  await openApp(page, await server.createAccount({ timeZone: 'Europe/Berlin' }), '/meeting-types');
  await getControl(page, 'Create meeting type').click();
  await getField(page, 'Name').fill('Team offsite');
  await getControl(page, 'Poll', 'radio').click();
  await getControl(page, 'Suggest free times').click();
  await getControl(page, /^Option 5 date/).waitFor();
  await captureScreen(page, 'polls/editor', 'Times to vote on');
  await getControl(page, 'Save').click();
  await getControl(page, /^Team offsite/).click();
  await page.getByText('Poll created').first().waitFor();
  await page.reload();
  await captureScreen(page, 'polls/no-votes', 'No votes yet');
  await getControl(page, 'Close poll without a meeting').click();
  await captureScreen(page, 'polls/closed', 'Nobody voted');
});

test('confirming a long poll on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const host = await server.createAccount();
  const name = 'Quarterly planning with the international leadership team and advisers';
  const { poll, monday, tuesday } = await createOpenPoll(server, host, { name });
  for (const voterName of ['Amara', 'Bruno', 'Chloé', 'Daniel', 'Elif', 'Farid', 'Greta', 'Hiro'])
    await voteAs(server, poll, voterName, [monday]);
  await voteAs(server, poll, 'Mei Tanaka', [monday, tuesday]);
  await createBooking(server, await createMeetingType(host), monday, { email: server.createEmailAddress() });
  await openApp(page, host, `/polls/${poll.id}`);
  await captureScreen(page, 'polls/results-small', 'You’re busy');
  await getControl(page, /^Confirm Tue/).click();
  await page.getByText('Closed · meeting booked').waitFor();
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreen(page, 'polls/confirmed', 'View booking');
});
