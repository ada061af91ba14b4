import type { Context, UserContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runTransaction } from '../../database/run-transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { MembershipDocument, OrganizationDocument } from './collections';

export type LockedOrganization = Required<OrganizationDocument>;

export function getActorOrgId({ actor }: UserContext): string {
  return requireFound(actor.membership, 'organization').orgId;
}

export async function loadMembership(
  { collections, session }: Context,
  orgId: string,
  userId: string,
): Promise<MembershipDocument> {
  return requireFound(
    await collections.memberships.findOne({ orgId, userId, status: 'active' }, { session }),
    'member',
  );
}

/** The $inc makes concurrent transactions that change one organization's memberships conflict. */
export async function lockOrganization({ collections, session }: Context, orgId: string): Promise<LockedOrganization> {
  const organization = await collections.organizations.findOneAndUpdate(
    { _id: orgId },
    { $inc: { version: 1 } },
    { session, returnDocument: 'after' },
  );
  return requireFound(organization, 'organization') as LockedOrganization;
}

/** Runs `operation` with the actor's organization locked, and with the role that the actor has under that lock. */
export function runOrganizationTransaction<Result>(
  context: UserContext,
  operation: (transaction: UserContext, organization: LockedOrganization) => Promise<Result>,
): Promise<Result> {
  const orgId = getActorOrgId(context);
  return runTransaction(context, async (transaction) => {
    const organization = await lockOrganization(transaction, orgId);
    const { role } = await loadMembership(transaction, orgId, context.actor.user._id);
    return operation({ ...transaction, actor: { ...context.actor, membership: { orgId, role } } }, organization);
  });
}

/** Rethrows a violation of the unique index that allows one active membership per user. */
export function rethrowMembershipConflict(error: unknown): never {
  throw isDuplicateKeyError(error) ? new ApiError('already_member', 'the user already has an organization') : error;
}
