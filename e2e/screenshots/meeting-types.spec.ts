import {
  captureScreen,
  createMeetingType,
  getControl,
  getField,
  openApp,
  server,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support/fixtures';

const LONG_NAME = 'Quarterly strategy and portfolio review with the international leadership team';

test('the list and the editor', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/meeting-types');
  await captureScreen(page, 'meeting-types/list', 'Discovery call');
  await getControl(page, /^Review/).click();
  await captureScreen(page, 'meeting-types/editor', 'Duration');
  await getControl(page, /^Schedule/).click();
  await captureScreen(page, 'meeting-types/editor-schedule', 'Your usual hours');
  await getControl(page, 'Close').click();
  await getControl(page, 'Delete meeting type').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meeting-types/editor-link', 'Regenerate link');
});

test('invalid input', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/meeting-types/new');
  await getControl(page, 'Group', 'radio').click();
  await getField(page, 'Participant limit').fill('80');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'meeting-types/editor-errors', 'Enter 1 to 50');
});

test('a new team type', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/meeting-types/new');
  await getField(page, 'Name').fill('Onboarding');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 560);
  await getControl(page, /^Hosts/).click();
  await getControl(page, /^Jonas Berg/, 'checkbox').click();
  await captureScreen(page, 'meeting-types/editor-hosts', 'Marco Bianchi');
  await getControl(page, 'Done').click();
  await captureScreen(page, 'meeting-types/editor-team', 'Who attends');
});

test('a type that the viewer may not edit', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount('rina@example.com'), '/meeting-types');
  await getControl(page, /^Support call/).click();
  await captureScreen(page, 'meeting-types/read-only', 'Only its owner');
});

test('the list while it loads', async ({ page }) => {
  await page.route(
    ({ origin, pathname }) => origin === server.url && pathname.endsWith('/meeting-types'),
    () => {},
  );
  await openApp(page, await server.createAccount(), '/meeting-types');
  await captureScreen(page, 'meeting-types/loading', 'Meeting types');
});

test('the editor on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const host = await server.createAccount();
  const { id } = await createMeetingType(host, { name: LONG_NAME, durationMin: 50 });
  await openApp(page, host, `/meeting-types/${id}/edit`);
  await captureScreen(page, 'meeting-types/editor-small', 'Duration');
});

test('the empty list', async ({ page }) => {
  await openApp(page, await server.createAccount(), '/meeting-types');
  await captureScreen(page, 'meeting-types/empty', 'No meeting types yet');
});

test('many long names on a small phone', async ({ page, context }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const host = await server.createAccount();
  await createMeetingType(host, { name: 'Archived call', active: false });
  for (let index = 0; index < 11; index++) await createMeetingType(host, { name: LONG_NAME, secret: true });
  await openApp(page, host, '/meeting-types');
  await captureScreen(page, 'meeting-types/list-small', 'Archived call');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'meeting-types/no-matches', 'No matches');
  await getControl(page, 'Clear search').click();
  await context.setOffline(true);
  await getControl(page, 'New meeting type').click();
  await captureScreen(page, 'meeting-types/list-offline', 'You’re offline');
});
