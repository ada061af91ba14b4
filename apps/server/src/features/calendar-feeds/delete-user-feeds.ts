import type { Context } from '../../context';
import { deleteFeed } from './delete-feed';

/** Deletes the feeds of `userId` with their busy blocks and sync jobs. */
export async function deleteUserFeeds(context: Context, userId: string): Promise<void> {
  const feedIds = await context.collections.calendarFeeds.distinct('_id', { userId }, { session: context.session });
  for (const feedId of feedIds) await deleteFeed(context, userId, feedId);
}
