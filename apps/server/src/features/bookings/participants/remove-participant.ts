import type { Participant } from '@repo/contracts';
import type { UserContext } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { createValidationError, requireFound } from '../../../http/api-error';
import type { BookingDocument } from '../collections';
import { listParticipantNotices } from '../emails/notice-requests';
import { loadUpcomingBooking } from '../get-booking';
import { saveBookingChange, type BookingChanges } from '../save-booking-change';

export function buildRemovalChanges(
  { participants, formerParticipants = [] }: BookingDocument,
  participant: Participant,
): BookingChanges {
  return {
    participants: participants.filter(({ id }) => id !== participant.id),
    formerParticipants: [...formerParticipants, participant],
  };
}

export function removeParticipant(context: UserContext, bookingId: string, participantId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const booking = await loadUpcomingBooking(transaction, bookingId);
    const participant = requireFound(
      booking.participants.find(({ id }) => id === participantId),
      'participant',
    );
    if (booking.participants.length === 1)
      throw createValidationError({ participantId: 'This is the only participant. Cancel the booking instead.' });
    await saveBookingChange(transaction, booking, buildRemovalChanges(booking, participant), {
      action: 'participant_removed',
      by: { userId: context.actor.user._id },
      participant,
      notices: listParticipantNotices('removed', [participant]),
    });
  });
}
