import type { Participant } from '@repo/contracts';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { enqueueJob } from '../../jobs/job-definition';
import { loadUsers } from '../auth/profiles';
import { enqueuePush } from '../notifications/enqueue-push';
import type { BookingActor, BookingDocument, EmailDeliveryDocument, HistoryEntryDocument } from './collections';
import type { BookingNotice } from './emails/booking-notice';
import { sendBookingEmailJob } from './emails/send-booking-email';

export interface BookingEvent {
  action: HistoryEntryDocument['action'];
  by: BookingActor;
  /** The participants whom the event concerns. Each gets an email, as does each host. */
  participants: Participant[];
}

/** Appends `event` to the history of `booking`, which is already saved, and enqueues its emails and push. */
export async function recordBookingEvent(
  transaction: Context,
  booking: BookingDocument,
  { action, by, participants }: BookingEvent,
): Promise<void> {
  const { collections, session, clock } = transaction;
  const { _id: bookingId, title, start, end, location, sequence, hostIds } = booking;
  const hosts = [...(await loadUsers(transaction, hostIds)).values()];
  const hostNames = hosts.map(({ displayName }) => displayName);
  const participantNames = participants.map(({ name }) => name);
  const emails: EmailDeliveryDocument[] = [];

  async function enqueueNotice(recipient: BookingActor, audience: Omit<BookingNotice, 'meeting'>): Promise<void> {
    const deliveryId = createId();
    emails.push({ id: deliveryId, recipient, status: 'pending' });
    const meeting = { bookingId, title, start, end, location, sequence, hostNames };
    await enqueueJob(transaction, sendBookingEmailJob, { deliveryId, notice: { ...audience, meeting } });
  }

  for (const { name, email, timeZone } of participants) {
    if (!email) continue;
    await enqueueNotice(
      { name },
      { recipient: { name, email, timeZone, isHost: false }, counterpartNames: hostNames, replyTo: hosts[0]?.email },
    );
  }
  for (const { _id: userId, displayName: name, email, timeZone } of hosts) {
    await enqueueNotice(
      { userId },
      {
        recipient: { name, email, timeZone, isHost: true },
        counterpartNames: participantNames,
        note: participants[0]?.note,
      },
    );
  }

  await collections.bookings.updateOne(
    { _id: bookingId },
    { $push: { history: { id: createId(), at: clock.getNow(), by, action, emails } } },
    { session },
  );
  await enqueuePush(transaction, {
    userIds: hostIds,
    actorId: 'userId' in by ? by.userId : undefined,
    data: { type: 'booking.created', bookingId },
    title: `New booking: ${title}`,
    body: participantNames.join(', '),
    time: start,
  });
}
