import { endpoints } from '@repo/contracts';
import { REQUEST_BATCH_DURATION_MS } from '../../src/features/organizations/batch-job';
import { addMember, createUser } from './factories';

/** Creates Northlight with these users in their roles, discards the invitation emails, and returns its id. */
export async function createOrganization(server, owner, { admins = [], members = [] } = {}) {
  const { id } = await owner.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  for (const admin of admins) await addMember(owner, admin, 'admin');
  for (const member of members) await addMember(owner, member);
  await server.deliverEmails();
  return id;
}

/** Creates Northlight with the owner Sofia, the admin Jonas and the member Rina. */
export async function createTeam(server) {
  const owner = await createUser(server, { displayName: 'Sofia Lind' });
  const admin = await createUser(server, { displayName: 'Jonas Berg' });
  const member = await createUser(server, { displayName: 'Rina Shah' });
  const orgId = await createOrganization(server, owner, { admins: [admin], members: [member] });
  return { orgId, owner, admin, member };
}

export function removeMember(actor, member, reassignToId = null) {
  return actor.call(endpoints.removeMember, { params: { id: member.id }, body: { reassignToId } });
}

/** Lists the roster as 'Sofia Lind: owner'. */
export async function listRoles(viewer) {
  const { members } = await viewer.call(endpoints.getOrganization);
  return members.map(({ displayName, role }) => `${displayName}: ${role}`);
}

export function listHostNames({ hosts }) {
  return hosts.map(({ displayName }) => displayName);
}

/** Runs `sendRequest` while time passes so fast that the request stops after one batch and leaves the rest to its job. */
export async function sendWithExpiredDeadline(server, sendRequest) {
  const { getNow, advance } = server.clock;
  server.clock.getNow = () => advance(REQUEST_BATCH_DURATION_MS);
  const result = await sendRequest();
  server.clock.getNow = getNow;
  return result;
}
