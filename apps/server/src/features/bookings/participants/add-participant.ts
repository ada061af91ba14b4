import type { ParticipantInput } from '@repo/contracts';
import type { UserContext } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { createHostParticipant } from '../create-participant';
import { createStatusNotice } from '../emails/notice-requests';
import { loadUpcomingBooking } from '../get-booking';
import { findRecordedBookingId, recordIdempotencyKey } from '../reserve-slot';
import { saveBookingChange } from '../save-booking-change';
import { assertFreeSeat, assertNotParticipating } from './seats';

export function addParticipant(context: UserContext, bookingId: string, input: ParticipantInput): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (await findRecordedBookingId(transaction, context.idempotencyKey)) return;
    const booking = await loadUpcomingBooking(transaction, bookingId);
    const participant = await createHostParticipant(transaction, booking, input, 'invited');
    assertNotParticipating(booking, participant, input.clientId ? 'clientId' : 'email');
    await assertFreeSeat(transaction, booking);
    await saveBookingChange(
      transaction,
      booking,
      { participants: [...booking.participants, participant] },
      {
        action: 'participant_added',
        by: { userId: context.actor.user._id },
        participant,
        notices: [createStatusNotice(participant)],
      },
    );
    await recordIdempotencyKey(transaction, context.idempotencyKey, bookingId);
  });
}
