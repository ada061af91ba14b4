import { captureScreen, getControl, getField, server, SMALL_PHONE_VIEWPORT, test } from '../support/fixtures';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'auth/sign-in', 'Welcome back');
  await getField(page, 'Email').fill('sofia@example.com');
  await getField(page, 'Password').fill('wrong password');
  await getControl(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-error', 'don’t match');
  await page.context().setOffline(true);
  await getControl(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-unreachable', 'Can’t reach sign-in');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureScreen(page, 'auth/sign-in-small', 'Welcome back');
});

test('sign-up', async ({ page }) => {
  const email = server.createEmailAddress('nora');
  await page.goto('/');
  await getControl(page, 'Create an account').click();
  await getField(page, 'Your email').fill(email);
  await captureScreen(page, 'auth/enter-email', 'confirm your address');
  await getControl(page, 'Send code').click();
  await getField(page, '6-digit code').fill('4821');
  await captureScreen(page, 'auth/enter-code', 'Check your email');
  const { code } = await server.waitForVerification(email);
  await getField(page, '6-digit code').fill(code);
  await captureScreen(page, 'auth/create-profile', 'Set up your profile');
  await getControl(page, /^Time zone/).click();
  await captureScreen(page, 'auth/time-zone-picker', 'All time zones');
  await getField(page, 'City or country').fill('san');
  await captureScreen(page, 'auth/time-zone-search', 'Also San Francisco');
});

test('password reset and dead links', async ({ page }) => {
  await page.goto('/new-password?verificationToken=unused');
  await captureScreen(page, 'auth/new-password', 'Choose a password');
  await page.goto('/magic-link?token=expired');
  await captureScreen(page, 'auth/expired-link', 'This link has expired');
  await page.goto('/no-such-screen');
  await captureScreen(page, 'auth/not-found', 'Nothing here');
});

test('crash screen', async ({ page }) => {
  await page.goto('/create-profile?verificationToken=unused');
  await getControl(page, /^Time zone/).waitFor();
  // The time zone picker throws while it renders without this method.
  await page.evaluate(() => delete String.prototype.normalize);
  await getControl(page, /^Time zone/).click();
  await captureScreen(page, 'auth/crash', 'Something went wrong');
});
