import type { AssignableRole, Organization, Role } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { assertCanManageMember, assertOrganizationOwner } from '../../permissions';
import { getOrganization } from './get-organization';
import { loadMembership, runOrganizationTransaction } from './memberships';

async function setRole(transaction: Context, orgId: string, userId: string, role: Role): Promise<void> {
  const { _id } = await loadMembership(transaction, orgId, userId);
  await transaction.collections.memberships.updateOne({ _id }, { $set: { role } }, { session: transaction.session });
}

export async function changeMemberRole(
  context: UserContext,
  userId: string,
  role: AssignableRole,
): Promise<Organization> {
  await runOrganizationTransaction(context, async (transaction, organization) => {
    assertCanManageMember(transaction.actor, organization, userId);
    await setRole(transaction, organization._id, userId, role);
  });
  return getOrganization(context);
}

/** The previous owner becomes an admin. */
export async function transferOwnership(context: UserContext, newOwnerId: string): Promise<Organization> {
  await runOrganizationTransaction(context, async (transaction, { _id: orgId, ownerId }) => {
    const { collections, session, actor } = transaction;
    assertOrganizationOwner(actor);
    await setRole(transaction, orgId, ownerId, 'admin');
    await setRole(transaction, orgId, newOwnerId, 'owner');
    await collections.organizations.updateOne({ _id: orgId }, { $set: { ownerId: newOwnerId } }, { session });
  });
  return getOrganization(context);
}
