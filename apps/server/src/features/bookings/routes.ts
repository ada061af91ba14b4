import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { loadPublishedMeetingType } from '../meeting-types/published-meeting-type';
import { rescheduleBookings } from './bulk/reschedule-bookings';
import { runBulkAction } from './bulk/run-bulk-action';
import { cancelBooking } from './cancel-booking';
import { createHostBooking } from './create-host-booking';
import { createPublicBooking } from './create-public-booking';
import { deleteBooking } from './delete-booking';
import { editBooking } from './edit-booking';
import { resendBookingEmail } from './emails/resend-booking-email';
import { getBooking } from './get-booking';
import { listBookings } from './list-bookings';
import { registerManagePages } from './manage/pages';
import { addParticipant } from './participants/add-participant';
import { removeParticipant } from './participants/remove-participant';
import { listReassignCandidates, reassignToTeammate } from './reassign-to-teammate';
import { listRescheduleSlots, rescheduleBooking } from './reschedule-booking';

/** Each of these answers with the changed booking. */
function registerChangeRoutes(app: App): void {
  registerRoute(app, endpoints.editBooking, async (context, { params, body }) => {
    await editBooking(context, params.id, body);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.rescheduleBooking, async (context, { params, body }) => {
    await rescheduleBooking(context, params.id, body);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.cancelBooking, async (context, { params, body }) => {
    await cancelBooking(context, params.id, body);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.reassignBooking, async (context, { params, body }) => {
    await reassignToTeammate(context, params.id, body);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.addParticipant, async (context, { params, body }) => {
    await addParticipant(context, params.id, body);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.removeParticipant, async (context, { params }) => {
    await removeParticipant(context, params.id, params.participantId);
    return getBooking(context, params.id);
  });
  registerRoute(app, endpoints.resendBookingEmail, async (context, { params }) => {
    await resendBookingEmail(context, params.id, params.emailId);
    return getBooking(context, params.id);
  });
}

function registerBulkRoutes(app: App): void {
  registerRoute(app, endpoints.cancelBookings, (context, { body: { bookingIds, reason } }) =>
    runBulkAction(context, bookingIds, (transaction, bookingId) => cancelBooking(transaction, bookingId, { reason })),
  );
  registerRoute(app, endpoints.rescheduleBookings, (context, { body }) => rescheduleBookings(context, body));
  registerRoute(app, endpoints.deleteBookings, (context, { body }) =>
    runBulkAction(context, body.bookingIds, deleteBooking),
  );
}

export function registerBookingRoutes(app: App): void {
  registerRoute(app, endpoints.createPublicBooking, async (context, { params, query, body }) => {
    const published = await loadPublishedMeetingType(context, { ...params, ...query });
    const booking = await createPublicBooking(context, published, body);
    return { id: booking._id, start: booking.start.toISOString(), end: booking.end.toISOString() };
  });
  registerRoute(app, endpoints.createBooking, (context, { body }) => createHostBooking(context, body));
  registerRoute(app, endpoints.listBookings, (context, { query }) => listBookings(context, query));
  registerRoute(app, endpoints.getBooking, (context, { params }) => getBooking(context, params.id));
  registerRoute(app, endpoints.deleteBooking, (context, { params }) => deleteBooking(context, params.id));
  registerRoute(app, endpoints.listRescheduleSlots, (context, { params, query }) =>
    listRescheduleSlots(context, params.id, query),
  );
  registerRoute(app, endpoints.listReassignCandidates, (context, { params }) =>
    listReassignCandidates(context, params.id),
  );
  registerChangeRoutes(app);
  registerBulkRoutes(app);
  registerManagePages(app);
}
