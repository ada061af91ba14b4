import type { Context } from '../../context';

/** The $inc makes a transaction that assigns `scheduleId` conflict with one that deletes it or changes its scope. */
export async function lockSchedule({ collections, session }: Context, scheduleId: string): Promise<void> {
  await collections.schedules.updateOne({ _id: scheduleId }, { $inc: { version: 1 } }, { session });
}
