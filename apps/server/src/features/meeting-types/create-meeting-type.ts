import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { lockSchedule } from '../schedules/lock-schedule';
import type { MeetingTypeDocument } from './collections';
import { presentMeetingType } from './present-meeting-types';
import { createDefaultHosting } from './resolve-hosting';
import { resolveSettings, type MeetingTypeSettings } from './resolve-settings';
import { runSettingsTransaction } from './run-settings-transaction';
import { generateSlug, rethrowSlugConflict } from './slugs';

/** Inserts a type that the caller owns. A null `slug` is generated from the name. */
export async function insertMeetingType(
  context: UserContext,
  settings: MeetingTypeSettings,
  slug: string | null,
): Promise<MeetingTypeDocument> {
  const { actor, collections, clock, session } = context;
  const ownerId = actor.user._id;
  const profileId = settings.orgId !== null && settings.hostIds.length > 1 ? settings.orgId : ownerId;
  const meetingType: MeetingTypeDocument = {
    ...settings,
    _id: createId(),
    ownerId,
    profileId,
    slug: slug ?? (await generateSlug(context, profileId, settings.name)),
    bookingCount: 0,
    lastAssignments: {},
    createdAt: clock.getNow(),
  };
  if (settings.scheduleId) await lockSchedule(context, settings.scheduleId);
  await collections.meetingTypes.insertOne(meetingType, { session }).catch(rethrowSlugConflict);
  return meetingType;
}

export async function createMeetingType(
  context: UserContext,
  { slug, ...input }: MeetingTypeInput,
): Promise<MeetingType> {
  const defaults = {
    ...createDefaultHosting(context, input),
    kind: 'one_on_one',
    maxParticipants: 1,
    hostMode: 'collective',
    secretToken: null,
    poll: null,
  } as const;
  const meetingType = await runSettingsTransaction(context, async (transaction) =>
    insertMeetingType(transaction, await resolveSettings(transaction, defaults, input), slug),
  );
  return presentMeetingType(context, meetingType);
}
