import { RequestError, type RequestErrorCode } from './request-error';

export interface ErrorText {
  title: string;
  message: string;
}

const TRY_AGAIN = 'Try again in a moment.';

/** The one place where error codes become users' words. */
export const ERROR_TEXTS: Record<RequestErrorCode, ErrorText> = {
  offline: { title: 'You’re offline', message: 'Connect to make changes.' },
  unreachable: { title: 'Can’t reach the server', message: 'Check your connection and try again.' },
  invalid_response: { title: 'Something went wrong', message: 'If it keeps happening, update the app.' },
  internal_error: { title: 'Something went wrong', message: TRY_AGAIN },
  service_unavailable: { title: 'The server is busy', message: TRY_AGAIN },
  validation_failed: { title: 'Check what you entered', message: 'Something is missing or not valid.' },
  invalid_code: { title: 'Wrong code', message: 'That code is wrong or has expired.' },
  link_expired: { title: 'This link has expired', message: 'Ask for a new email and try again.' },
  limit_exceeded: { title: 'Limit reached', message: 'Remove something first.' },
  unauthenticated: { title: 'You were signed out', message: 'Sign in again to continue.' },
  invalid_credentials: { title: 'Not signed in', message: 'That email and password don’t match.' },
  forbidden: { title: 'Not allowed', message: 'Ask an admin of your organization.' },
  not_found: { title: 'No longer available', message: 'It was deleted, or you no longer have access.' },
  slot_unavailable: { title: 'Slot no longer free', message: 'Pick another time.' },
  no_free_slots: { title: 'No free slots', message: 'Choose other dates.' },
  booking_changed: { title: 'This booking just changed', message: 'Someone else changed it. Check it and try again.' },
  booking_cancelled: { title: 'Already cancelled', message: 'A cancelled booking can’t be changed.' },
  booking_ended: { title: 'Already over', message: 'A past meeting can’t be changed.' },
  booking_not_ended: { title: 'Not over yet', message: 'Only past bookings can be deleted.' },
  booking_full: { title: 'No seats left', message: 'This booking has all the people it can take.' },
  meeting_type_inactive: { title: 'This meeting type is off', message: 'Turn it on to take bookings.' },
  has_future_bookings: { title: 'It has upcoming bookings', message: 'Turn it off instead, or cancel them first.' },
  schedule_in_use: { title: 'This schedule is in use', message: 'Give its meeting types another schedule first.' },
  poll_closed: { title: 'This poll is closed', message: 'It can no longer be changed.' },
  vote_limit_exceeded: { title: 'Too many votes', message: 'Choose fewer times.' },
  already_member: {
    title: 'Already in an organization',
    message: 'A person can belong to one organization at a time.',
  },
  invitation_expired: { title: 'This invitation has expired', message: 'Ask for a new one.' },
  ownership_transfer_required: { title: 'You own an organization', message: 'Transfer ownership or delete it first.' },
  payload_too_large: { title: 'That’s too much at once', message: 'Try again with less.' },
  rate_limited: { title: 'Too many attempts', message: 'You’ve reached the limit for now. Try again later.' },
};

export function getErrorText(error: unknown): ErrorText {
  if (!(error instanceof RequestError)) return ERROR_TEXTS.internal_error;
  const [fieldMessage] = Object.values(error.fields ?? {});
  return { ...ERROR_TEXTS[error.code], ...(fieldMessage && { message: fieldMessage }) };
}
