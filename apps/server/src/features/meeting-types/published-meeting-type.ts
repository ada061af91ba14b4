import type { Interval } from '@repo/scheduling';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import { areTokensEqual } from '../../tokens';
import { findProfile, findProfileId, type Profile } from '../auth/profiles';
import type { MeetingTypeDocument } from './collections';

/** A meeting type as an invitee reached it: by handle and slug, or through a share link. */
export interface PublishedMeetingType {
  meetingType: MeetingTypeDocument;
  profile: Profile;
  /** The path of its booking page. */
  path: string;
  /** The secret token that links between its pages must carry. */
  token?: string;
  /** Restricts slot starts to a share link's date range. */
  allowedInterval?: Interval;
  /** The zone of its pages until the visitor's is known. */
  defaultTimeZone: string;
  /** The hosts of a team type. `registerMeetingTypePages` sets it. */
  hostNames?: string;
}

interface MeetingTypeAddress {
  handle: string;
  slug: string;
  token?: string;
}

/** An unknown type, an inactive one and a secret one without its token all give the same error. */
export async function loadMeetingTypeByAddress(
  context: Context,
  { handle, slug, token = '' }: MeetingTypeAddress,
): Promise<MeetingTypeDocument> {
  const profileId = await findProfileId(context, handle);
  const meetingType =
    profileId &&
    (await context.collections.meetingTypes.findOne({ profileId, slug: slug.toLowerCase(), active: true }));
  if (!meetingType || (meetingType.secretToken !== null && !areTokensEqual(meetingType.secretToken, token))) {
    throw new ApiError('not_found', 'meeting type not found');
  }
  return meetingType;
}

export async function loadPublishedMeetingType(
  context: Context,
  address: MeetingTypeAddress,
): Promise<PublishedMeetingType> {
  const meetingType = await loadMeetingTypeByAddress(context, address);
  const profile = requireFound(await findProfile(context, meetingType.profileId), 'meeting type');
  return {
    meetingType,
    profile,
    path: `/${profile.handle}/${meetingType.slug}`,
    token: meetingType.secretToken ?? undefined,
    defaultTimeZone: profile.timeZone,
  };
}
