import type { User } from '@repo/contracts';
import type { UserContext } from '../../context';
import { buildProfileUrl } from './profiles';
import { loadActor } from './sessions';

async function loadOrganizationSummary(context: UserContext): Promise<User['organization']> {
  const { membership } = context.actor;
  const organization = membership && (await context.collections.organizations.findOne({ _id: membership.orgId }));
  if (!organization) return null;
  return {
    id: organization._id,
    name: organization.name,
    profileUrl: buildProfileUrl(context, organization.handle),
    role: membership.role,
  };
}

export async function getCurrentUser(context: UserContext): Promise<User> {
  const { user } = context.actor;
  const { _id: id, email, displayName, timeZone, handle, passwordHash, notificationSettings } = user;
  return {
    id,
    email,
    displayName,
    timeZone,
    uses24HourClock: user.uses24HourClock ?? true,
    handle,
    notificationSettings,
    profileUrl: buildProfileUrl(context, handle),
    hasPassword: passwordHash !== null,
    organization: await loadOrganizationSummary(context),
  };
}

/** Reads the user again, for the response to a request that changed them. */
export async function reloadCurrentUser(context: UserContext): Promise<User> {
  const { user, sessionId } = context.actor;
  return getCurrentUser({ ...context, actor: await loadActor(context, user._id, sessionId) });
}
