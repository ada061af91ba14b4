import type { Context } from '../../../context';
import { renderEmail } from '../../../emails/render-email';
import { EMAIL_ATTEMPT_COUNT } from '../../../emails/send-email';
import type { JobDefinition } from '../../../jobs/job-definition';
import type { EmailDeliveryDocument } from '../collections';
import { buildManagePath } from '../manage/manage-token';
import type { BookingNotice } from './booking-notice';
import { buildBookingEmail } from './build-booking-email';
import { buildInvitation } from './build-invitation';

interface BookingEmail {
  deliveryId: string;
  notice: BookingNotice;
}

export async function setDeliveryStatus(
  { collections, session }: Context,
  { deliveryId, notice }: BookingEmail,
  status: EmailDeliveryDocument['status'],
): Promise<void> {
  await collections.bookings.updateOne(
    { _id: notice.meeting.bookingId },
    { $set: { 'history.$[].emails.$[delivery].status': status } },
    { arrayFilters: [{ 'delivery.id': deliveryId }], session },
  );
}

export const sendBookingEmailJob: JobDefinition<BookingEmail> = {
  type: 'send_booking_email',
  maxAttemptCount: EMAIL_ATTEMPT_COUNT,
  async run(context, email) {
    const { deliveryId, notice } = email;
    const { participant } = notice.recipient;
    const manageUrl = participant && context.config.publicUrl + buildManagePath(context, participant.id);
    await context.mailer.sendEmail({
      to: notice.recipient.email,
      replyTo: notice.replyTo,
      messageId: deliveryId,
      invitation: buildInvitation(context, notice),
      ...renderEmail(buildBookingEmail(notice, manageUrl)),
    });
    await setDeliveryStatus(context, email, 'sent');
  },
  handleFailure: (context, email) => setDeliveryStatus(context, email, 'failed'),
};
