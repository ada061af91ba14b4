import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { registerPage } from '../../pages/register-page';
import { loadPublishedMeetingType } from '../meeting-types/published-meeting-type';
import { closePoll } from './close-poll';
import { confirmPoll } from './confirm-poll';
import { createVote } from './create-vote';
import { getPollResults } from './get-poll-results';
import { getPublicPoll } from './get-public-poll';
import { showPersonalVotePage, submitPersonalVotePage } from './pages/personal-vote-page';
import { suggestPollSlots } from './suggest-poll-slots';

export function registerPollRoutes(app: App): void {
  registerRoute(app, endpoints.getPublicPoll, async (context, { params, query }) =>
    getPublicPoll(context, await loadPublishedMeetingType(context, { ...params, ...query })),
  );
  registerRoute(app, endpoints.createPublicVote, async (context, { params, query, body }) =>
    createVote(context, await loadPublishedMeetingType(context, { ...params, ...query }), body),
  );
  registerRoute(app, endpoints.getPollResults, (context, { params }) => getPollResults(context, params.id));
  registerRoute(app, endpoints.confirmPoll, (context, { params, body }) =>
    confirmPoll(context, params.id, Date.parse(body.start)),
  );
  registerRoute(app, endpoints.closePoll, (context, { params }) => closePoll(context, params.id));
  registerRoute(app, endpoints.suggestPollSlots, (context, { body }) => suggestPollSlots(context, body));

  registerPage(app, 'GET', '/votes/:token', showPersonalVotePage);
  registerPage(app, 'POST', '/votes/:token', submitPersonalVotePage);
}
