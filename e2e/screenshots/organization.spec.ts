import {
  bookHostOnMonday,
  createOwnerAccount,
  createTeammateAccount,
  inviteAccount,
} from '../../apps/server/test/support/team-accounts';
import { captureScreen, getControl, getField, openApp, server, SMALL_PHONE_VIEWPORT, test } from '../support/fixtures';

test('no organization', async ({ page }) => {
  await openApp(page, await server.createAccount(), '/organization');
  await captureScreen(page, 'organization/none', 'Joining a team?');
  await getControl(page, 'Create organization').click();
  await captureScreen(page, 'organization/new', 'Organization name');
});

test('invitation', async ({ page }) => {
  const invitee = await server.createAccount();
  await inviteAccount(await createOwnerAccount(server, 'Northlight Studio'), invitee);
  await openApp(page, invitee, '/organization');
  await captureScreen(page, 'organization/invitation', 'invited you');
  await getControl(page, 'Accept').click();
  await captureScreen(page, 'organization/roster-member', 'you are a member');
  await getControl(page, 'Leave organization').click();
  await captureScreen(page, 'organization/leave', 'None need a new host');
});

test('administration', async ({ page }) => {
  const owner = await createOwnerAccount(server, 'Northlight Studio');
  await createTeammateAccount(server, owner, { displayName: 'Jonas Berg', role: 'admin' });
  const member = await createTeammateAccount(server, owner);
  await inviteAccount(owner, { email: 'kai@example.com' });
  await bookHostOnMonday(server, member, 'Review', ['09:00', '10:00', '14:00']);
  await bookHostOnMonday(server, owner, 'Planning', ['14:00']);
  await openApp(page, owner, '/organization');
  await captureScreen(page, 'organization/roster-owner', 'you are the owner');
  await getControl(page, 'Edit').click();
  await captureScreen(page, 'organization/editor', 'Link name');
  await getControl(page, 'Cancel').click();
  await getControl(page, 'Invite teammates').click();
  await captureScreen(page, 'organization/invite', 'days to accept');
  await getField(page, 'Email').fill(member.email);
  await getControl(page, 'Send').click();
  await captureScreen(page, 'organization/invite-error', 'already a member');
  await page.goto(`/organization/members/${member.id}`);
  await captureScreen(page, 'organization/member', 'Transfer ownership');
  await getControl(page, 'Remove from organization').click();
  await captureScreen(page, 'organization/remove', 'Conflict');
  await getControl(page, /^Hand over to/).click();
  await captureScreen(page, 'organization/remove-new-host', 'Nobody');
  await page.goto('/organization/members/unknown');
  await captureScreen(page, 'organization/member-unavailable', 'Member unavailable');
});

test('roster states and long names', async ({ page }) => {
  const owner = await createOwnerAccount(server, 'International Society of Landscape Architects');
  await createTeammateAccount(server, owner, { displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff' });
  const pendingRoutes = [];
  await page.route('**/api/v1/organization', (route) => pendingRoutes.push(route));
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, owner, '/organization');
  await page.getByRole('progressbar').last().waitFor();
  await captureScreen(page, 'organization/loading', /^/);
  await page.route('**/api/v1/organization', (route) => route.abort());
  await pendingRoutes[0].abort();
  await captureScreen(page, 'organization/error', 'Can’t reach the server');
  await page.unrouteAll();
  await getControl(page, 'Retry').click();
  await captureScreen(page, 'organization/roster-small', 'you are the owner');
  await page.context().setOffline(true);
  await captureScreen(page, 'organization/offline', 'Offline ·');
});
