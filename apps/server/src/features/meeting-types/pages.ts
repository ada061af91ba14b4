import { publicMeetingTypeParamsSchema } from '@repo/contracts';
import type { Context, RequestContext } from '../../context';
import { parseInput } from '../../http/api-error';
import type { App, HttpContext } from '../../http/app';
import { registerPage } from '../../pages/register-page';
import { showBookingForm, submitBookingForm } from '../bookings/pages/booking-form-page';
import { showBookingPage } from '../bookings/pages/booking-page';
import { showVotingPage, submitVotingPage } from '../polls/pages/voting-page';
import { loadTeamHostNames } from './host-names';
import { showProfilePage } from './profile-page';
import { loadPublishedMeetingType, type PublishedMeetingType } from './published-meeting-type';

type PublishedMeetingTypeLoader = (context: Context, http: HttpContext) => Promise<PublishedMeetingType>;
type PublishedPageHandler = (
  context: RequestContext,
  http: HttpContext,
  published: PublishedMeetingType,
) => Promise<Response>;

interface InviteePage {
  method: 'GET' | 'POST';
  subpath: string;
  handleBooking: PublishedPageHandler;
  handlePoll: PublishedPageHandler;
}

const INVITEE_PAGES: InviteePage[] = [
  { method: 'GET', subpath: '', handleBooking: showBookingPage, handlePoll: showVotingPage },
  { method: 'GET', subpath: '/book', handleBooking: showBookingForm, handlePoll: showVotingPage },
  { method: 'POST', subpath: '/book', handleBooking: submitBookingForm, handlePoll: submitVotingPage },
];

/** Serves the invitee's pages under `path`, for the meeting type or poll that `loadPublished` resolves. */
export function registerMeetingTypePages(app: App, path: string, loadPublished: PublishedMeetingTypeLoader): void {
  for (const { method, subpath, handleBooking, handlePoll } of INVITEE_PAGES) {
    registerPage(app, method, path + subpath, async (context, http) => {
      // Loading comes first, so that the redirect from a former handle cannot reveal a secret type.
      const published = await loadPublished(context, http);
      if (method === 'GET' && http.req.path !== published.path + subpath) {
        return http.redirect(published.path + subpath + new URL(http.req.url).search);
      }
      const { meetingType } = published;
      const handlePage = meetingType.kind === 'poll' ? handlePoll : handleBooking;
      return handlePage(context, http, { ...published, hostNames: await loadTeamHostNames(context, meetingType) });
    });
  }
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
