import type { Context } from '../../../context';
import { createId } from '../../../database/create-id';
import type { MeetingTypeDocument } from '../../meeting-types/collections';
import type { FreeSlot } from '../../slots/list-free-slots';
import { buildRescheduleCriteria, buildSlotCriteria, type SlotCriteria } from '../../slots/slot-criteria';
import { findMeetingTypeOf } from '../get-booking';
import { takeSeat } from '../participants/seats';
import { moveBooking } from '../reschedule-booking';
import { reserveSlot } from '../reserve-slot';
import { leaveBooking } from './leave-booking';
import { isAttending, type Attendance } from './load-attendance';

export interface RescheduleRules {
  meetingType: MeetingTypeDocument;
  criteria: SlotCriteria;
}

/** An invitee may move their own group seat, or a booking that they alone attend. Returns undefined otherwise. */
export async function findRescheduleRules(
  context: Context,
  attendance: Attendance,
): Promise<RescheduleRules | undefined> {
  const { booking } = attendance;
  const meetingType = await findMeetingTypeOf(context, booking);
  if (!isAttending(attendance) || !meetingType?.active || booking.kind === 'poll') return undefined;

  const isSoleParticipant = booking.participants.length === 1;
  if (booking.kind === 'group') {
    // The booking of a sole participant is cancelled by the move, so it blocks nothing.
    const ignoredBookingId = isSoleParticipant ? booking._id : undefined;
    const criteria = { ...buildSlotCriteria(meetingType), ignoredBookingId, excludedStart: booking.start.getTime() };
    return { meetingType, criteria };
  }
  if (!isSoleParticipant) return undefined;
  return { meetingType, criteria: { ...buildRescheduleCriteria(booking, meetingType), strictness: 'step' } };
}

/** The participant's id, and with it their manage link, moves to the new booking. The old one keeps a copy. */
async function moveSeat(
  transaction: Context,
  { booking, participant }: Attendance,
  meetingType: MeetingTypeDocument,
  slot: FreeSlot,
): Promise<string> {
  const copy = { ...participant, id: createId() };
  const participants = booking.participants.map((other) => (other === participant ? copy : other));
  const { collections, session } = transaction;
  await collections.bookings.updateOne(
    { _id: booking._id, version: booking.version },
    { $set: { participants } },
    { session },
  );
  await leaveBooking(transaction, { ...booking, participants }, copy, 'Moved to another time');
  const by = { name: participant.name };
  return takeSeat(transaction, { meetingType, slot, participant: { ...participant, status: 'accepted' }, by });
}

export async function rescheduleAttendance(
  context: Context,
  attendance: Attendance,
  { meetingType, criteria }: RescheduleRules,
  start: number,
): Promise<void> {
  const { booking, participant } = attendance;
  if (booking.kind !== 'group')
    return moveBooking(context, booking, { criteria, start, by: { name: participant.name } });
  await reserveSlot(context, {
    criteria,
    start,
    writeBooking: (transaction, slot) => moveSeat(transaction, attendance, meetingType, slot),
  });
}
