import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { listMeetingTypeIds } from './list-meeting-type-ids';
import { loadVisibleSchedule } from './load-schedule';

export function deleteSchedule(context: UserContext, scheduleId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { collections, session } = transaction;
    const schedule = await loadVisibleSchedule(transaction, scheduleId);
    if (schedule.isGlobal) throw new ApiError('forbidden', `scheduleId=${scheduleId} is global and cannot be deleted`);
    if ((await listMeetingTypeIds(transaction, schedule)).length > 0)
      throw new ApiError('schedule_in_use', `a meeting type uses scheduleId=${scheduleId}`);
    await collections.schedules.deleteOne({ _id: scheduleId }, { session });
  });
}
