import { AxeBuilder } from '@axe-core/playwright';
import { createMeetingType, expect, getControl, getField, server, test } from '../support/fixtures';
import { visitBookingPages, visitManagePages, visitPollPages, visitTeamPages } from '../support/public-pages';

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs every rule in the light theme. The dark theme differs only in color, so it needs only the color rules. */
async function listViolations(page) {
  const descriptions = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode opens no second page, which only cross-origin frames need.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (colorScheme === 'dark' ? axe.withRules(COLOR_RULES) : axe).analyze();
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)),
    );
  }
  return descriptions;
}

async function openBookingPage(page) {
  const meetingType = await createMeetingType(await server.createAccount({ timeZone: 'Europe/Berlin' }));
  await page.goto(`${meetingType.url}?date=${server.getNextMondayAt('10:00').slice(0, 10)}`);
}

test('axe finds no violation on any public page or email, in either theme', async ({ page }) => {
  async function expectNoViolation(name, readyText) {
    await page.getByText(readyText).first().waitFor();
    expect.soft(await listViolations(page), name).toEqual([]);
  }

  for (const visitPages of [visitBookingPages, visitManagePages, visitPollPages, visitTeamPages]) {
    await visitPages(page, expectNoViolation);
  }
});

test('typing in the time zone selector changes the zone only on Apply', async ({ page }) => {
  await openBookingPage(page);

  await page.getByLabel('Time zone').pressSequentially('Tokyo');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/tz=Asia%2FTokyo/);
});

test('after a date is chosen by keyboard, the next Tab reaches its times', async ({ page }) => {
  await openBookingPage(page);

  await page.locator('a.day').first().press('Enter');
  await page.waitForURL(/#times$/);
  await page.keyboard.press('Tab');

  await expect(getControl(page, '12h', 'link')).toBeFocused();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an invitee books in the time zone that they choose', async ({ page }) => {
    await openBookingPage(page);

    await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
    await getControl(page, 'Apply').click();
    await getControl(page, '18:00', 'link').click();
    await getField(page, 'Name').fill('Mei Tanaka');
    await getField(page, 'Email').fill(server.createEmailAddress('mei'));
    await getControl(page, 'Confirm booking').click();

    await expect(page.getByRole('main')).toContainText(/You’re booked.*18:00 – 19:00\s*Tokyo/s);
  });
});
