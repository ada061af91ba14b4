import { captureScreen, DESKTOP_VIEWPORT, SMALL_PHONE_VIEWPORT, test } from '../support/fixtures';
import {
  LONG_NAMES,
  visitBookingPages,
  visitManagePages,
  visitPollPages,
  visitTeamPages,
} from '../support/public-pages';

const PAGE_GROUPS = {
  booking: visitBookingPages,
  manage: visitManagePages,
  poll: visitPollPages,
  team: visitTeamPages,
};

const DEVICES = {
  phone: {},
  desktop: { viewport: DESKTOP_VIEWPORT },
  small: { viewport: SMALL_PHONE_VIEWPORT, names: LONG_NAMES },
};

for (const [deviceName, { viewport, names }] of Object.entries(DEVICES)) {
  for (const [groupName, visitPages] of Object.entries(PAGE_GROUPS)) {
    test(`${groupName} pages and emails, ${deviceName}`, async ({ page }) => {
      if (viewport) await page.setViewportSize(viewport);
      await visitPages(page, (name, readyText) => captureScreen(page, `${name}-${deviceName}`, readyText), names);
    });
  }
}
