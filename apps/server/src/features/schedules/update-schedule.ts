import type { Schedule, ScheduleInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { enqueueFeedSyncs } from '../calendar-feeds/enqueue-feed-syncs';
import { resolveUpdatedOrgId } from '../clients/record-scope';
import { loadVisibleSchedule } from './load-schedule';
import { createSchedulePresenter } from './present-schedules';

export async function updateSchedule(
  context: UserContext,
  scheduleId: string,
  { name, scope, ...hours }: ScheduleInput,
): Promise<Schedule> {
  const updatedSchedule = await runTransaction(context, async (transaction) => {
    const { actor, collections, session } = transaction;
    const schedule = await loadVisibleSchedule(transaction, scheduleId);
    const changes = schedule.isGlobal ? hours : { ...hours, name, orgId: resolveUpdatedOrgId(actor, schedule, scope) };
    await collections.schedules.updateOne({ _id: scheduleId }, { $set: changes }, { session });
    // A feed's all-day and floating events are read in the zone of the global schedule.
    if (schedule.isGlobal && hours.timeZone !== schedule.timeZone)
      await enqueueFeedSyncs(transaction, schedule.ownerId);
    return { ...schedule, ...changes };
  });
  const presentSchedule = await createSchedulePresenter(context);
  return presentSchedule(updatedSchedule);
}
