import { countTakenSeats, isAdminRole, LIMITS, type Booking, type User } from '@repo/contracts';

export type BookingAction =
  'edit' | 'reschedule' | 'cancel' | 'addParticipant' | 'removeParticipant' | 'reassign' | 'delete';

/** Also reads `end`, because a cached `status` can be out of date. */
export function hasEnded({ status, end }: Booking, now: number): boolean {
  return status === 'completed' || Date.parse(end) <= now;
}

/** Lists what `viewer` may do with `booking` at `now`. */
export function listAllowedActions(booking: Booking, viewer: User, now: number): BookingAction[] {
  const isCancelled = booking.status === 'cancelled';
  if (hasEnded(booking, now)) return isCancelled ? ['delete'] : ['edit', 'delete'];
  if (isCancelled) return [];

  const actions: BookingAction[] = ['edit', 'reschedule', 'cancel'];
  const seatCount = booking.kind === 'group' ? booking.maxParticipants : LIMITS.participantCount;
  if (countTakenSeats(booking.participants) < seatCount) actions.push('addParticipant');
  if (booking.participants.length > 1) actions.push('removeParticipant');
  if (viewer.organization?.id === booking.orgId && isAdminRole(viewer.organization.role)) actions.push('reassign');
  return actions;
}
