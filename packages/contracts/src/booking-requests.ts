import * as v from 'valibot';
import { bookingSchema } from './bookings';
import type { Endpoint } from './endpoint';
import { idParamsSchema, instantSchema, inviteeSchema } from './fields';
import { publicMeetingTypeParamsSchema, secretTokenQuerySchema } from './slots';

export const bookingFilterSchema = v.picklist(['upcoming', 'past', 'cancelled']);
export type BookingFilter = v.InferOutput<typeof bookingFilterSchema>;

export const publicBookingInputSchema = v.object({ start: instantSchema, ...inviteeSchema.entries });
export type PublicBookingInput = v.InferOutput<typeof publicBookingInputSchema>;

export const bookingEndpoints = {
  createPublicBooking: {
    method: 'POST',
    path: '/public/:handle/:slug/bookings',
    summary: 'Book a free slot as an invitee',
    isPublic: true,
    params: publicMeetingTypeParamsSchema,
    query: secretTokenQuerySchema,
    body: publicBookingInputSchema,
    response: v.object({ id: v.string(), start: v.string(), end: v.string() }),
    successStatus: 201,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'List bookings: upcoming ones earliest first, others latest first',
    query: v.object({
      filter: v.optional(bookingFilterSchema, 'upcoming'),
      cursor: v.optional(
        v.pipe(v.string(), v.regex(/^(\d{1,14}_\w+)?$/, 'Use the nextCursor of the previous page.')),
        '',
      ),
    }),
    response: v.object({ items: v.array(bookingSchema), nextCursor: v.nullable(v.string()) }),
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking',
    params: idParamsSchema,
    response: bookingSchema,
  },
} as const satisfies Record<string, Endpoint>;
