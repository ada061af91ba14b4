import type { Context } from '../../context';
import type { ScheduleDocument } from './collections';

/** Lists every meeting type that uses a custom schedule. A type and its schedule always have the same scope. */
export function listMeetingTypeIds(
  { collections, session }: Context,
  { _id: scheduleId, ownerId, orgId }: ScheduleDocument,
): Promise<string[]> {
  const scopeFilter = orgId ? { orgId } : { orgId, ownerId };
  return collections.meetingTypes.distinct('_id', { ...scopeFilter, scheduleId }, { session });
}
