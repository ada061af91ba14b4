import { appendQuery, type MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { canEditRecord } from '../../permissions';
import { buildProfileUrl, loadUsers, presentHost } from '../auth/profiles';
import type { MeetingTypeDocument } from './collections';

export async function presentMeetingTypes(
  context: UserContext,
  meetingTypes: MeetingTypeDocument[],
): Promise<MeetingType[]> {
  const { actor, collections } = context;
  const [usersById, organization] = await Promise.all([
    loadUsers(
      context,
      meetingTypes.flatMap(({ hostIds, profileId }) => [...hostIds, profileId]),
    ),
    actor.membership && collections.organizations.findOne({ _id: actor.membership.orgId }),
  ]);
  return meetingTypes.map((meetingType) => {
    const { handle } = requireFound(usersById.get(meetingType.profileId) ?? organization, 'profile');
    return {
      ...meetingType,
      id: meetingType._id,
      hosts: meetingType.hostIds.map((hostId) => presentHost(usersById, hostId)),
      secret: meetingType.secretToken !== null,
      url: appendQuery(`${buildProfileUrl(context, handle)}/${meetingType.slug}`, {
        token: meetingType.secretToken ?? undefined,
      }),
      canEdit: canEditRecord(actor, meetingType),
    };
  });
}

export async function presentMeetingType(context: UserContext, meetingType: MeetingTypeDocument): Promise<MeetingType> {
  const [presented] = await presentMeetingTypes(context, [meetingType]);
  return requireFound(presented, 'meeting type');
}
