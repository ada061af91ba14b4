import { appendQuery, type MeetingType } from '@repo/contracts';
import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { canEditRecord } from '../../permissions';
import { buildProfileUrl, loadUsers, presentHost } from '../auth/profiles';
import type { PollVoteDocument } from '../polls/collections';
import { presentPoll } from '../polls/present-poll';
import type { MeetingTypeDocument } from './collections';
import { isDurationLocked, isKindLocked } from './locked-fields';

export async function presentMeetingTypes(
  context: UserContext,
  meetingTypes: MeetingTypeDocument[],
): Promise<MeetingType[]> {
  const { actor, collections, clock } = context;
  const pollIds = meetingTypes.filter(({ poll }) => poll).map(({ _id }) => _id);
  const [usersById, organization, votes] = await Promise.all([
    loadUsers(
      context,
      meetingTypes.flatMap(({ hostIds, profileId }) => [...hostIds, profileId]),
    ),
    actor.membership && collections.organizations.findOne({ _id: actor.membership.orgId }),
    collections.pollVotes
      .find({ meetingTypeId: { $in: pollIds } })
      .project<Pick<PollVoteDocument, 'meetingTypeId' | 'slotStarts'>>({ meetingTypeId: 1, slotStarts: 1 })
      .toArray(),
  ]);
  const votesByPollId = new Map<string, typeof votes>(pollIds.map((pollId) => [pollId, []]));
  for (const vote of votes) votesByPollId.get(vote.meetingTypeId)?.push(vote);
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
      isKindLocked: isKindLocked(meetingType),
      isDurationLocked: isDurationLocked(meetingType),
      poll: meetingType.poll && presentPoll(meetingType.poll, votesByPollId.get(meetingType._id) ?? [], clock.getNow()),
    };
  });
}

export async function presentMeetingType(context: UserContext, meetingType: MeetingTypeDocument): Promise<MeetingType> {
  const [presented] = await presentMeetingTypes(context, [meetingType]);
  return requireFound(presented, 'meeting type');
}
