import type { PublicBookingInput } from '@repo/contracts';
import type { RequestContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { consumeRateLimits } from '../../http/rate-limits';
import type { PublishedMeetingType } from '../meeting-types/published-meeting-type';
import { buildSlotCriteria } from '../slots/slot-criteria';
import type { BookingDocument } from './collections';
import { createParticipant } from './create-participant';
import { insertBooking } from './insert-booking';
import { reserveSlot } from './reserve-slot';

export async function createPublicBooking(
  context: RequestContext,
  { meetingType, allowedInterval }: PublishedMeetingType,
  { start, phone, ...invitee }: PublicBookingInput,
): Promise<BookingDocument> {
  await consumeRateLimits(context, {
    PUBLIC_WRITES_PER_EMAIL: invitee.email,
    PUBLIC_WRITES_PER_ADDRESS: context.clientAddress,
  });
  const bookingId = await reserveSlot(context, {
    criteria: buildSlotCriteria(meetingType, allowedInterval),
    start: Date.parse(start),
    idempotencyKey: context.idempotencyKey,
    async writeBooking(transaction, slot) {
      const participant = await createParticipant(transaction, meetingType, {
        ...invitee,
        phoneE164: phone,
        status: 'accepted',
      });
      return insertBooking(transaction, { meetingType, slot, participants: [participant], by: { name: invitee.name } });
    },
  });
  return requireFound(await context.collections.bookings.findOne({ _id: bookingId }), 'booking');
}
