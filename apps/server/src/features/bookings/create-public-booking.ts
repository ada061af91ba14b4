import type { PublicBookingInput } from '@repo/contracts';
import type { Context, RequestContext } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { hasErrorCode, requireFound } from '../../http/api-error';
import { consumeRateLimits } from '../../http/rate-limits';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { PublishedMeetingType } from '../meeting-types/published-meeting-type';
import { assertHasSlots, buildSlotCriteria } from '../slots/slot-criteria';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from './collections';
import { createParticipant } from './create-participant';
import { createStatusNotice } from './emails/notice-requests';
import { takeSeat } from './participants/seats';
import { recordBookingEvent } from './record-booking-event';
import { reserveSlot } from './reserve-slot';

/** If `email` is already in the group booking at `start`, sends its link again and returns the booking's id. */
async function resendSeatLink(
  context: Context,
  meetingType: MeetingTypeDocument,
  { start, email }: PublicBookingInput,
): Promise<string | undefined> {
  if (meetingType.kind !== 'group') return undefined;
  return runTransaction(context, async (transaction) => {
    const { collections, session, clock } = transaction;
    const booking = await collections.bookings.findOne(
      {
        meetingTypeId: meetingType._id,
        start: new Date(start),
        end: { $gt: clock.getNow() },
        status: ACTIVE_STATUS_FILTER,
      },
      { session },
    );
    const participant = booking?.participants.find((candidate) => candidate.email === email);
    if (!booking || !participant) return undefined;
    const notices = [createStatusNotice(participant)];
    await recordBookingEvent(transaction, booking, { action: 'link_resent', by: { name: participant.name }, notices });
    return booking._id;
  });
}

/** A repeated seat request gets the answer of a first one, also when the group is full, so it reveals no seat. */
export async function createPublicBooking(
  context: RequestContext,
  { meetingType, allowedInterval }: PublishedMeetingType,
  input: PublicBookingInput,
): Promise<BookingDocument> {
  const { start, phone, ...invitee } = input;
  assertHasSlots(meetingType);
  await consumeRateLimits(context, {
    PUBLIC_WRITES_PER_EMAIL: invitee.email,
    PUBLIC_WRITES_PER_ADDRESS: context.clientAddress,
  });
  const bookingId = await reserveSlot(context, {
    criteria: buildSlotCriteria(meetingType, allowedInterval),
    start: Date.parse(start),
    idempotencyKey: context.idempotencyKey,
    async writeBooking(transaction, slot) {
      const joinedBookingId = await resendSeatLink(transaction, meetingType, input);
      if (joinedBookingId) return joinedBookingId;
      const participant = await createParticipant(transaction, meetingType, {
        ...invitee,
        phoneE164: phone,
        status: 'accepted',
      });
      return takeSeat(transaction, { meetingType, slot, participant, by: { name: invitee.name } });
    },
  }).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'slot_unavailable')) await resendSeatLink(context, meetingType, input);
    throw error;
  });
  return requireFound(await context.collections.bookings.findOne({ _id: bookingId }), 'booking');
}
