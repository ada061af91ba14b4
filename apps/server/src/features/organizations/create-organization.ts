import type { Organization } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { runTransaction } from '../../database/run-transaction';
import { reserveGeneratedHandle } from '../auth/handles';
import { getOrganization } from './get-organization';
import { rethrowMembershipConflict } from './memberships';

export async function createOrganization(context: UserContext, name: string): Promise<Organization> {
  const { _id: ownerId, email } = context.actor.user;
  const orgId = createId();
  const createdAt = context.clock.getNow();
  await runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    await collections.memberships
      .insertOne(
        {
          _id: createId(),
          orgId,
          userId: ownerId,
          role: 'owner',
          status: 'active',
          inviteEmail: email,
          invitedAt: createdAt,
        },
        { session },
      )
      .catch(rethrowMembershipConflict);
    const handle = await reserveGeneratedHandle(transaction, name, { profileKind: 'organization', profileId: orgId });
    await collections.organizations.insertOne({ _id: orgId, name, handle, ownerId, createdAt }, { session });
  });
  return getOrganization(context, orgId);
}
