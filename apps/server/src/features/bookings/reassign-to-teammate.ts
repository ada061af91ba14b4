import type { Host } from '@repo/contracts';
import type { UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { createValidationError } from '../../http/api-error';
import { assertOrganizationAdmin } from '../../permissions';
import { loadUsers, presentHost } from '../auth/profiles';
import { findFreeSlot } from '../slots/list-free-slots';
import { buildConflictCriteria } from '../slots/slot-criteria';
import { assertUpcoming } from './booking-state';
import type { BookingDocument } from './collections';
import { loadVisibleBooking } from './get-booking';
import { moveBookingToHost } from './reassign-booking';

/** The candidates are the active members who do not host the booking. */
async function loadReassignment(
  context: UserContext,
  bookingId: string,
): Promise<{ booking: BookingDocument; candidateIds: string[] }> {
  const { collections, session, actor } = context;
  const booking = await loadVisibleBooking(context, bookingId);
  assertOrganizationAdmin(actor, booking.orgId);
  assertUpcoming(context, booking);
  const memberships = await collections.memberships
    .find({ orgId: actor.membership?.orgId, status: 'active' }, { session })
    .toArray();
  const memberIds = memberships.flatMap(({ userId }) => userId ?? []);
  return { booking, candidateIds: memberIds.filter((userId) => !booking.hostIds.includes(userId)) };
}

export async function listReassignCandidates(
  context: UserContext,
  bookingId: string,
): Promise<{ items: (Host & { isFree: boolean })[] }> {
  const { booking, candidateIds } = await loadReassignment(context, bookingId);
  const slot = await findFreeSlot(
    context,
    { ...buildConflictCriteria(booking), hostIds: candidateIds, hostMode: 'round_robin', groupTypeId: undefined },
    booking.start.getTime(),
  );
  const usersById = await loadUsers(context, candidateIds);
  const items = candidateIds
    .map((userId) => ({ ...presentHost(usersById, userId), isFree: slot?.freeHostIds.includes(userId) ?? false }))
    .sort(
      (first, second) =>
        Number(second.isFree) - Number(first.isFree) || first.displayName.localeCompare(second.displayName),
    );
  return { items };
}

export function reassignToTeammate(
  context: UserContext,
  bookingId: string,
  { fromHostId, toHostId }: { fromHostId: string; toHostId: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { booking, candidateIds } = await loadReassignment(transaction, bookingId);
    if (!booking.hostIds.includes(fromHostId))
      throw createValidationError({ fromHostId: 'That person no longer hosts this meeting.' });
    if (!candidateIds.includes(toHostId))
      throw createValidationError({ toHostId: 'Choose a teammate who isn’t a host of this meeting yet.' });
    await moveBookingToHost(transaction, booking, { fromHostId, toHostId, by: { userId: context.actor.user._id } });
  });
}
