import type { PushData } from '@repo/contracts';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { enqueueJob } from '../../jobs/job-definition';
import { enqueuePush } from '../notifications/enqueue-push';
import type { BookingActor, BookingDocument, EmailDeliveryDocument, HistoryEntryDocument } from './collections';
import { formatNames } from './emails/booking-notice';
import { buildNotices, type NoticeDetails } from './emails/build-notices';
import { sendBookingEmailJob } from './emails/send-booking-email';

export interface BookingEvent extends NoticeDetails {
  action: HistoryEntryDocument['action'];
  by: BookingActor;
}

const PUSHES_BY_ACTION: Partial<Record<BookingEvent['action'], { type: PushData['type']; titlePrefix: string }>> = {
  created: { type: 'booking.created', titlePrefix: 'New booking' },
  participant_joined: { type: 'booking.created', titlePrefix: 'New participant' },
  reassigned: { type: 'booking.created', titlePrefix: 'Assigned to you' },
  rescheduled: { type: 'booking.rescheduled', titlePrefix: 'Rescheduled' },
  cancelled: { type: 'booking.cancelled', titlePrefix: 'Cancelled' },
  participant_left: { type: 'booking.cancelled', titlePrefix: 'Participant cancelled' },
};

/** The push goes to the hosts who get an email about the event and still host the booking. */
async function enqueueEventPush(
  transaction: Context,
  booking: BookingDocument,
  { action, by, notices, participant }: BookingEvent,
): Promise<void> {
  const push = PUSHES_BY_ACTION[action];
  if (!push) return;
  await enqueuePush(transaction, {
    userIds: booking.hostIds.filter((hostId) =>
      notices.some((notice) => 'hostId' in notice && notice.hostId === hostId),
    ),
    actorId: 'userId' in by ? by.userId : undefined,
    data: { type: push.type, bookingId: booking._id },
    title: `${push.titlePrefix}: ${booking.title}`,
    body: participant?.name ?? formatNames(booking.participants.map(({ name }) => name)),
    time: booking.start,
  });
}

/** Enqueues the emails and the push of `event`, and returns its history entry, which the caller must save. */
export async function announceBookingEvent(
  transaction: Context,
  booking: BookingDocument,
  event: BookingEvent,
): Promise<HistoryEntryDocument> {
  const emails: EmailDeliveryDocument[] = [];
  for (const { recipient, notice } of await buildNotices(transaction, booking, event)) {
    const deliveryId = createId();
    emails.push({ id: deliveryId, recipient, status: 'pending' });
    await enqueueJob(transaction, sendBookingEmailJob, { deliveryId, notice });
  }
  await enqueueEventPush(transaction, booking, event);
  const { action, by, fromStart, participant } = event;
  return {
    id: createId(),
    at: transaction.clock.getNow(),
    by,
    action,
    fromStart,
    participantName: participant?.name,
    emails,
  };
}

/** Announces and saves an event that changes nothing else in `booking`. */
export async function recordBookingEvent(
  transaction: Context,
  booking: BookingDocument,
  event: BookingEvent,
): Promise<void> {
  const entry = await announceBookingEvent(transaction, booking, event);
  await transaction.collections.bookings.updateOne(
    { _id: booking._id },
    { $push: { history: entry } },
    { session: transaction.session },
  );
}
