import type { Schedule } from '@repo/contracts';
import type { UserContext } from '../../context';
import { buildOwnerVisibilityFilter } from '../../permissions';
import { createSchedulePresenter } from './present-schedules';

export async function listSchedules(context: UserContext): Promise<{ items: Schedule[] }> {
  const schedules = await context.collections.schedules.find(buildOwnerVisibilityFilter(context.actor)).toArray();
  schedules.sort(
    (first, second) => Number(second.isGlobal) - Number(first.isGlobal) || first.name.localeCompare(second.name),
  );
  return { items: schedules.map(await createSchedulePresenter(context)) };
}
