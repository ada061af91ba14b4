import type { Context } from '../../context';
import type { UserDocument } from '../auth/collections';
import { loadUsers, type Profile, type UsersById } from '../auth/profiles';
import { isPollOpen } from '../polls/is-poll-open';
import type { MeetingTypeDocument } from './collections';

/** What a public profile lists. */
export interface ProfileListing {
  profile: Profile;
  bookableTypes: MeetingTypeDocument[];
  openPolls: MeetingTypeDocument[];
  /** An organization's active members, by name. Empty for a user. */
  members: UserDocument[];
  /** Holds every host of the listed types. */
  usersById: UsersById;
}

export async function loadProfileListing(context: Context, profile: Profile): Promise<ProfileListing> {
  const { collections, clock } = context;
  const [meetingTypes, memberships] = await Promise.all([
    collections.meetingTypes
      .find({ profileId: profile.id, active: true, secretToken: null })
      .sort({ createdAt: 1 })
      .toArray(),
    collections.memberships.find({ orgId: profile.id, status: 'active' }).toArray(),
  ]);
  const memberIds = memberships.flatMap(({ userId }) => userId ?? []);
  const usersById = await loadUsers(context, [...memberIds, ...meetingTypes.flatMap(({ hostIds }) => hostIds)]);
  return {
    profile,
    usersById,
    bookableTypes: meetingTypes.filter(({ kind }) => kind !== 'poll'),
    openPolls: meetingTypes.filter((meetingType) => isPollOpen(meetingType, clock.getNow())),
    members: memberIds
      .flatMap((memberId) => usersById.get(memberId) ?? [])
      .sort((first, second) => first.displayName.localeCompare(second.displayName)),
  };
}
