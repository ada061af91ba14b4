import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  bookHostOnMonday,
  createOwnerAccount,
  createTeammateAccount,
  inviteAccount,
} from '../../server/test/support/team-accounts';
import { formatExpiry } from '../src/features/organizations/organization-labels';
import { readStoredText, returnToForeground, waitUntilStored } from './support/device-events';
import { closeAppAfterCaching, pressButton, renderApp, server, typeText } from './support/render-app';

test.each([
  ['2027-02-23T09:59:00Z', 'expires in 14 days'],
  ['2027-02-09T12:00:00Z', 'expires within a day'],
  ['2027-02-09T10:00:00Z', 'expired'],
])('an invitation that ends at %s reads "%s"', (expiresAt, expectedText) => {
  expect(formatExpiry(expiresAt, Date.parse('2027-02-09T10:00:00Z'))).toBe(expectedText);
});

test('the creator of an organization is its owner', async () => {
  await renderApp({ account: await server.createAccount(), path: '/organization' });

  await pressButton('Create organization');
  await typeText('Organization name', 'Northlight');
  await pressButton('Create');

  expect(await screen.findByText('1 member · you are the owner')).toBeOnTheScreen();
});

test('a renamed organization shows its new name', async () => {
  await renderApp({ account: await createOwnerAccount(server), path: '/organization' });

  await pressButton('Edit');
  await typeText('Name', 'Southlight');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Southlight' })).toBeOnTheScreen();
});

test('deleting the organization leads back to the creation prompt', async () => {
  await renderApp({ account: await createOwnerAccount(server), path: '/organization' });

  await pressButton('Delete organization');

  expect(await screen.findByRole('button', { name: 'Create organization' })).toBeOnTheScreen();
});

describe('invitations', () => {
  test('a sent invitation is listed with its role and expiry', async () => {
    await renderApp({ account: await createOwnerAccount(server), path: '/organization' });

    await pressButton('Invite teammates');
    await typeText('Email', server.createEmailAddress());
    await pressButton(/^Admin/, 'radio');
    await pressButton('Send');

    expect(await screen.findByText('Admin · expires in 14 days')).toBeOnTheScreen();
  });

  test('a revoked invitation leaves the list', async () => {
    const owner = await createOwnerAccount(server);
    await inviteAccount(owner, { email: 'kai@example.com' });
    await renderApp({ account: owner, path: '/organization' });

    await pressButton('Revoke invitation to kai@example.com');

    await waitFor(() => expect(screen.queryByText('kai@example.com')).not.toBeOnTheScreen());
  });

  test('a resent invitation is confirmed', async () => {
    const owner = await createOwnerAccount(server);
    const email = server.createEmailAddress();
    await inviteAccount(owner, { email });
    await renderApp({ account: owner, path: '/organization' });

    await pressButton(`Resend invitation to ${email}`);

    expect(await screen.findByText('Invitation sent again')).toBeOnTheScreen();
  });

  test('a declined invitation leaves the screen', async () => {
    const invitee = await server.createAccount();
    await inviteAccount(await createOwnerAccount(server), invitee);
    await renderApp({ account: invitee, path: '/organization' });

    await pressButton('Decline');

    expect(await screen.findByText(/^Joining a team\?/)).toBeOnTheScreen();
  });

  test('the invitation link can be accepted after a sign-in', async () => {
    const invitee = await server.createAccount({ password: 'long password' });
    await inviteAccount(await createOwnerAccount(server), invitee);
    await renderApp({ path: '/organization' });
    await typeText('Email', invitee.email);
    await typeText('Password', 'long password');
    await pressButton('Sign in');

    await pressButton('Accept');

    expect(await screen.findByText('2 members · you are a member')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('a member sees the roster read-only', async () => {
    const member = await createTeammateAccount(server, await createOwnerAccount(server));

    await renderApp({ account: member, path: '/organization' });

    await screen.findByText('Sofia Lind');
    expect(screen.queryByRole('button', { name: /^(Edit|Invite|Delete|Sofia|Rina)/ })).not.toBeOnTheScreen();
  });

  test('a confirmed role change is saved', async () => {
    const owner = await createOwnerAccount(server);
    const member = await createTeammateAccount(server, owner);
    await renderApp({ account: owner, path: `/organization/members/${member.id}` });

    await pressButton(/^Admin/, 'radio');

    await waitFor(async () => expect((await member.call(endpoints.getCurrentUser)).organization.role).toBe('admin'));
  });

  test('transferring ownership makes the former owner an admin', async () => {
    const owner = await createOwnerAccount(server);
    await createTeammateAccount(server, owner);
    await renderApp({ account: owner, path: '/organization' });

    await pressButton(/^Rina Shah/);
    await pressButton('Transfer ownership');

    expect(await screen.findByText('2 members · you are an admin')).toBeOnTheScreen();
  });

  test('the confirmation of a removal counts the moved and the conflicting bookings', async () => {
    const owner = await createOwnerAccount(server);
    const member = await createTeammateAccount(server, owner);
    await bookHostOnMonday(server, member, 'Review', ['09:00', '10:00', '14:00']);
    await bookHostOnMonday(server, owner, 'Planning', ['14:00']);
    const device = await renderApp({ account: owner, path: `/organization/members/${member.id}/remove` });
    await screen.findByText('Conflict');

    await pressButton('Remove member');

    await screen.findByText('1 member · you are the owner');
    expect(device.state.confirmations[0].message).toBe(
      'They lose access to Northlight right away. 2 team meetings will move to Sofia Lind. 1 team meeting will be cancelled, and participants emailed.',
    );
  });

  test('leaving without a new host cancels the team bookings', async () => {
    const owner = await createOwnerAccount(server);
    const member = await createTeammateAccount(server, owner);
    await bookHostOnMonday(server, member, 'Review', ['10:00']);
    await renderApp({ account: member, path: '/organization/leave' });
    await pressButton(/^Hand over to/);
    await pressButton(/^Nobody/, 'radio');
    await screen.findByText('Will be cancelled');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Leave' })).toBeEnabled());

    await pressButton('Leave');

    await screen.findByRole('button', { name: 'Create organization' });
    const { items } = await owner.call(endpoints.listBookings, { query: { filter: 'cancelled' } });
    expect(items).toMatchObject([{ title: 'Review' }]);
  });
});

describe('cached records', () => {
  /** Opens the roster as an admin, with the owner's booking "Payroll" in the cached agenda. */
  async function cacheTeamRecords() {
    const owner = await createOwnerAccount(server);
    const admin = await createTeammateAccount(server, owner, { role: 'admin' });
    await bookHostOnMonday(server, owner, 'Payroll', ['10:00']);
    const device = await renderApp({ account: admin, path: '/organization' });
    await waitUntilStored(device, 'Mei Tanaka');
    await waitUntilStored(device, owner.email);
    return { owner, admin, device };
  }

  test('a removed member has nothing of the organization after a cold start', async () => {
    const { owner, admin, device } = await cacheTeamRecords();
    await closeAppAfterCaching(device, 'Payroll');
    await owner.call(endpoints.removeMember, { params: { id: admin.id }, body: { reassignToId: null } });

    await renderApp({ device });

    await screen.findByText('No bookings yet');
    await waitFor(() => expect(readStoredText(device)).not.toMatch(/Northlight|Payroll|Sofia|Mei Tanaka/));
  });

  test('a demoted admin loses the records of teammates on the return to the foreground', async () => {
    const { owner, admin, device } = await cacheTeamRecords();
    await owner.call(endpoints.changeMemberRole, { params: { id: admin.id }, body: { role: 'member' } });

    returnToForeground();

    await screen.findByText('2 members · you are a member');
    await waitFor(() => expect(readStoredText(device)).not.toMatch(/Payroll|Mei Tanaka/));
  });
});
