import type { NotificationSettings, PushData } from '@repo/contracts';
import type { Context } from '../../context';
import { buildHostVisibilityFilter, type Actor } from '../../permissions';
import { loadUsers } from '../auth/profiles';

export interface PushRecipient {
  token: string;
  timeZone: string;
  uses24HourClock?: boolean;
}

const SETTING_NAMES: Record<PushData['type'], keyof NotificationSettings> = {
  'booking.created': 'bookingCreated',
  'booking.cancelled': 'bookingCancelled',
  'booking.rescheduled': 'bookingRescheduled',
  'booking.reminder': 'bookingReminder',
  'poll.voted': 'pollVoted',
  'invite.accepted': 'inviteAccepted',
};

async function canSeeSubject({ collections }: Context, viewer: Actor, data: PushData): Promise<boolean> {
  const filter = buildHostVisibilityFilter(viewer);
  if (data.bookingId) return (await collections.bookings.countDocuments({ _id: data.bookingId, ...filter })) > 0;
  if (data.meetingTypeId)
    return (await collections.meetingTypes.countDocuments({ _id: data.meetingTypeId, ...filter })) > 0;
  return viewer.membership !== null;
}

/** Lists the phones of the users among `userIds` who have this type of push enabled and may see its subject now. */
export async function listPushRecipients(
  context: Context,
  userIds: string[],
  data: PushData,
): Promise<PushRecipient[]> {
  const { collections, clock } = context;
  const sessions = await collections.sessions
    .find({ userId: { $in: userIds }, pushToken: { $exists: true }, expiresAt: { $gt: clock.getNow() } })
    .toArray();
  if (sessions.length === 0) return [];
  const usersById = await loadUsers(context, userIds);

  const recipients: PushRecipient[] = [];
  for (const { _id: sessionId, userId, pushToken } of sessions) {
    const user = usersById.get(userId);
    if (!pushToken || !user?.notificationSettings[SETTING_NAMES[data.type]]) continue;
    const membership = await collections.memberships.findOne({ userId, status: 'active' });
    if (await canSeeSubject(context, { user, sessionId, membership }, data))
      recipients.push({ token: pushToken, timeZone: user.timeZone, uses24HourClock: user.uses24HourClock });
  }
  return recipients;
}
