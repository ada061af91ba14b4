import { sendBookingEmailJob } from './emails/send-booking-email';

export const BOOKING_JOBS = [sendBookingEmailJob];
