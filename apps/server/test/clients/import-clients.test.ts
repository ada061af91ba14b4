import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { createClient, listClientNames, listClients } from '../support/clients';
import { createUser } from '../support/factories';
import { createOrganization } from '../support/organizations';
import { createTestServer } from '../support/test-server';

const MEI = { name: 'Mei Tanaka', email: 'mei@example.com' };

function importContacts(user, contacts, options = {}) {
  return user.call(endpoints.importClients, { body: { contacts, ...options } });
}

function buildContacts(contactCount) {
  return Array.from({ length: contactCount }, (_, index) => ({ name: 'Mei', email: `mei${index}@example.com` }));
}

test('local phone numbers are read in the chosen country', async () => {
  const user = await createUser(await createTestServer());

  await importContacts(user, [{ name: 'Anton Weiss', phone: '030 901820' }], { phoneCountry: 'DE' });

  expect(await listClients(user)).toMatchObject([{ name: 'Anton Weiss', email: null, phoneE164: '+4930901820' }]);
});

test.each([
  [undefined, 'personal'],
  ['organization', 'organization'],
])('a member’s import with the scope %s creates %s clients', async (scope, expectedScope) => {
  const server = await createTestServer();
  const user = await createUser(server);
  await createOrganization(server, user);

  await importContacts(user, [MEI], { scope });

  expect(await listClients(user)).toMatchObject([{ scope: expectedScope }]);
});

test('a contact is already present when an own client of either scope has its email or phone', async () => {
  const server = await createTestServer();
  const user = await createUser(server);
  await createOrganization(server, user);
  await createClient(user, { ...MEI, scope: 'organization' });
  await createClient(user, { name: 'Anton Weiss', phone: { number: '+4930901820' }, scope: 'personal' });

  const result = await importContacts(user, [
    { name: 'Mei', email: ' MEI@example.com' },
    { name: 'Anton', phone: '0049 30 901820' },
  ]);

  expect(result).toEqual({
    addedCount: 0,
    alreadyPresent: [
      { index: 0, matchedBy: 'email' },
      { index: 1, matchedBy: 'phone' },
    ],
    skipped: [],
  });
});

test('a contact that is repeated in one request is added once', async () => {
  const user = await createUser(await createTestServer());

  const result = await importContacts(user, [MEI, MEI]);

  expect(result).toEqual({ addedCount: 1, alreadyPresent: [{ index: 1, matchedBy: 'email' }], skipped: [] });
});

test.each([
  ['missing_name', { name: ' ', email: 'anton@example.com' }],
  ['missing_name', null],
  ['name_too_long', { name: 'A'.repeat(81), email: 'anton@example.com' }],
  ['invalid_email', { name: 'Anton', email: 'anton@' }],
  ['invalid_phone', { name: 'Voicemail', phone: '121' }],
  ['missing_email_and_phone', { name: 'Anton', email: null }],
])('a bad contact is skipped as %s, and the next one is added', async (reason, contact) => {
  const user = await createUser(await createTestServer());

  const result = await importContacts(user, [contact, MEI]);

  expect(result).toEqual({ addedCount: 1, alreadyPresent: [], skipped: [{ index: 0, reason }] });
});

test('concurrent imports of one contact add it once', async () => {
  const user = await createUser(await createTestServer());

  await Promise.all([importContacts(user, [MEI]), importContacts(user, [MEI])]);

  expect(await listClientNames(user)).toEqual(['Mei Tanaka']);
});

test('one request imports 1,000 contacts', async () => {
  const user = await createUser(await createTestServer());

  const { addedCount } = await importContacts(user, buildContacts(1000));

  expect(addedCount).toBe(1000);
});

test('1,001 contacts are refused with the limit, and nothing is written', async () => {
  const user = await createUser(await createTestServer());

  const { body } = await user.send(endpoints.importClients, { body: { contacts: buildContacts(1001) } });

  expect(body.error.fields).toEqual({ contacts: 'Import at most 1,000 contacts at a time.' });
  expect(await listClients(user)).toEqual([]);
});
