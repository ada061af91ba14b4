import * as v from 'valibot';
import { phoneInputSchema } from './clients';
import {
  createLineSchema,
  createOptionalTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  inviteeSchema,
  longTextSchema,
  timeZoneSchema,
} from './fields';
import { LIMITS } from './limits';
import { locationInputSchema } from './locations';

const bookingFilterSchema = v.picklist(['upcoming', 'past', 'cancelled']);
export type BookingFilter = v.InferOutput<typeof bookingFilterSchema>;

export const bookingListQuerySchema = v.object({
  filter: v.optional(bookingFilterSchema, 'upcoming'),
  cursor: v.optional(v.pipe(v.string(), v.regex(/^(\d{1,14}_\w+)?$/, 'Use the nextCursor of the previous page.')), ''),
  /** Each word must begin a word of the title, the meeting type, or a participant's name or email address. */
  search: v.optional(createLineSchema(200), ''),
  hostId: v.optional(idSchema),
  /** Replaces `filter`: lists this client's bookings of every status, latest first. */
  clientId: v.optional(idSchema),
});
export type BookingListQuery = v.InferOutput<typeof bookingListQuerySchema>;

export const publicBookingInputSchema = v.object({ start: instantSchema, ...inviteeSchema.entries });
export type PublicBookingInput = v.InferOutput<typeof publicBookingInputSchema>;

/** Either `clientId`, or a typed person with at least a name. `timeZone` defaults to the host's. */
export const participantInputSchema = v.pipe(
  v.object({
    clientId: v.optional(idSchema),
    name: v.optional(createLineSchema(LIMITS.nameLength), ''),
    email: v.optional(createOptionalTextSchema(emailSchema), null),
    phone: v.optional(phoneInputSchema, {}),
    timeZone: v.optional(createOptionalTextSchema(timeZoneSchema), null),
  }),
  v.forward(
    v.check(({ clientId, name }) => Boolean(clientId ?? name), 'Enter a name.'),
    ['name'],
  ),
);
export type ParticipantInput = v.InferOutput<typeof participantInputSchema>;

export const hostBookingInputSchema = v.object({
  meetingTypeId: idSchema,
  start: instantSchema,
  participant: participantInputSchema,
  notes: v.optional(longTextSchema, ''),
});
export type HostBookingInput = v.InferOutput<typeof hostBookingInputSchema>;

/** The `version` of the booking that the caller saw. If it has changed since, the answer is 409 `booking_changed`. */
const expectedVersionSchema = v.optional(v.pipe(v.number(), v.integer()));

/** An absent field keeps its value. */
export const bookingEditSchema = v.object({
  title: v.optional(v.pipe(createLineSchema(LIMITS.nameLength), v.nonEmpty('Enter a title.'))),
  notes: v.optional(longTextSchema),
  location: v.optional(locationInputSchema),
  version: expectedVersionSchema,
});
export type BookingEdit = v.InferOutput<typeof bookingEditSchema>;

export const bookingRescheduleSchema = v.object({ start: instantSchema, version: expectedVersionSchema });
export type BookingReschedule = v.InferOutput<typeof bookingRescheduleSchema>;

export const bookingCancellationSchema = v.object({
  reason: v.optional(longTextSchema, ''),
  version: expectedVersionSchema,
});
