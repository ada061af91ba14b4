import { LIMITS } from '@repo/contracts';
import { MINUTE_MS } from '@repo/time';
import type { Context, UserContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { ApiError } from '../../http/api-error';
import { ACTIVE_STATUS_FILTER } from '../bookings/collections';
import { loadEditableMeetingType } from './load-meeting-type';

/** Deletes the type with its votes and share links. Its bookings stay. */
export async function deleteMeetingTypeRecords(
  { collections, session }: Context,
  meetingTypeId: string,
): Promise<void> {
  await collections.meetingTypes.deleteOne({ _id: meetingTypeId }, { session });
  await collections.pollVotes.deleteMany({ meetingTypeId }, { session });
  await collections.shareLinks.deleteMany({ meetingTypeId }, { session });
}

/** A concurrent booking increments the type's `bookingCount`, so one of the two transactions retries and is refused. */
export function deleteMeetingType(context: UserContext, meetingTypeId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { collections, clock, session } = transaction;
    await loadEditableMeetingType(transaction, meetingTypeId);
    const now = clock.getNow();
    const earliestStart = new Date(now.getTime() - LIMITS.maxDurationMin * MINUTE_MS);
    const futureBooking = await collections.bookings.findOne(
      { meetingTypeId, status: ACTIVE_STATUS_FILTER, start: { $gt: earliestStart }, end: { $gt: now } },
      { session, projection: { _id: 1 } },
    );
    if (futureBooking) {
      throw new ApiError(
        'has_future_bookings',
        `meetingTypeId=${meetingTypeId} has an active booking that has not ended`,
      );
    }
    await deleteMeetingTypeRecords(transaction, meetingTypeId);
  });
}
