import { captureScreen, getControl, openApp, server, test } from '../support/fixtures';

test('meeting types', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/meeting-types');
  await getControl(page, 'Copy link to Discovery call').click();
  await captureScreen(page, 'meeting-types/list', 'Link copied');
  await getControl(page, /^Review/).click();
  await captureScreen(page, 'meeting-types/editor', 'Duration');
  await getControl(page, /^Buffer after/).click();
  await captureScreen(page, 'meeting-types/editor-buffer', 'Time kept free');
});
