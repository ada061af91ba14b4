import { endpoints } from '@repo/contracts';
import {
  captureScreen,
  createBooking,
  createMeetingType,
  getControl,
  getField,
  openApp,
  server,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support/fixtures';

test('clients', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/clients');
  await captureScreen(page, 'clients/list', 'Next:');
  await getField(page, 'Name, email or phone').fill('xyz');
  await captureScreen(page, 'clients/no-matches', 'No matching clients');
  await getField(page, 'Name, email or phone').fill('daniel');
  await getControl(page, /^Daniel Reyes/).click();
  await captureScreen(page, 'clients/detail', /^\d+ min$/);
  await getControl(page, 'Edit').click();
  await captureScreen(page, 'clients/edit', 'Delete client');
});

test('a teammate’s client', async ({ page }) => {
  const owner = await server.createAccount();
  const member = await server.createAccount({ displayName: 'Rina Shah' });
  await owner.call(endpoints.createOrganization, { body: { name: 'Harbor Studio' } });
  const invitation = await owner.call(endpoints.inviteMember, { body: { email: member.email, role: 'member' } });
  await member.call(endpoints.acceptInvitation, { params: { id: invitation.id } });
  const body = { name: 'Priya Nair', email: 'priya@example.com', notes: 'Prefers mornings. Renewal due in June.' };
  await openApp(page, owner, `/clients/${(await member.call(endpoints.createClient, { body })).id}`);
  await captureScreen(page, 'clients/detail-teammate', 'Rina Shah’s client');
  await owner.call(endpoints.createClient, { body });
  await page.goto('/clients');
  await captureScreen(page, 'clients/list-teammate', 'Rina’s');
});

test('clients offline', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/clients');
  await getControl(page, /^Daniel Reyes/).waitFor();
  await page.context().setOffline(true);
  await getControl(page, 'Add client').click();
  await captureScreen(page, 'clients/offline', 'You’re offline');
  await getControl(page, /^Daniel Reyes/).click();
  await captureScreen(page, 'clients/detail-offline', 'will load when');
});

test('clients without data', async ({ page }) => {
  const pendingRoutes = [];
  await page.route('**/api/v1/clients*', (route) => pendingRoutes.push(route));
  await openApp(page, await server.createAccount(), '/clients');
  await getControl(page, 'Add client').waitFor();
  await captureScreen(page, 'clients/loading', 'Clients');
  await page.route('**/api/v1/clients*', (route) => route.abort());
  await pendingRoutes[0].abort();
  await captureScreen(page, 'clients/error', 'Retry');
  await page.unrouteAll();
  await getControl(page, 'Retry').click();
  await captureScreen(page, 'clients/empty', 'No clients yet');
});

test('new client', async ({ page }) => {
  await openApp(page, await server.signInToDemoAccount(), '/clients/new');
  await captureScreen(page, 'clients/new', 'Country code');
  await getField(page, 'Email').fill('mei@');
  await getField(page, 'Phone').fill('12');
  await getControl(page, 'Save').click();
  await captureScreen(page, 'clients/new-errors', 'Enter a name.');
  await getControl(page, /^Country code/).click();
  await captureScreen(page, 'clients/country', 'All countries');
});

test('long names on a small phone', async ({ page }) => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { name: 'Quarterly portfolio and strategy review' });
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), {
    name: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Fernández',
    email: 'maximiliana.wolfeschlegelsteinhausen@international-holdings.example.com',
  });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, account, '/clients');
  await captureScreen(page, 'clients/list-small', 'Next:');
  await getControl(page, /^Maximiliana/).click();
  await getControl(page, 'WhatsApp').click();
  await captureScreen(page, 'clients/detail-small', 'No phone number yet');
  await page.getByText('60 min · Upcoming').scrollIntoViewIfNeeded();
  await page.getByText('No phone number yet').waitFor({ state: 'hidden' });
  await captureScreen(page, 'clients/history-small', '60 min · Upcoming');
});

test('contact import', async ({ page }) => {
  const account = await server.createAccount();
  await account.call(endpoints.createOrganization, { body: { name: 'Harbor Studio' } });
  await account.call(endpoints.createClient, { body: { name: 'Daniel Reyes', email: 'daniel@example.com' } });
  const pendingRoutes = [];
  await page.route('**/api/v1/clients/import', (route) => pendingRoutes.push(route));
  await openApp(page, account, '/clients/import');
  await getControl(page, /^Aiko Mori/, 'checkbox').click();
  await captureScreen(page, 'clients/import-picker', 'Import 1 contact');
  await getControl(page, 'Select all').click();
  await getControl(page, 'Import 5 contacts').click();
  await captureScreen(page, 'clients/import-progress', 'Importing');
  await pendingRoutes[0].abort();
  await captureScreen(page, 'clients/import-error', 'Try again');
  await page.unrouteAll();
  await getControl(page, 'Try again').click();
  await captureScreen(page, 'clients/import-result', 'clients added');
});

for (const [name, contacts, readyText] of [
  ['denied', 'denied', 'Open Settings'],
  ['empty', [], 'No contacts found'],
]) {
  test(`contact import, ${name}`, async ({ page }) => {
    await page.addInitScript((state) => localStorage.setItem('fakeDeviceState', state), JSON.stringify({ contacts }));
    await openApp(page, await server.signInToDemoAccount(), '/clients/import');
    await captureScreen(page, `clients/import-${name}`, readyText);
  });
}
