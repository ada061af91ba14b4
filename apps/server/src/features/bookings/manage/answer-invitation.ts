import type { Context } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { createStatusNotice, listHostNotices } from '../emails/notice-requests';
import { assertFreeSeat } from '../participants/seats';
import { saveBookingChange } from '../save-booking-change';
import { assertChangeable, loadAttendance } from './load-attendance';

/** Someone who declined may still accept while a seat is free. */
export function answerInvitation(context: Context, token: string, status: 'accepted' | 'declined'): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const attendance = await loadAttendance(transaction, token);
    assertChangeable(attendance);
    const { booking, state } = attendance;
    if (state === status) return;
    if (state === 'declined') await assertFreeSeat(transaction, booking);

    const participant = { ...attendance.participant, status };
    const hostNoticeKind = status === 'accepted' ? 'participant_joined' : 'participant_declined';
    await saveBookingChange(
      transaction,
      booking,
      { participants: booking.participants.map((other) => (other.id === participant.id ? participant : other)) },
      {
        action: `participant_${status}`,
        by: { name: participant.name },
        participant,
        notices: [createStatusNotice(participant), ...listHostNotices(hostNoticeKind, booking.hostIds)],
      },
    );
  });
}
