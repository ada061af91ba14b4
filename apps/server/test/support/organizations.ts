import { endpoints } from '@repo/contracts';
import { createUser } from './factories';

export function inviteMember(admin, email, role = 'member') {
  return admin.call(endpoints.inviteMember, { body: { email, role } });
}

export async function addMember(admin, user, role = 'member') {
  const { id } = await inviteMember(admin, user.email, role);
  await user.call(endpoints.acceptInvitation, { params: { id } });
}

/** Creates Northlight through the API, with the owner Sofia, the admin Jonas and the member Rina. */
export async function createTeam(server) {
  const owner = await createUser(server, { displayName: 'Sofia Lind' });
  const admin = await createUser(server, { displayName: 'Jonas Berg' });
  const member = await createUser(server, { displayName: 'Rina Shah' });
  const { id: orgId } = await owner.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  await addMember(owner, admin, 'admin');
  await addMember(owner, member);
  await server.deliverEmails();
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

export async function listMeetingTypes(viewer) {
  return (await viewer.call(endpoints.listMeetingTypes)).items;
}

export async function listBookings(viewer, filter = 'upcoming') {
  return (await viewer.call(endpoints.listBookings, { query: { filter } })).items;
}

export function listHostNames({ hosts }) {
  return hosts.map(({ displayName }) => displayName);
}

/** Resolves to the error code of a refused request. */
export async function getErrorCode(user, endpoint, request) {
  return (await user.send(endpoint, request)).body.error?.code;
}
