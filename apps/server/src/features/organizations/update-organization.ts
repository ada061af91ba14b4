import type { Organization, OrganizationUpdate } from '@repo/contracts';
import type { UserContext } from '../../context';
import { assertOrganizationAdmin } from '../../permissions';
import { changeHandle } from '../auth/handles';
import { getOrganization } from './get-organization';
import { runOrganizationTransaction } from './memberships';

export async function updateOrganization(context: UserContext, update: OrganizationUpdate): Promise<Organization> {
  await runOrganizationTransaction(context, async (transaction, organization) => {
    const { collections, session, actor } = transaction;
    const { name = organization.name, handle = organization.handle } = update;
    assertOrganizationAdmin(actor, organization._id);
    await changeHandle(transaction, { profileKind: 'organization', profileId: organization._id }, handle);
    await collections.organizations.updateOne({ _id: organization._id }, { $set: { name, handle } }, { session });
  });
  return getOrganization(context);
}
