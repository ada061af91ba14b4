import { SCHEDULE_LIMITS, type Schedule, type ScheduleInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { ApiError } from '../../http/api-error';
import { resolveOrgId } from '../../permissions';
import { createSchedulePresenter } from './present-schedules';

export async function createSchedule(context: UserContext, { scope, ...settings }: ScheduleInput): Promise<Schedule> {
  const { actor, collections } = context;
  const ownerId = actor.user._id;
  const maxCount = SCHEDULE_LIMITS.customScheduleCount;
  if ((await collections.schedules.countDocuments({ ownerId, isGlobal: false })) >= maxCount) {
    throw new ApiError('limit_exceeded', `ownerId=${ownerId} already has ${maxCount} custom schedules`, {
      name: `You can have at most ${maxCount} schedules. Delete one first.`,
    });
  }
  const schedule = { ...settings, _id: createId(), ownerId, orgId: resolveOrgId(actor, scope), isGlobal: false };
  await collections.schedules.insertOne(schedule);
  const presentSchedule = await createSchedulePresenter(context);
  return presentSchedule(schedule);
}
