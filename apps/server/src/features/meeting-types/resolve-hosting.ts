import type { MeetingTypeInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createValidationError } from '../../http/api-error';
import {
  assertOrganizationAdmin,
  buildOwnerVisibilityFilter,
  resolveOrgId,
  resolveUpdatedOrgId,
} from '../../permissions';
import type { MeetingTypeDocument } from './collections';

/** Whose calendars and which schedule a meeting type uses. */
export type Hosting = Pick<MeetingTypeDocument, 'orgId' | 'hostIds' | 'scheduleId'>;
type HostingInput = Pick<MeetingTypeInput, 'scope' | 'hostIds' | 'scheduleId'>;

/** The hosting of a new meeting type before its input applies. */
export function createDefaultHosting({ actor }: UserContext, { scope }: HostingInput): Hosting {
  return { orgId: resolveOrgId(actor, scope), hostIds: [actor.user._id], scheduleId: null };
}

async function assertValidHosts(context: UserContext, stored: Hosting, { orgId, hostIds }: Hosting): Promise<void> {
  const { actor, collections, session } = context;
  if (orgId === null) {
    if (hostIds.length === 1 && hostIds[0] === actor.user._id) return;
    throw createValidationError({ hostIds: 'Only you can host a personal meeting type.' });
  }
  const teammateIds = hostIds.filter((hostId) => hostId !== actor.user._id && !stored.hostIds.includes(hostId));
  if (teammateIds.length === 0) return;
  assertOrganizationAdmin(actor, orgId);
  const memberCount = await collections.memberships.countDocuments(
    { orgId, status: 'active', userId: { $in: teammateIds } },
    { session },
  );
  if (memberCount < teammateIds.length) {
    throw createValidationError({ hostIds: 'Choose hosts who are members of your organization.' });
  }
}

/** Returns null for the caller's global schedule. */
async function resolveScheduleId(
  { actor, collections, session }: UserContext,
  stored: Hosting,
  { orgId, scheduleId }: Hosting,
): Promise<string | null> {
  if (scheduleId === null || (scheduleId === stored.scheduleId && orgId === stored.orgId)) return scheduleId;
  const schedule = await collections.schedules.findOne(
    { _id: scheduleId, ...buildOwnerVisibilityFilter(actor) },
    { session },
  );
  if (!schedule) throw createValidationError({ scheduleId: 'That schedule is no longer available. Choose another.' });
  if (schedule.isGlobal) return null;
  if (schedule.orgId === orgId) return scheduleId;
  throw createValidationError({
    scheduleId:
      orgId === null
        ? 'That schedule belongs to the organization. Choose a personal one, or Global.'
        : 'That schedule is personal. Move it into the organization first, or choose another.',
  });
}

/** Applies `input` to `stored`, and refuses a scope, host or schedule that the caller may not choose. */
export async function resolveHosting(context: UserContext, stored: Hosting, input: HostingInput): Promise<Hosting> {
  const { scope, hostIds = stored.hostIds, scheduleId = stored.scheduleId } = input;
  const hosting = { orgId: resolveUpdatedOrgId(context.actor, stored, scope), hostIds, scheduleId };
  await assertValidHosts(context, stored, hosting);
  return { ...hosting, scheduleId: await resolveScheduleId(context, stored, hosting) };
}
