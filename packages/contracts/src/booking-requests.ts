import * as v from 'valibot';
import { bulkBookingEndpoints } from './booking-bulk-actions';
import {
  bookingCancellationSchema,
  bookingEditSchema,
  bookingListQuerySchema,
  bookingRescheduleSchema,
  hostBookingInputSchema,
  participantInputSchema,
  publicBookingInputSchema,
} from './booking-inputs';
import { bookingSchema } from './bookings';
import type { Endpoint } from './endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema } from './fields';
import { publicMeetingTypeParamsSchema, secretTokenQuerySchema, slotListSchema, slotQuerySchema } from './slots';
import { hostSchema } from './users';

export * from './booking-bulk-actions';
export * from './booking-inputs';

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
    query: bookingListQuerySchema,
    response: v.object({ items: v.array(bookingSchema), nextCursor: v.nullable(v.string()) }),
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking',
    params: idParamsSchema,
    response: bookingSchema,
  },
  createBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a free time, or a seat of a group, for a client',
    body: hostBookingInputSchema,
    response: bookingSchema,
    successStatus: 201,
  },
  editBooking: {
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'Change the title, notes or location of a booking',
    params: idParamsSchema,
    body: bookingEditSchema,
    response: bookingSchema,
  },
  deleteBooking: {
    method: 'DELETE',
    path: '/bookings/:id',
    summary: 'Delete a booking that has ended',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listRescheduleSlots: {
    method: 'GET',
    path: '/bookings/:id/slots',
    summary: 'List the slots that a booking can move to',
    params: idParamsSchema,
    query: slotQuerySchema,
    response: slotListSchema,
  },
  rescheduleBooking: {
    method: 'POST',
    path: '/bookings/:id/reschedule',
    summary: 'Move a booking to a free time',
    params: idParamsSchema,
    body: bookingRescheduleSchema,
    response: bookingSchema,
  },
  cancelBooking: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking for everyone',
    params: idParamsSchema,
    body: bookingCancellationSchema,
    response: bookingSchema,
  },
  addParticipant: {
    method: 'POST',
    path: '/bookings/:id/participants',
    summary: 'Invite a client or a typed person to a booking',
    params: idParamsSchema,
    body: participantInputSchema,
    response: bookingSchema,
    successStatus: 201,
  },
  removeParticipant: {
    method: 'DELETE',
    path: '/bookings/:id/participants/:participantId',
    summary: 'Remove a participant from a booking that has others',
    params: v.object({ id: idSchema, participantId: idSchema }),
    response: bookingSchema,
  },
  resendBookingEmail: {
    method: 'POST',
    path: '/bookings/:id/emails/:emailId/resend',
    summary: 'Send the current state of a booking to the recipient of a failed email',
    params: v.object({ id: idSchema, emailId: idSchema }),
    response: bookingSchema,
  },
  listReassignCandidates: {
    method: 'GET',
    path: '/bookings/:id/reassign-candidates',
    summary: 'List the teammates who do not host a booking, free ones first (admins only)',
    params: idParamsSchema,
    response: v.object({ items: v.array(v.object({ ...hostSchema.entries, isFree: v.boolean() })) }),
  },
  reassignBooking: {
    method: 'POST',
    path: '/bookings/:id/reassign',
    summary: 'Replace a host of a booking by a free teammate (admins only)',
    params: idParamsSchema,
    body: v.object({ fromHostId: idSchema, toHostId: idSchema }),
    response: bookingSchema,
  },
  ...bulkBookingEndpoints,
} as const satisfies Record<string, Endpoint>;
