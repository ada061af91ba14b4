import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { errorCodeSchema } from './errors';
import { idSchema, longTextSchema } from './fields';
import { LIMITS } from './limits';

const BULK_TIMEOUT_MS = 30_000;
const MAX_OFFSET_DAYS = LIMITS.maxHorizonDays;

const bookingIdsSchema = v.pipe(
  v.array(idSchema),
  v.nonEmpty('Select at least one booking.'),
  v.maxLength(LIMITS.bulkBookingCount, `Select at most ${LIMITS.bulkBookingCount} bookings.`),
  v.transform((bookingIds) => [...new Set(bookingIds)]),
);

/** A negative `amount` moves bookings earlier. An offset in days keeps the wall time in the caller's zone. */
export const bookingOffsetSchema = v.pipe(
  v.object({
    amount: v.pipe(
      v.number('Enter a number.'),
      v.integer('Enter a whole number.'),
      v.notValue(0, 'Choose how far to move.'),
    ),
    unit: v.picklist(['minutes', 'days']),
  }),
  v.forward(
    v.check(
      ({ amount, unit }) => Math.abs(amount) <= MAX_OFFSET_DAYS * (unit === 'days' ? 1 : 24 * 60),
      `Move by at most ${MAX_OFFSET_DAYS} days.`,
    ),
    ['amount'],
  ),
);
export type BookingOffset = v.InferOutput<typeof bookingOffsetSchema>;

const bulkItemResultSchema = v.object({
  bookingId: v.string(),
  /** Null when the item succeeded. */
  errorCode: v.nullable(errorCodeSchema),
  /** In a reschedule: the new start, also when that time is not free. */
  start: v.optional(v.string()),
});
export type BulkItemResult = v.InferOutput<typeof bulkItemResultSchema>;

/** One result for each distinct id, in the order of the request. */
const bulkResultSchema = v.object({ results: v.array(bulkItemResultSchema) });
export type BulkResult = v.InferOutput<typeof bulkResultSchema>;

export const bulkBookingEndpoints = {
  cancelBookings: {
    method: 'POST',
    path: '/bookings/bulk-cancel',
    summary: 'Cancel several bookings, each independently',
    body: v.object({ bookingIds: bookingIdsSchema, reason: v.optional(longTextSchema, '') }),
    response: bulkResultSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  },
  rescheduleBookings: {
    method: 'POST',
    path: '/bookings/bulk-reschedule',
    summary: 'Move several bookings by an offset, each independently. With dryRun, only preview the results',
    body: v.object({
      bookingIds: bookingIdsSchema,
      offset: bookingOffsetSchema,
      dryRun: v.optional(v.boolean(), false),
    }),
    response: bulkResultSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  },
  deleteBookings: {
    method: 'POST',
    path: '/bookings/bulk-delete',
    summary: 'Delete several bookings that have ended, each independently',
    body: v.object({ bookingIds: bookingIdsSchema }),
    response: bulkResultSchema,
    timeoutMs: BULK_TIMEOUT_MS,
  },
} as const satisfies Record<string, Endpoint>;
