import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { deleteFeed } from './delete-feed';

export async function removeCalendarFeed(context: UserContext, feedId: string): Promise<void> {
  const isDeleted = await deleteFeed(context, context.actor.user._id, feedId);
  if (!isDeleted) throw new ApiError('not_found', 'calendar feed not found');
}
