import { sendBookingEmailJob } from './emails/send-booking-email';
import { REMINDER_JOBS } from './reminders';

export const BOOKING_JOBS = [sendBookingEmailJob, ...REMINDER_JOBS];
