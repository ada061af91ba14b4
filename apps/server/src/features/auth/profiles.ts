import type { Host } from '@repo/contracts';
import type { Context } from '../../context';
import type { UserDocument } from './collections';

/** The public identity of a user or an organization. */
export interface Profile {
  id: string;
  name: string;
  handle: string;
  /** The zone of a public page until the visitor's is known. */
  timeZone: string;
}

export async function findProfile({ collections }: Context, profileId: string): Promise<Profile | undefined> {
  const user = await collections.users.findOne({ _id: profileId });
  if (user) return { id: user._id, name: user.displayName, handle: user.handle, timeZone: user.timeZone };
  const organization = await collections.organizations.findOne({ _id: profileId });
  if (organization)
    return { id: organization._id, name: organization.name, handle: organization.handle, timeZone: 'UTC' };
  return undefined;
}

/** Also resolves a former handle. */
export async function findProfileId({ collections }: Context, handle: string): Promise<string | undefined> {
  return (await collections.handles.findOne({ _id: handle.toLowerCase() }))?.profileId;
}

export async function findProfileByHandle(context: Context, handle: string): Promise<Profile | undefined> {
  const profileId = await findProfileId(context, handle);
  return profileId ? findProfile(context, profileId) : undefined;
}

export function buildProfileUrl({ config }: Context, handle: string): string {
  return `${config.publicUrl}/${handle}`;
}

export type UsersById = Map<string, UserDocument>;

export async function loadUsers({ collections, session }: Context, userIds: string[]): Promise<UsersById> {
  const users = await collections.users.find({ _id: { $in: [...new Set(userIds)] } }, { session }).toArray();
  return new Map(users.map((user) => [user._id, user]));
}

export function presentHost(usersById: UsersById, userId: string): Host {
  return { id: userId, displayName: usersById.get(userId)?.displayName ?? 'Former member' };
}
