import { API_BASE_PATH, appendQuery } from '@repo/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createApp } from '../../src/create-app';
import { buildStart } from '../support/bookings';
import { buildPublicRequest } from '../support/factories';
import { WEDNESDAY } from '../support/polls';
import { restoreSnapshot } from './database-snapshot';
import { createFixture } from './fixture';
import { createMutationArbitrary, PROPERTY_OPTIONS } from './mutations';

const start = buildStart('11:00');
const QUERY = { tz: 'Europe/Berlin', clock: '24', date: '2027-02-09', start, token: 'token' };
const INVITEE_FORM = { name: 'Noor Aziz', email: 'noor@example.com', phone: '+44 20 7946 0958', note: 'First visit' };
const BOOKING_FORM = { ...INVITEE_FORM, start, idempotencyKey: 'key' };
const VOTE_FORM = { ...INVITEE_FORM, slotStarts: WEDNESDAY };

function getTokenParams(url) {
  return { token: url.split('/').at(-1) };
}

const PARAMS_BUILDERS = {
  nothing: () => ({}),
  'a meeting type': ({ meetingType }) => buildPublicRequest(meetingType).params,
  'a poll': ({ poll }) => buildPublicRequest(poll).params,
  'a share link': ({ shareLink }) => getTokenParams(shareLink.url),
  'a booking': ({ singleBooking }) => getTokenParams(singleBooking.manageUrl),
  'a vote': ({ voteUrl }) => getTokenParams(voteUrl),
};

/** A page with a `form` is a POST. */
const PAGES = [
  { path: '/auth/link', subject: 'nothing' },
  { path: '/invitations', subject: 'nothing' },
  { path: '/:handle', subject: 'a meeting type' },
  { path: '/:handle/:slug', subject: 'a meeting type' },
  { path: '/:handle/:slug', subject: 'a poll' },
  { path: '/:handle/:slug/book', subject: 'a meeting type' },
  { path: '/:handle/:slug/book', subject: 'a meeting type', form: BOOKING_FORM },
  { path: '/:handle/:slug/book', subject: 'a poll', form: VOTE_FORM },
  { path: '/s/:token', subject: 'a share link' },
  { path: '/s/:token/book', subject: 'a share link' },
  { path: '/s/:token/book', subject: 'a share link', form: BOOKING_FORM },
  { path: '/s/:token/pdf', subject: 'a share link' },
  { path: '/manage/:token', subject: 'a booking' },
  { path: '/manage/:token/invite.ics', subject: 'a booking' },
  { path: '/manage/:token/answer', subject: 'a booking', form: { status: 'declined' } },
  { path: '/manage/:token/cancel', subject: 'a booking' },
  { path: '/manage/:token/cancel', subject: 'a booking', form: { reason: 'Illness' } },
  { path: '/manage/:token/reschedule', subject: 'a booking' },
  { path: '/manage/:token/reschedule/confirm', subject: 'a booking' },
  { path: '/manage/:token/reschedule/confirm', subject: 'a booking', form: { start } },
  { path: '/votes/:token', subject: 'a vote' },
  { path: '/votes/:token', subject: 'a vote', form: { slotStarts: WEDNESDAY } },
].map((page) => ({ ...page, route: `${page.form ? 'POST' : 'GET'} ${page.path}` }));

test('every page has a case', async () => {
  const { server } = await createFixture();
  const ignoredPathPrefixes = [API_BASE_PATH, '/*', '/assets', '/health'];

  const routes = createApp(server)
    .routes.filter(({ path }) => !ignoredPathPrefixes.some((prefix) => path.startsWith(prefix)))
    .map(({ method, path }) => `${method} ${path}`);

  expect(new Set(PAGES.map(({ route }) => route))).toEqual(new Set(routes));
});

test.each(PAGES)('$route for $subject answers no mutated request with a server error', async (page) => {
  const fixture = await createFixture();
  const { server, records, snapshot } = fixture;
  const request = { params: PARAMS_BUILDERS[page.subject](records), query: QUERY, form: page.form };

  async function getStatus({ params, query, form }) {
    const path = page.path.replace(/:(\w+)/g, (_segment, name) => encodeURIComponent(params[name]));
    const { status } = await server.fetchPage(appendQuery(path, query), form);
    if (form && status < 400) await restoreSnapshot(server, snapshot);
    return status;
  }
  const property = fc.asyncProperty(createMutationArbitrary(request, fixture), async (mutatedRequest) => {
    expect(await getStatus(mutatedRequest)).toBeLessThan(500);
  });

  expect(await getStatus(request)).toBeLessThan(400);
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a path with NUL or malformed percent-encoding is not found', async () => {
  const { server } = await createFixture();
  const paths = ['/%E0%A4%A', '/%00', '/sofia/%00', '/manage/%ED%A0%80', '/s/%', '/votes/%00-%00'];

  const responses = await Promise.all(paths.map((path) => server.fetchPage(path)));

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
});
