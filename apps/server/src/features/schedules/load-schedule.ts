import type { UserContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { buildOwnerVisibilityFilter } from '../../permissions';
import type { ScheduleDocument } from './collections';

/** Whoever sees a schedule may also edit it. */
export async function loadVisibleSchedule(
  { collections, session, actor }: UserContext,
  scheduleId: string,
): Promise<ScheduleDocument> {
  const filter = { _id: scheduleId, ...buildOwnerVisibilityFilter(actor) };
  return requireFound(await collections.schedules.findOne(filter, { session }), 'schedule');
}
