import type { Participant } from '@repo/contracts';
import type { Context } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { cancelLoadedBooking } from '../cancel-booking';
import type { BookingDocument } from '../collections';
import { listHostNotices, listParticipantNotices } from '../emails/notice-requests';
import { buildRemovalChanges } from '../participants/remove-participant';
import { saveBookingChange } from '../save-booking-change';
import { assertChangeable, loadAttendance } from './load-attendance';

/** Removes only `participant`. The last one to leave cancels the booking. */
export async function leaveBooking(
  transaction: Context,
  booking: BookingDocument,
  participant: Participant,
  reason?: string,
): Promise<void> {
  const by = { name: participant.name };
  if (booking.participants.length === 1) return cancelLoadedBooking(transaction, booking, { by, reason });
  const notices = [
    ...listParticipantNotices('cancelled', [participant]),
    ...listHostNotices('participant_left', booking.hostIds),
  ];
  await saveBookingChange(transaction, booking, buildRemovalChanges(booking, participant), {
    action: 'participant_left',
    by,
    participant,
    reason,
    notices,
  });
}

/** A repeated cancellation changes nothing. */
export function cancelAttendance(context: Context, token: string, reason: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const attendance = await loadAttendance(transaction, token);
    if (attendance.state === 'cancelled' || attendance.state === 'removed') return;
    assertChangeable(attendance);
    await leaveBooking(transaction, attendance.booking, attendance.participant, reason);
  });
}
