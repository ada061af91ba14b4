import { isAdminRole, roleSchema, type Member, type Organization } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { buildProfileUrl, loadUsers } from '../auth/profiles';
import type { MembershipDocument } from './collections';
import { presentSentInvitation } from './invitations';
import { getActorOrgId } from './memberships';

function compareMembers(first: Member, second: Member): number {
  const roleOrder = roleSchema.options.indexOf(first.role) - roleSchema.options.indexOf(second.role);
  return roleOrder || first.displayName.localeCompare(second.displayName);
}

async function presentMembers(context: Context, memberships: MembershipDocument[]): Promise<Member[]> {
  const usersById = await loadUsers(
    context,
    memberships.flatMap(({ userId }) => userId ?? []),
  );
  const members = memberships.flatMap(({ userId, role }) => {
    const user = userId && usersById.get(userId);
    return user
      ? { id: user._id, displayName: user.displayName, email: user.email, timeZone: user.timeZone, role }
      : [];
  });
  return members.sort(compareMembers);
}

/** Reads the actor's role again, because the current request may have changed it. */
export async function getOrganization(context: UserContext, orgId = getActorOrgId(context)): Promise<Organization> {
  const { collections, actor } = context;
  const [organization, memberships] = await Promise.all([
    collections.organizations.findOne({ _id: orgId }),
    collections.memberships.find({ orgId }).sort({ inviteEmail: 1 }).toArray(),
  ]);
  const { name, handle } = requireFound(organization, 'organization');
  const members = await presentMembers(
    context,
    memberships.filter(({ status }) => status === 'active'),
  );
  const { role } = requireFound(
    members.find(({ id }) => id === actor.user._id),
    'organization',
  );
  const invitations = isAdminRole(role) ? memberships.filter(({ status }) => status === 'invited') : [];
  return {
    id: orgId,
    name,
    handle,
    profileUrl: buildProfileUrl(context, handle),
    role,
    members,
    invitations: invitations.map(presentSentInvitation),
  };
}
