import type { Context } from '../../context';

/** Deletes the feeds of `userId` with their busy blocks and sync jobs. */
export async function deleteUserFeeds({ collections, session }: Context, userId: string): Promise<void> {
  const feedIds = await collections.calendarFeeds.distinct('_id', { userId }, { session });
  await collections.calendarFeeds.deleteMany({ userId }, { session });
  await collections.busyBlocks.deleteMany({ userId }, { session });
  await collections.jobs.deleteMany({ _id: { $in: feedIds } }, { session });
}
