import type { Context } from '../../context';

/** Makes the sync job of each feed of `userId` due now. A job has the `_id` of its feed. */
export async function enqueueFeedSyncs({ collections, session, clock }: Context, userId: string): Promise<void> {
  const feedIds = await collections.calendarFeeds.distinct('_id', { userId }, { session });
  await collections.calendarFeeds.updateMany({ userId }, { $unset: { validators: true } }, { session });
  await collections.jobs.updateMany(
    { _id: { $in: feedIds } },
    { $set: { runAt: clock.getNow(), attemptCount: 0 }, $unset: { claimId: true } },
    { session },
  );
}
