import type { NotificationSettings, User } from '@repo/contracts';
import type { UserContext } from '../../context';
import { reloadCurrentUser } from '../auth/get-current-user';

/** Sets each field by its path, so that concurrent changes to different settings both apply. */
export async function updateNotificationSettings(
  context: UserContext,
  changes: Partial<NotificationSettings>,
): Promise<User> {
  const entries = Object.entries(changes).map(([name, isEnabled]) => [`notificationSettings.${name}`, isEnabled]);
  await context.collections.users.updateOne({ _id: context.actor.user._id }, { $set: Object.fromEntries(entries) });
  return reloadCurrentUser(context);
}
