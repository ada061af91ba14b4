import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import { hashToken } from '../../tokens';
import { findProfile } from '../auth/profiles';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { PublishedMeetingType } from '../meeting-types/published-meeting-type';
import type { ShareLinkDocument } from './collections';
import { buildSharePath } from './share-link-urls';
import { getSharedInterval } from './shared-slots';

function hasLinkEnded(link: ShareLinkDocument, { secretToken, poll }: MeetingTypeDocument, now: Date): boolean {
  const predatesSecretToken = secretToken !== null && link.secretTokenHash !== hashToken(secretToken);
  const isLinkToFormerPoll = link.rangeStart === null && !poll;
  return predatesSecretToken || isLinkToFormerPoll || getSharedInterval(link).end <= now.getTime();
}

/**
 * An unknown link, an ended one and one of an inactive type all give the same error.
 * The result has the link's own `path` and no `token`, so no page can reveal the meeting type's URL.
 */
export async function resolveShareLink(
  context: Context,
  token = '',
): Promise<PublishedMeetingType & { link: ShareLinkDocument }> {
  const { collections, clock } = context;
  const link = await collections.shareLinks.findOne({ _id: token });
  const meetingType = link && (await collections.meetingTypes.findOne({ _id: link.meetingTypeId, active: true }));
  if (!meetingType || hasLinkEnded(link, meetingType, clock.getNow())) {
    throw new ApiError('not_found', 'share link not found');
  }
  return {
    link,
    meetingType,
    profile: requireFound(await findProfile(context, meetingType.profileId), 'profile'),
    path: buildSharePath(link),
    allowedInterval: getSharedInterval(link),
    defaultTimeZone: link.timeZone,
  };
}
