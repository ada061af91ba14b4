import { endpoints } from '@repo/contracts';
import { addMember, createBooking, createMeetingType, inviteMember } from './api-factories';

// These factories take a dev server client, so screen and browser tests share them.

export function inviteAccount(admin, { email }, role = 'member') {
  return inviteMember(admin, email, role);
}

export async function createOwnerAccount(server, organizationName = 'Northlight') {
  const owner = await server.createAccount({ displayName: 'Sofia Lind', email: server.createEmailAddress('sofia') });
  await owner.call(endpoints.createOrganization, { body: { name: organizationName } });
  return owner;
}

export async function createTeammateAccount(server, owner, { displayName = 'Rina Shah', role = 'member' } = {}) {
  const email = server.createEmailAddress(displayName.split(' ')[0].toLowerCase());
  const teammate = await server.createAccount({ displayName, email });
  await addMember(owner, teammate, role);
  return teammate;
}

/** Gives `host` a new meeting type named `name`, booked next Monday at each of `times`. */
export async function bookHostOnMonday(server, host, name, times) {
  const meetingType = await createMeetingType(host, { name });
  for (const time of times) {
    await createBooking(server, meetingType, server.getNextMondayAt(time), { email: server.createEmailAddress() });
  }
}
