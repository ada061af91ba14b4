import { expect, test as baseTest } from '@playwright/test';
import { createDevServerClient } from '../../apps/server/test/support/dev-server-client';
import { API_URL } from './addresses';

export { expect } from '@playwright/test';
export * from '../../apps/server/test/support/api-factories';

export const server = createDevServerClient(API_URL);
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

/** Its `page` points the preview at the test server, accepts dialogs, and fails the test on an uncaught error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('dialog', (dialog) => dialog.accept());
    await page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), API_URL);
    await runTest(page);
    if (pageErrors.length > 0) throw pageErrors[0];
  },
});

/** Opens the app at `path`, signed in as `account`. */
export async function openApp(page, { id, accessToken, refreshToken }, path = '/') {
  await page.addInitScript(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ id, accessToken, refreshToken }),
  );
  await page.goto(path);
}

/** Finds a visible control by its accessible name. A string must match the whole name. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

/** A render during the change can make the app miss the media query's event, so the change is retried. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    if ((await page.getByTestId(`${otherScheme}-theme`).count()) > 0) {
      await page.emulateMedia({ colorScheme: otherScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.emulateMedia({ colorScheme });
    }
    await expect(page.getByTestId(`${otherScheme}-theme`)).toHaveCount(0, { timeout: 1000 });
  }).toPass();
}

/** Waits for `readyText`, then writes `screenshots/<name>.light.png` and `.dark.png`. */
export async function captureScreen(page, name, readyText) {
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(page, colorScheme);
    await page.evaluate(() =>
      document.fonts.ready.then(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      ),
    );
    await page.screenshot({
      path: `screenshots/${name}.${colorScheme}.png`,
      fullPage: page.url().startsWith(API_URL),
      animations: 'disabled',
    });
  }
}
