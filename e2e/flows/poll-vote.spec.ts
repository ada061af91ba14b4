import { endpoints } from '@repo/contracts';
import { createOpenPoll, waitForVoteLink } from '../../apps/server/test/support/dev-server-polls';
import { expect, getControl, getField, server, test } from '../support/fixtures';

test.use({ timezoneId: 'Asia/Tokyo' });

test('a voter votes in their own time zone, then changes the vote through the emailed link', async ({ page }) => {
  const host = await server.createAccount();
  const { poll, monday, tuesday, wednesday } = await createOpenPoll(server, host);
  const email = server.createEmailAddress('mei');
  const getVoteCounts = async () => (await host.call(endpoints.getPollResults, { params: { id: poll.id } })).voteCounts;

  await page.goto(poll.url);
  await getControl(page, /^Monday.*19:00 – 20:00$/, 'checkbox').check();
  await getControl(page, /^Tuesday/, 'checkbox').check();
  await getField(page, 'Name').fill('Mei Tanaka');
  await getField(page, 'Email').fill(email);
  await getControl(page, 'Send my vote').click();
  await expect(getControl(page, 'Thanks for voting', 'heading')).toBeVisible();
  expect(await getVoteCounts()).toEqual({ [monday]: 1, [tuesday]: 1, [wednesday]: 0 });

  await page.goto(await waitForVoteLink(server, email));
  await getControl(page, /^Monday/, 'checkbox').uncheck();
  await getControl(page, /^Wednesday/, 'checkbox').check();
  await getControl(page, 'Save my vote').click();
  await expect(getControl(page, 'Your vote is saved', 'heading')).toBeVisible();
  expect(await getVoteCounts()).toEqual({ [monday]: 0, [tuesday]: 1, [wednesday]: 1 });
});
