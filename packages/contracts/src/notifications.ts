import * as v from 'valibot';
import type { Endpoint } from './endpoint';

export const pushDataSchema = v.object({
  type: v.picklist([
    'booking.created',
    'booking.cancelled',
    'booking.rescheduled',
    'booking.reminder',
    'poll.voted',
    'invite.accepted',
  ]),
  bookingId: v.optional(v.string()),
  meetingTypeId: v.optional(v.string()),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;

export const notificationEndpoints = {} as const satisfies Record<string, Endpoint>;
