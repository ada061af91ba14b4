import { countTakenSeats, LIMITS, type Participant } from '@repo/contracts';
import type { Context } from '../../../context';
import { ApiError, createValidationError, requireFound } from '../../../http/api-error';
import type { FreeSlot } from '../../slots/list-free-slots';
import type { BookingDocument } from '../collections';
import { createStatusNotice, listHostNotices } from '../emails/notice-requests';
import { findMeetingTypeOf } from '../get-booking';
import { insertBooking, type NewBooking } from '../insert-booking';
import { saveBookingChange } from '../save-booking-change';

/** A group's limit is its type's current one, as on the booking page. */
export async function assertFreeSeat(context: Context, booking: BookingDocument): Promise<void> {
  const seatCount =
    booking.kind === 'group'
      ? ((await findMeetingTypeOf(context, booking)) ?? booking).maxParticipants
      : LIMITS.participantCount;
  if (countTakenSeats(booking.participants) >= seatCount)
    throw new ApiError('booking_full', `bookingId=${booking._id} is limited to ${seatCount} participants`);
}

/** `field` is the dot path of the form field that shows the error. */
export function assertNotParticipating(
  { participants }: BookingDocument,
  { clientId, email, name }: Participant,
  field: string,
): void {
  if (participants.some((other) => other.clientId === clientId || (email !== null && other.email === email)))
    throw createValidationError({ [field]: `${name} is already in this meeting.` });
}

async function findGroupBooking(
  { collections, session }: Context,
  { groupBookingId }: FreeSlot,
): Promise<BookingDocument | undefined> {
  if (!groupBookingId) return undefined;
  return requireFound(await collections.bookings.findOne({ _id: groupBookingId }, { session }), 'booking');
}

interface SeatRequest extends Omit<NewBooking, 'participants'> {
  participant: Participant;
}

/** Books `slot` for one person, who joins its group booking if it has one. Call only from `reserveSlot`. */
export async function takeSeat(transaction: Context, { participant, ...request }: SeatRequest): Promise<string> {
  const booking = await findGroupBooking(transaction, request.slot);
  if (!booking) return insertBooking(transaction, { ...request, participants: [participant] });

  assertNotParticipating(booking, participant, 'participant');
  const changes = {
    participants: [...booking.participants, participant],
    maxParticipants: request.meetingType.maxParticipants,
    notes: [booking.notes, request.notes].filter(Boolean).join('\n\n'),
  };
  if (request.notes && changes.notes.length > LIMITS.longTextLength)
    throw createValidationError({
      notes: 'With the notes that this meeting already has, that is over 2,000 characters.',
    });
  const notices = [createStatusNotice(participant), ...listHostNotices('participant_joined', booking.hostIds)];
  await saveBookingChange(transaction, booking, changes, {
    action: 'participant_joined',
    by: request.by,
    participant,
    notices,
  });
  return booking._id;
}
