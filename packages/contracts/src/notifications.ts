import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { emptyResponseSchema, tokenSchema } from './fields';

/** The app must create this Android notification channel, because every push is addressed to it. */
export const ANDROID_CHANNEL_ID = 'bookings';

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

const pushTokenSchema = v.pipe(
  tokenSchema,
  v.regex(/^Expo(nent)?PushToken\[[^\]]+\]$/, 'Notifications could not be set up on this phone.'),
);

export const notificationEndpoints = {
  registerPushToken: {
    method: 'POST',
    path: '/me/push-tokens',
    summary: 'Send pushes to an Expo push token until the current session ends',
    body: v.object({ token: pushTokenSchema }),
    response: emptyResponseSchema,
  },
  removePushToken: {
    method: 'DELETE',
    path: '/me/push-tokens',
    summary: 'Remove the push token of the current session',
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
