import { publicMeetingTypeParamsSchema } from '@repo/contracts';
import type { Context } from '../../context';
import { parseInput } from '../../http/api-error';
import type { App, HttpContext } from '../../http/app';
import { registerPage } from '../../pages/register-page';
import { showBookingForm, submitBookingForm } from '../bookings/pages/booking-form-page';
import { showBookingPage } from '../bookings/pages/booking-page';
import { showProfilePage } from './profile-page';
import { loadPublishedMeetingType, type PublishedMeetingType } from './published-meeting-type';

type PublishedMeetingTypeLoader = (context: Context, http: HttpContext) => Promise<PublishedMeetingType>;

/** Serves the invitee's pages under `path`, for the meeting type that `loadPublished` resolves. */
export function registerMeetingTypePages(app: App, path: string, loadPublished: PublishedMeetingTypeLoader): void {
  registerPage(app, 'GET', path, async (context, http) =>
    showBookingPage(context, http, await loadPublished(context, http)),
  );
  registerPage(app, 'GET', `${path}/book`, async (context, http) =>
    showBookingForm(context, http, await loadPublished(context, http)),
  );
  registerPage(app, 'POST', `${path}/book`, async (context, http) =>
    submitBookingForm(context, http, await loadPublished(context, http)),
  );
}

export function registerProfilePages(app: App): void {
  registerPage(app, 'GET', '/:handle', showProfilePage);
  registerMeetingTypePages(app, '/:handle/:slug', (context, http) =>
    loadPublishedMeetingType(context, {
      ...parseInput(publicMeetingTypeParamsSchema, http.req.param()),
      token: http.req.query('token'),
    }),
  );
}
