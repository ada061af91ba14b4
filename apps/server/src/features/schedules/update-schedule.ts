import type { Schedule, ScheduleInput, Scope } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { createValidationError } from '../../http/api-error';
import { resolveUpdatedOrgId } from '../../permissions';
import { enqueueFeedSyncs } from '../calendar-feeds/enqueue-feed-syncs';
import type { ScheduleDocument } from './collections';
import { listMeetingTypeIds } from './list-meeting-type-ids';
import { loadVisibleSchedule } from './load-schedule';
import { createSchedulePresenter } from './present-schedules';

/** A schedule in use stays in the scope of its meeting types. */
async function resolveScheduleOrgId(
  context: UserContext,
  schedule: ScheduleDocument,
  scope?: Scope,
): Promise<string | null> {
  const orgId = resolveUpdatedOrgId(context.actor, schedule, scope);
  if (orgId !== schedule.orgId && (await listMeetingTypeIds(context, schedule)).length > 0)
    throw createValidationError({ scope: 'Personal meeting types use this schedule. Give them another one first.' });
  return orgId;
}

export async function updateSchedule(
  context: UserContext,
  scheduleId: string,
  { name, scope, ...hours }: ScheduleInput,
): Promise<Schedule> {
  const updatedSchedule = await runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const schedule = await loadVisibleSchedule(transaction, scheduleId);
    const changes = schedule.isGlobal
      ? hours
      : { ...hours, name, orgId: await resolveScheduleOrgId(transaction, schedule, scope) };
    await collections.schedules.updateOne({ _id: scheduleId }, { $set: changes }, { session });
    // A feed's all-day and floating events are read in the zone of the global schedule.
    if (schedule.isGlobal && hours.timeZone !== schedule.timeZone)
      await enqueueFeedSyncs(transaction, schedule.ownerId);
    return { ...schedule, ...changes };
  });
  const presentSchedule = await createSchedulePresenter(context);
  return presentSchedule(updatedSchedule);
}
