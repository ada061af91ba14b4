import type { Organization, ReceivedInvitation } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError, requireFound } from '../../http/api-error';
import { loadUsers } from '../auth/profiles';
import { enqueuePush } from '../notifications/enqueue-push';
import type { MembershipDocument, OrganizationDocument } from './collections';
import { getOrganization } from './get-organization';
import { getInvitationExpiry } from './invitations';
import { lockOrganization, rethrowMembershipConflict } from './memberships';

/** An account exists only for a verified address, so the address alone identifies the invited user. */
function buildReceivedFilter({ actor }: UserContext): Pick<MembershipDocument, 'inviteEmail' | 'status'> {
  return { inviteEmail: actor.user.email, status: 'invited' };
}

export async function listReceivedInvitations(context: UserContext): Promise<{ items: ReceivedInvitation[] }> {
  const { collections, clock } = context;
  const invitations = await collections.memberships
    .find(buildReceivedFilter(context))
    .sort({ invitedAt: -1 })
    .toArray();
  const [organizations, invitersById] = await Promise.all([
    collections.organizations.find({ _id: { $in: invitations.map(({ orgId }) => orgId) } }).toArray(),
    loadUsers(
      context,
      invitations.flatMap(({ inviterId }) => inviterId ?? []),
    ),
  ]);
  const items = invitations.flatMap((invitation) => {
    const organization = organizations.find(({ _id }) => _id === invitation.orgId);
    const expiresAt = getInvitationExpiry(invitation);
    if (!organization || expiresAt <= clock.getNow()) return [];
    return {
      id: invitation._id,
      organizationName: organization.name,
      inviterName: invitersById.get(invitation.inviterId ?? '')?.displayName ?? null,
      role: invitation.role,
      expiresAt: expiresAt.toISOString(),
    };
  });
  return { items };
}

async function notifyAdmins(transaction: UserContext, organization: OrganizationDocument): Promise<void> {
  const { collections, session, actor } = transaction;
  const admins = await collections.memberships
    .find({ orgId: organization._id, status: 'active', role: { $in: ['owner', 'admin'] } }, { session })
    .toArray();
  await enqueuePush(transaction, {
    userIds: admins.flatMap(({ userId }) => userId ?? []),
    actorId: actor.user._id,
    data: { type: 'invite.accepted' },
    title: 'Invitation accepted',
    body: `${actor.user.displayName} joined ${organization.name}`,
  });
}

export async function acceptInvitation(context: UserContext, invitationId: string): Promise<Organization> {
  const orgId = await runTransaction(context, async (transaction) => {
    const { collections, session, clock, actor } = transaction;
    const invitation = requireFound(
      await collections.memberships.findOne({ _id: invitationId, ...buildReceivedFilter(context) }, { session }),
      'invitation',
    );
    if (getInvitationExpiry(invitation) <= clock.getNow()) {
      throw new ApiError('invitation_expired', `invitationId=${invitationId} has expired`);
    }
    const organization = await lockOrganization(transaction, invitation.orgId);
    await collections.memberships
      .updateOne(
        { _id: invitationId },
        { $set: { userId: actor.user._id, status: 'active' }, $unset: { inviterId: '' } },
        { session },
      )
      .catch(rethrowMembershipConflict);
    await notifyAdmins(transaction, organization);
    return organization._id;
  });
  return getOrganization(context, orgId);
}

export async function declineInvitation(context: UserContext, invitationId: string): Promise<void> {
  const filter = { _id: invitationId, ...buildReceivedFilter(context) };
  requireFound(await context.collections.memberships.findOneAndDelete(filter), 'invitation');
}
