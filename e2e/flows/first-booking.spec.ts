import { expect, getControl, getField, server, test } from '../support/fixtures';

/** Sends the app to the background or the foreground. A headless page is otherwise always visible. */
function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a new user publishes a meeting type, is booked from another time zone, and sees it in the agenda', async ({
  page,
  browser,
}) => {
  const hostEmail = server.createEmailAddress();
  const inviteeEmail = server.createEmailAddress();
  await page.clock.install();
  await page.goto('/');
  await getControl(page, 'Create an account').click();
  await getField(page, 'Your email').fill(hostEmail);
  await getControl(page, 'Send code').click();
  await getField(page, '6-digit code').fill((await server.waitForVerification(hostEmail)).code);
  await getField(page, 'Your name').fill('Nora Quist');
  await getControl(page, 'Create account').click();
  await getControl(page, 'Create meeting type').click();
  await getField(page, 'Name').fill('Intro call');
  await getControl(page, 'Save').click();
  await getControl(page, 'Copy link').click();
  await page.getByText('Link copied').waitFor();

  const inviteePage = await browser.newPage({ timezoneId: 'Asia/Tokyo' });
  await inviteePage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await inviteePage.waitForURL(/tz=Asia%2FTokyo/);
  await inviteePage.locator('a.slot').first().click();
  await getField(inviteePage, 'Name').fill('Mei Tanaka');
  await getField(inviteePage, 'Email').fill(inviteeEmail);
  await getControl(inviteePage, 'Confirm booking').click();
  await expect(getControl(inviteePage, 'You’re booked', 'heading')).toBeVisible();
  const { subject } = await server.waitForEmail(inviteeEmail);
  await inviteePage.goto(`${server.url}/dev/inbox`);
  await expect(inviteePage.getByText(subject)).toBeVisible();

  await setVisibilityState(page, 'hidden');
  await page.clock.fastForward('01:00');
  await setVisibilityState(page, 'visible');
  await expect(page.getByText(`Intro call · ${subject.slice(-5)} in Tokyo`)).toBeVisible();
});
