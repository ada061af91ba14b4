import type { UserContext } from '../../../context';
import { runTransaction } from '../../../database/run-transaction';
import { requireFound } from '../../../http/api-error';
import { consumeRateLimits } from '../../../http/rate-limits';
import { enqueueJob } from '../../../jobs/job-definition';
import type { BookingDocument, EmailDeliveryDocument } from '../collections';
import { loadVisibleBooking } from '../get-booking';
import { buildNotices } from './build-notices';
import { createStatusNotice, type NoticeRequest } from './notice-requests';
import { sendBookingEmailJob, setDeliveryStatus } from './send-booking-email';

function findDelivery({ history }: BookingDocument, deliveryId: string): EmailDeliveryDocument | undefined {
  return history.flatMap(({ emails }) => emails).find(({ id }) => id === deliveryId);
}

/** Returns the notice that tells `recipient` the booking's current state. */
function createCurrentNotice(booking: BookingDocument, recipient: EmailDeliveryDocument['recipient']): NoticeRequest {
  const { status, hostIds, participants, formerParticipants = [] } = booking;
  if ('userId' in recipient)
    return { kind: hostIds.includes(recipient.userId) ? status : 'removed', hostId: recipient.userId };

  const participant = requireFound(
    [...participants, ...formerParticipants].find(({ email }) => email === recipient.email),
    'participant',
  );
  if (!participants.includes(participant)) return { kind: 'removed', participant };
  return status === 'cancelled' || participant.status === 'accepted'
    ? { kind: status, participant }
    : createStatusNotice(participant);
}

/** Sends the current state, because the failed email may be out of date. An email that did not fail stays as it is. */
export async function resendBookingEmail(context: UserContext, bookingId: string, deliveryId: string): Promise<void> {
  const delivery = requireFound(findDelivery(await loadVisibleBooking(context, bookingId), deliveryId), 'email');
  if (delivery.status !== 'failed') return;
  await consumeRateLimits(context, { EMAIL_RECIPIENTS_PER_USER: context.actor.user._id });

  await runTransaction(context, async (transaction) => {
    const booking = await loadVisibleBooking(transaction, bookingId);
    if (findDelivery(booking, deliveryId)?.status !== 'failed') return;
    const request = createCurrentNotice(booking, delivery.recipient);
    const reason = request.kind === 'cancelled' ? (booking.cancelReason ?? undefined) : undefined;
    const [addressedNotice] = await buildNotices(transaction, booking, { notices: [request], reason });
    const email = { deliveryId, notice: requireFound(addressedNotice, 'recipient').notice };
    await setDeliveryStatus(transaction, email, 'pending');
    await enqueueJob(transaction, sendBookingEmailJob, email);
  });
}
