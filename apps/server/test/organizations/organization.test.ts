import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { createMeetingType, createUser, inviteMember } from '../support/factories';
import { createTeam, listRoles } from '../support/organizations';
import { createTestServer } from '../support/test-server';

test('the creator of an organization is its owner, and its handle comes from its name', async () => {
  const user = await createUser(await createTestServer());

  const organization = await user.call(endpoints.createOrganization, { body: { name: '  Café   Nørd ' } });

  expect(organization).toMatchObject({
    name: 'Café Nørd',
    handle: 'cafe-nord',
    profileUrl: 'https://book.example.com/cafe-nord',
    role: 'owner',
    members: [{ id: user.id, email: 'sofia@example.com', role: 'owner' }],
  });
});

test.each([
  ['N', 'Use at least 2 characters.'],
  ['N'.repeat(61), 'Use at most 60 characters.'],
])('the organization name %s is refused', async (name, expectedMessage) => {
  const user = await createUser(await createTestServer());

  const { body } = await user.send(endpoints.createOrganization, { body: { name } });

  expect(body.error.fields).toEqual({ name: expectedMessage });
});

test('concurrent requests create one organization for a user', async () => {
  const server = await createTestServer();
  const user = await createUser(server);

  const errorCodes = await Promise.all(
    ['First', 'Second', 'Third'].map((name) => getErrorCode(user, endpoints.createOrganization, { body: { name } })),
  );

  expect(errorCodes.sort()).toEqual(['already_member', 'already_member', undefined]);
  expect(await server.collections.organizations.countDocuments()).toBe(1);
});

test('a user without an organization gets not_found', async () => {
  const user = await createUser(await createTestServer());

  expect(await getErrorCode(user, endpoints.getOrganization)).toBe('not_found');
});

test('a member sees the roster, and only an admin sees the invitations', async () => {
  const { admin, member } = await createTeam(await createTestServer());

  await inviteMember(admin, 'kai@example.com');

  expect(await listRoles(member)).toEqual(['Sofia Lind: owner', 'Jonas Berg: admin', 'Rina Shah: member']);
  expect((await member.call(endpoints.getOrganization)).invitations).toEqual([]);
  expect((await admin.call(endpoints.getOrganization)).invitations).toMatchObject([{ email: 'kai@example.com' }]);
});

test('a rename keeps the handle', async () => {
  const { admin } = await createTeam(await createTestServer());

  const organization = await admin.call(endpoints.updateOrganization, { body: { name: 'Southlight' } });

  expect(organization).toMatchObject({ name: 'Southlight', handle: 'northlight' });
});

test('the former handle redirects to the team page', async () => {
  const server = await createTestServer();
  const { owner, admin } = await createTeam(server);
  await createMeetingType(owner, { name: 'Team demo', hostIds: [owner.id, admin.id] });

  await admin.call(endpoints.updateOrganization, { body: { handle: 'North Studio' } });

  expect((await server.fetchPage('/northlight')).headers.get('Location')).toBe('/north-studio');
  expect((await server.fetchPage('/north-studio')).html).toContain('Team demo');
});

test.each(['rina', 'api'])(
  'the handle %s is refused, and the name in the same request is not saved',
  async (handle) => {
    const { admin } = await createTeam(await createTestServer());

    const { body } = await admin.send(endpoints.updateOrganization, { body: { name: 'Southlight', handle } });

    expect(body.error.fields).toEqual({ handle: 'That link is taken. Try another.' });
    expect((await admin.call(endpoints.getOrganization)).name).toBe('Northlight');
  },
);

test("an admin changes a member's role", async () => {
  const { admin, member } = await createTeam(await createTestServer());

  await admin.call(endpoints.changeMemberRole, { params: { id: member.id }, body: { role: 'admin' } });

  expect(await listRoles(member)).toEqual(['Sofia Lind: owner', 'Jonas Berg: admin', 'Rina Shah: admin']);
});

test('an ownership transfer makes the previous owner an admin', async () => {
  const { owner, member } = await createTeam(await createTestServer());

  const { role } = await owner.call(endpoints.transferOwnership, { params: { id: member.id } });

  expect(role).toBe('admin');
  expect(await listRoles(owner)).toEqual(['Rina Shah: owner', 'Jonas Berg: admin', 'Sofia Lind: admin']);
});

test('concurrent ownership transfers leave exactly one owner', async () => {
  const { owner, admin, member } = await createTeam(await createTestServer());

  const errorCodes = await Promise.all(
    [admin, member].map(({ id }) => getErrorCode(owner, endpoints.transferOwnership, { params: { id } })),
  );

  expect(errorCodes.sort()).toEqual(['forbidden', undefined]);
  expect((await listRoles(owner)).filter((entry) => entry.endsWith('owner'))).toHaveLength(1);
});

test('ownership cannot be transferred to an outsider', async () => {
  const server = await createTestServer();
  const { owner } = await createTeam(server);
  const outsider = await createUser(server, { displayName: 'Kai Moana' });

  expect(await getErrorCode(owner, endpoints.transferOwnership, { params: { id: outsider.id } })).toBe('not_found');
  expect((await owner.call(endpoints.getOrganization)).role).toBe('owner');
});

test.each([
  ['member', 'updateOrganization', 'admin', 'forbidden'],
  ['member', 'inviteMember', 'admin', 'forbidden'],
  ['member', 'resendInvitation', 'admin', 'forbidden'],
  ['member', 'revokeInvitation', 'admin', 'forbidden'],
  ['member', 'changeMemberRole', 'member', 'forbidden'],
  ['member', 'previewMemberRemoval', 'admin', 'forbidden'],
  ['member', 'removeMember', 'admin', 'forbidden'],
  ['admin', 'changeMemberRole', 'owner', 'forbidden'],
  ['admin', 'removeMember', 'owner', 'forbidden'],
  ['admin', 'transferOwnership', 'admin', 'forbidden'],
  ['admin', 'deleteOrganization', 'admin', 'forbidden'],
  ['owner', 'changeMemberRole', 'owner', 'ownership_transfer_required'],
  ['owner', 'leaveOrganization', 'owner', 'ownership_transfer_required'],
  ['owner', 'deleteAccount', 'owner', 'ownership_transfer_required'],
])('the %s calling %s with the id of the %s gets %s', async (callerRole, endpointName, targetRole, expectedCode) => {
  const team = await createTeam(await createTestServer());
  const endpoint = endpoints[endpointName];
  const body = endpoint.body && { name: 'Southlight', email: 'kai@example.com', role: 'admin', reassignToId: null };

  const errorCode = await getErrorCode(team[callerRole], endpoint, { params: { id: team[targetRole].id }, body });

  expect(errorCode).toBe(expectedCode);
  expect(await listRoles(team.owner)).toEqual(['Sofia Lind: owner', 'Jonas Berg: admin', 'Rina Shah: member']);
});
