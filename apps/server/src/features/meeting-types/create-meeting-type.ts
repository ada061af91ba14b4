import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { resolveOrgId } from '../../permissions';
import type { MeetingTypeDocument } from './collections';
import { presentMeetingType } from './present-meeting-types';
import { generateSlug, rethrowSlugConflict } from './slugs';

export async function createMeetingType(context: UserContext, input: MeetingTypeInput): Promise<MeetingType> {
  const { actor, collections, clock } = context;
  const ownerId = actor.user._id;
  const meetingType: MeetingTypeDocument = {
    ...input,
    _id: createId(),
    ownerId,
    orgId: resolveOrgId(actor),
    profileId: ownerId,
    slug: input.slug ?? (await generateSlug(context, ownerId, input.name)),
    hostIds: [ownerId],
    hostMode: 'collective',
    kind: 'one_on_one',
    maxParticipants: 1,
    scheduleId: null,
    secretToken: null,
    poll: null,
    bookingCount: 0,
    lastAssignments: {},
    createdAt: clock.getNow(),
  };
  await collections.meetingTypes.insertOne(meetingType).catch(rethrowSlugConflict);
  return presentMeetingType(context, meetingType);
}
