import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { buildStart, createBookedHost, getBooking } from '../support/bookings';
import { createTestServer } from '../support/test-server';

const BROWSER_TEST_TIMEOUT_MS = 60_000;

/** Opens Mei's emailed link in Chromium. */
async function openManagePage() {
  const server = await createTestServer();
  const { host, id, manageUrl } = await createBookedHost(server);
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-GB', timezoneId: 'Europe/London' });
  await page.goto(server.url + new URL(manageUrl).pathname);
  return { host, id, page };
}

test('an invitee reschedules through the emailed link', { timeout: BROWSER_TEST_TIMEOUT_MS }, async () => {
  const { host, id, page } = await openManagePage();

  await page.getByRole('link', { name: 'Reschedule' }).click();
  await page.getByRole('link', { name: '14:00' }).click();
  await page.getByRole('button', { name: 'Confirm new time' }).click();

  await page.getByRole('heading', { name: 'Your new time is booked' }).waitFor();
  expect((await getBooking(host, id)).start).toBe(buildStart('14:00'));
});

test('an invitee cancels through the emailed link', { timeout: BROWSER_TEST_TIMEOUT_MS }, async () => {
  const { host, id, page } = await openManagePage();

  await page.getByRole('link', { name: 'Cancel booking' }).click();
  await page.getByLabel('Reason').fill('Travelling');
  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await page.getByRole('heading', { name: 'Your booking is cancelled' }).waitFor();
  expect(await getBooking(host, id)).toMatchObject({ status: 'cancelled', cancelReason: 'Travelling' });
});
