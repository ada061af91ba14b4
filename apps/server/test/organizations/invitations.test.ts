import { endpoints } from '@repo/contracts';
import { DAY_MS } from '@repo/time';
import { expect, test } from 'vitest';
import { getErrorCode } from '../support/api-client';
import { findEmailLink } from '../support/emails';
import { createUser, inviteMember } from '../support/factories';
import { createTeam, listRoles, removeMember } from '../support/organizations';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createTestServer } from '../support/test-server';

/** The admin invites Kai, who then creates an account. `request` addresses the invitation. */
async function createInvitedUser(server, role) {
  const team = await createTeam(server);
  const { id } = await inviteMember(team.admin, ' Kai@Example.com ', role);
  return { ...team, invitee: await createUser(server, { displayName: 'Kai Moana' }), request: { params: { id } } };
}

async function listReceivedInvitations(user) {
  return (await user.call(endpoints.listReceivedInvitations)).items;
}

test('the invitation email links to a page that opens the app', async () => {
  const server = await createTestServer();
  const { admin } = await createTeam(server);

  await inviteMember(admin, 'kai@example.com');

  const [email] = await server.deliverEmails();
  expect(email).toMatchObject({
    to: 'kai@example.com',
    replyTo: 'jonas@example.com',
    subject: 'Jonas Berg invited you to join Northlight',
  });
  const { html } = await server.fetchPage(findEmailLink(email, 'View invitation'));
  expect(html).toContain('href="meetingadmin://organization">Open the app');
});

test("markup in the organization's name stays text in the email", async () => {
  const server = await createTestServer();
  const { admin } = await createTeam(server);
  await admin.call(endpoints.updateOrganization, { body: { name: '<b>North</b>' } });

  await inviteMember(admin, 'kai@example.com');

  const [email] = await server.deliverEmails();
  expect(email.html).toContain('Join &lt;b&gt;North&lt;/b&gt;');
});

test('a user who signs up after the invitation sees it', async () => {
  const { invitee } = await createInvitedUser(await createTestServer());

  expect(await listReceivedInvitations(invitee)).toMatchObject([
    {
      organizationName: 'Northlight',
      inviterName: 'Jonas Berg',
      role: 'member',
      expiresAt: '2027-02-15T08:00:00.000Z',
    },
  ]);
});

test('accepting gives the invited role and ends the invitation', async () => {
  const { invitee, request } = await createInvitedUser(await createTestServer(), 'admin');

  const organization = await invitee.call(endpoints.acceptInvitation, request);

  expect(organization).toMatchObject({ name: 'Northlight', role: 'admin', invitations: [] });
});

test('accepting sends a push to the owner and the admins only', async () => {
  const server = await createTestServer();
  const { owner, admin, member, invitee, request } = await createInvitedUser(server, 'admin');
  await Promise.all([owner, admin, member, invitee].map((user) => registerPushToken(user)));

  await invitee.call(endpoints.acceptInvitation, request);

  const pushes = await deliverPushes(server);
  expect(pushes.map(({ token }) => token).sort()).toEqual(['ExpoPushToken[jonas]', 'ExpoPushToken[sofia]']);
  expect(pushes[0]).toMatchObject({ body: 'Kai Moana joined Northlight', data: { type: 'invite.accepted' } });
});

test.each(['acceptInvitation', 'declineInvitation'])('%s is refused for another email address', async (name) => {
  const server = await createTestServer();
  const { request } = await createInvitedUser(server);
  const outsider = await createUser(server, { displayName: 'Omar Aziz' });

  expect(await getErrorCode(outsider, endpoints[name], request)).toBe('not_found');
});

test.each(['resendInvitation', 'revokeInvitation'])("%s is refused for another organization's owner", async (name) => {
  const server = await createTestServer();
  const { request } = await createInvitedUser(server);
  const outsider = await createUser(server, { displayName: 'Omar Aziz' });
  await outsider.call(endpoints.createOrganization, { body: { name: 'Southlight' } });

  expect(await getErrorCode(outsider, endpoints[name], request)).toBe('not_found');
});

test('a user who accepts two invitations concurrently joins one organization', async () => {
  const server = await createTestServer();
  const { invitee, request } = await createInvitedUser(server);
  const otherOwner = await createUser(server, { displayName: 'Omar Aziz' });
  await otherOwner.call(endpoints.createOrganization, { body: { name: 'Southlight' } });
  const { id } = await inviteMember(otherOwner, invitee.email);

  const errorCodes = await Promise.all(
    [request, { params: { id } }].map((each) => getErrorCode(invitee, endpoints.acceptInvitation, each)),
  );

  expect(errorCodes.sort()).toEqual(['already_member', undefined]);
});

test('an invitation expires after 14 days', async () => {
  const server = await createTestServer();
  const { invitee, request } = await createInvitedUser(server);

  server.clock.advance(14 * DAY_MS);

  expect(await listReceivedInvitations(invitee)).toEqual([]);
  expect(await getErrorCode(invitee, endpoints.acceptInvitation, request)).toBe('invitation_expired');
});

test('resending an expired invitation emails it and restarts its 14 days', async () => {
  const server = await createTestServer();
  const { owner, invitee, request } = await createInvitedUser(server);
  await server.deliverEmails();
  server.clock.advance(20 * DAY_MS);

  await owner.call(endpoints.resendInvitation, request);

  expect(await server.deliverEmails()).toMatchObject([{ to: 'kai@example.com' }]);
  expect(await listReceivedInvitations(invitee)).toMatchObject([{ expiresAt: '2027-03-07T08:00:00.000Z' }]);
});

test('inviting an invited address again replaces its role', async () => {
  const { owner, invitee } = await createInvitedUser(await createTestServer());

  await inviteMember(owner, invitee.email, 'admin');

  expect(await listReceivedInvitations(invitee)).toMatchObject([{ role: 'admin' }]);
});

test('a revoked invitation cannot be accepted', async () => {
  const { admin, invitee, request } = await createInvitedUser(await createTestServer());

  await admin.call(endpoints.revokeInvitation, request);

  expect(await getErrorCode(invitee, endpoints.acceptInvitation, request)).toBe('not_found');
});

test("a declined invitation leaves the admins' list", async () => {
  const { admin, invitee, request } = await createInvitedUser(await createTestServer());

  await invitee.call(endpoints.declineInvitation, request);

  expect((await admin.call(endpoints.getOrganization)).invitations).toEqual([]);
});

test("inviting a member's address is refused", async () => {
  const server = await createTestServer();
  const { admin } = await createTeam(server);

  const errorCode = await getErrorCode(admin, endpoints.inviteMember, {
    body: { email: 'RINA@example.com', role: 'admin' },
  });

  expect(errorCode).toBe('already_member');
  expect(await server.deliverEmails()).toEqual([]);
});

test('nobody can be invited as the owner', async () => {
  const { owner } = await createTeam(await createTestServer());

  const { body } = await owner.send(endpoints.inviteMember, { body: { email: 'kai@example.com', role: 'owner' } });

  expect(body.error.fields).toEqual({ role: 'Choose a role.' });
});

test('a removed member can be invited and join again', async () => {
  const { admin, member } = await createTeam(await createTestServer());
  await removeMember(admin, member);
  const { id } = await inviteMember(admin, member.email);

  await member.call(endpoints.acceptInvitation, { params: { id } });

  expect(await listRoles(member)).toContain('Rina Shah: member');
});

test("invitations and resends count against the sender's daily limit, and refused ones do not", async () => {
  const server = await createTestServer({ settings: { RATE_LIMIT_EMAIL_RECIPIENTS_PER_USER: '2' } });
  const { admin, member, request } = await createInvitedUser(server);
  await admin.send(endpoints.inviteMember, { body: { email: member.email, role: 'member' } });
  await admin.call(endpoints.resendInvitation, request);

  expect(await getErrorCode(admin, endpoints.resendInvitation, request)).toBe('rate_limited');
});
