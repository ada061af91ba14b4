import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import { generateSlug } from '../meeting-types/slugs';
import type { MemberRemoval } from './collections';

/** Saves `changes`. A type that moves to another handle gets a numeric suffix if its slug is taken there. */
async function saveMeetingType(
  transaction: Context,
  { _id, slug, profileId }: MeetingTypeDocument,
  changes: Partial<MeetingTypeDocument> & { profileId: string },
): Promise<void> {
  const { collections, session } = transaction;
  const isSlugTaken =
    changes.profileId !== profileId &&
    (await collections.meetingTypes.findOne({ profileId: changes.profileId, slug }, { session })) !== null;
  const newSlug = isSlugTaken ? await generateSlug(transaction, changes.profileId, slug) : slug;
  await collections.meetingTypes.updateOne({ _id }, { $set: { ...changes, slug: newSlug } }, { session });
}

/** Takes a removed member off the organization's meeting types, and passes their types and schedules to its owner. */
export async function transferMemberMeetingTypes(
  transaction: Context,
  orgId: string,
  { userId, newOwnerId }: MemberRemoval,
): Promise<void> {
  const { collections, session } = transaction;
  const replaceUserId = (id: string): string => (id === userId ? newOwnerId : id);
  const meetingTypes = await collections.meetingTypes.find({ orgId }, { session }).sort({ createdAt: 1 }).toArray();

  for (const meetingType of meetingTypes) {
    const { ownerId, profileId, hostIds, hostMode, active } = meetingType;
    const lastAssignments = Object.entries(meetingType.lastAssignments);
    if (![ownerId, ...hostIds].includes(userId) && !(userId in meetingType.lastAssignments)) continue;
    const remainingHostIds = hostIds.filter((hostId) => hostId !== userId);
    await saveMeetingType(transaction, meetingType, {
      ownerId: replaceUserId(ownerId),
      profileId: replaceUserId(profileId),
      hostIds: remainingHostIds,
      hostMode: remainingHostIds.length > 1 ? hostMode : 'collective',
      active: active && remainingHostIds.length > 0,
      lastAssignments: Object.fromEntries(lastAssignments.filter(([hostId]) => hostId !== userId)),
    });
  }
  await collections.schedules.updateMany({ ownerId: userId, orgId }, { $set: { ownerId: newOwnerId } }, { session });
}

/** Gives the owner of a meeting type a personal copy of its custom schedule, if a teammate owns that. */
async function copyTeammateSchedules({ collections, session }: Context, orgId: string): Promise<void> {
  for (const schedule of await collections.schedules.find({ orgId }, { session }).toArray()) {
    const usageFilter = { orgId, scheduleId: schedule._id };
    for (const ownerId of await collections.meetingTypes.distinct('ownerId', usageFilter, { session })) {
      if (ownerId === schedule.ownerId) continue;
      const scheduleId = createId();
      await collections.schedules.insertOne({ ...schedule, _id: scheduleId, ownerId, orgId: null }, { session });
      await collections.meetingTypes.updateMany({ ...usageFilter, ownerId }, { $set: { scheduleId } }, { session });
    }
  }
}

/** Makes each meeting type and custom schedule of a deleted organization personal to its `ownerId`. */
export async function convertMeetingTypesToPersonal(transaction: Context, orgId: string): Promise<void> {
  const { collections, session } = transaction;
  await copyTeammateSchedules(transaction, orgId);
  await collections.schedules.updateMany({ orgId }, { $set: { orgId: null } }, { session });
  const meetingTypes = await collections.meetingTypes.find({ orgId }, { session }).sort({ createdAt: 1 }).toArray();
  for (const meetingType of meetingTypes) {
    await saveMeetingType(transaction, meetingType, {
      orgId: null,
      profileId: meetingType.ownerId,
      hostIds: [meetingType.ownerId],
      hostMode: 'collective',
      lastAssignments: {},
    });
  }
}
