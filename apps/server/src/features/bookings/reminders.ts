import { PRODUCT_NAME } from '@repo/design-tokens';
import { DAY_MS, MINUTE_MS } from '@repo/time';
import type { Context } from '../../context';
import { runTransaction } from '../../database/run-transaction';
import { deleteJob, enqueueJob, type JobDefinition } from '../../jobs/job-definition';
import { enqueuePush } from '../notifications/enqueue-push';
import { ACTIVE_STATUS_FILTER, type BookingDocument } from './collections';
import { formatNames } from './emails/booking-notice';
import { listParticipantNotices } from './emails/notice-requests';
import { recordBookingEvent } from './record-booking-event';

interface Reminder {
  bookingId: string;
  start: Date;
}

interface ReminderJob extends JobDefinition<Reminder> {
  leadTimeMs: number;
}

function getJobId(type: string, bookingId: string): string {
  return `${type}:${bookingId}`;
}

function defineReminderJob(
  type: string,
  leadTimeMs: number,
  sendReminder: (transaction: Context, booking: BookingDocument) => Promise<void>,
): ReminderJob {
  return {
    type,
    leadTimeMs,
    maxAttemptCount: 3,
    run: (context, { bookingId, start }) =>
      runTransaction(context, async (transaction) => {
        const { collections, session, clock } = transaction;
        const booking = await collections.bookings.findOne(
          { _id: bookingId, start, status: ACTIVE_STATUS_FILTER },
          { session },
        );
        if (!booking || start <= clock.getNow()) return;
        await sendReminder(transaction, booking);
        // Deleting the job in this transaction prevents a second reminder after a crash.
        await deleteJob(transaction, getJobId(type, bookingId));
      }),
  };
}

async function remindParticipants(transaction: Context, booking: BookingDocument): Promise<void> {
  const reachableParticipants = booking.participants.filter(({ email }) => email);
  const notices = listParticipantNotices('reminder', reachableParticipants);
  if (notices.length === 0) return;
  await recordBookingEvent(transaction, booking, { action: 'reminder_sent', by: { name: PRODUCT_NAME }, notices });
}

function remindHosts(
  transaction: Context,
  { _id, hostIds, title, participants, start }: BookingDocument,
): Promise<void> {
  return enqueuePush(transaction, {
    userIds: hostIds,
    data: { type: 'booking.reminder', bookingId: _id },
    title: `Starting soon: ${title}`,
    body: formatNames(participants.map(({ name }) => name)),
    time: start,
  });
}

export const REMINDER_JOBS = [
  defineReminderJob('remind_participants', DAY_MS, remindParticipants),
  defineReminderJob('remind_hosts', 10 * MINUTE_MS, remindHosts),
];

/** Replaces the booking's reminders. One whose time has passed is skipped. */
export async function scheduleReminders(
  transaction: Context,
  { _id: bookingId, start }: BookingDocument,
): Promise<void> {
  for (const job of REMINDER_JOBS) {
    const id = getJobId(job.type, bookingId);
    const runAt = new Date(start.getTime() - job.leadTimeMs);
    if (runAt > transaction.clock.getNow()) await enqueueJob(transaction, job, { bookingId, start }, { id, runAt });
    else await deleteJob(transaction, id);
  }
}

export async function deleteReminders(transaction: Context, bookingId: string): Promise<void> {
  for (const { type } of REMINDER_JOBS) await deleteJob(transaction, getJobId(type, bookingId));
}
