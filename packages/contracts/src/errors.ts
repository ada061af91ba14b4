import * as v from 'valibot';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_code: 400,
  link_expired: 400,
  limit_exceeded: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  slot_unavailable: 409,
  no_free_slots: 409,
  booking_changed: 409,
  booking_cancelled: 409,
  booking_ended: 409,
  booking_not_ended: 409,
  booking_full: 409,
  meeting_type_inactive: 409,
  has_future_bookings: 409,
  schedule_in_use: 409,
  poll_closed: 409,
  vote_limit_exceeded: 409,
  already_member: 409,
  invitation_expired: 409,
  ownership_transfer_required: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = v.picklist(Object.keys(ERROR_STATUSES) as ErrorCode[]);

/** Maps the dot path of each invalid field to a message for the user. */
export type FieldErrors = Record<string, string>;

export const errorResponseSchema = v.object({
  error: v.object({
    code: errorCodeSchema,
    /** For programmers. Clients derive the user's text from `code` and `fields`. */
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});
