import type { Schedule } from '@repo/contracts';
import type { UserContext } from '../../context';
import { buildOwnerVisibilityFilter } from '../../permissions';

export async function listSchedules({ collections, actor }: UserContext): Promise<{ items: Schedule[] }> {
  const schedules = await collections.schedules.find(buildOwnerVisibilityFilter(actor)).toArray();
  return { items: schedules.map((schedule) => ({ ...schedule, id: schedule._id })) };
}
