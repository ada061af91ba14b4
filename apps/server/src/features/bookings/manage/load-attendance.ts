import type { Participant } from '@repo/contracts';
import type { Context } from '../../../context';
import { ApiError, requireFound } from '../../../http/api-error';
import { hasBookingEnded } from '../booking-state';
import type { BookingDocument } from '../collections';
import { verifyManageToken } from './manage-token';

/** `removed` is a participant who left, or whom a host removed. */
export type AttendanceState = Participant['status'] | 'removed' | 'cancelled' | 'ended';

/** One participant's part in a booking. */
export interface Attendance {
  booking: BookingDocument;
  participant: Participant;
  state: AttendanceState;
}

function getState(context: Context, booking: BookingDocument, participant: Participant): AttendanceState {
  if (!booking.participants.includes(participant)) return 'removed';
  if (booking.status === 'cancelled') return 'cancelled';
  return hasBookingEnded(context, booking) ? 'ended' : participant.status;
}

export async function loadAttendance(context: Context, token: string): Promise<Attendance> {
  const participantId = requireFound(verifyManageToken(context, token), 'booking');
  const booking = requireFound(
    await context.collections.bookings.findOne(
      { $or: [{ 'participants.id': participantId }, { 'formerParticipants.id': participantId }] },
      { session: context.session },
    ),
    'booking',
  );
  const { participants, formerParticipants = [] } = booking;
  const participant = requireFound(
    [...participants, ...formerParticipants].find(({ id }) => id === participantId),
    'participant',
  );
  return { booking, participant, state: getState(context, booking, participant) };
}

/** Tells whether the meeting is upcoming and the participant has a seat in it. */
export function isAttending({ state }: Attendance): boolean {
  return state === 'accepted' || state === 'invited';
}

export function isReadOnly({ state }: Attendance): boolean {
  return state === 'ended' || state === 'cancelled' || state === 'removed';
}

export function assertChangeable(attendance: Attendance): void {
  const { state } = attendance;
  if (isReadOnly(attendance))
    throw new ApiError(state === 'ended' ? 'booking_ended' : 'booking_cancelled', `attendance has state=${state}`);
}
