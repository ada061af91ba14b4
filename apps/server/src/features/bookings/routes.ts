import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { loadPublishedMeetingType } from '../meeting-types/published-meeting-type';
import { createPublicBooking } from './create-public-booking';
import { getBooking } from './get-booking';
import { listBookings } from './list-bookings';

export function registerBookingRoutes(app: App): void {
  registerRoute(app, endpoints.createPublicBooking, async (context, { params, query, body }) => {
    const published = await loadPublishedMeetingType(context, { ...params, ...query });
    const booking = await createPublicBooking(context, published, body);
    return { id: booking._id, start: booking.start.toISOString(), end: booking.end.toISOString() };
  });
  registerRoute(app, endpoints.listBookings, (context, { query }) => listBookings(context, query));
  registerRoute(app, endpoints.getBooking, (context, { params }) => getBooking(context, params.id));
}
