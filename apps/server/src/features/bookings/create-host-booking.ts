import type { Booking, HostBookingInput } from '@repo/contracts';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { assertHasSlots, buildHostCriteria } from '../slots/slot-criteria';
import { createHostParticipant } from './create-participant';
import { getBooking } from './get-booking';
import { takeSeat } from './participants/seats';
import { reserveSlot } from './reserve-slot';

export async function createHostBooking(context: UserContext, input: HostBookingInput): Promise<Booking> {
  const meetingType = await loadVisibleMeetingType(context, input.meetingTypeId);
  assertHasSlots(meetingType);
  if (!meetingType.active)
    throw new ApiError('meeting_type_inactive', `meetingTypeId=${meetingType._id} has active=false`);

  const bookingId = await reserveSlot(context, {
    criteria: buildHostCriteria(meetingType, context.actor),
    start: Date.parse(input.start),
    idempotencyKey: context.idempotencyKey,
    async writeBooking(transaction, slot) {
      const participant = await createHostParticipant(
        { ...context, ...transaction },
        meetingType,
        input.participant,
        'accepted',
      );
      const by = { userId: context.actor.user._id };
      return takeSeat(transaction, { meetingType, slot, participant, by, notes: input.notes });
    },
  });
  return getBooking(context, bookingId);
}
