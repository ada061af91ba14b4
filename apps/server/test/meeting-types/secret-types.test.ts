import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPublicRequest, createMeetingType, createUser, submitBooking, submitVote } from '../support/factories';
import { createSharedPageUrl, submitMeetingTypeUpdate } from '../support/meeting-types';
import { createPoll, TUESDAY } from '../support/polls';
import { createTestServer } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

const regenerateLink = ({ id }) => host.call(endpoints.regenerateMeetingTypeLink, { params: { id } });

/** Requests every public route of the type at `url`, and returns each status and body. */
async function requestPublicRoutes(url) {
  const { pathname, search } = new URL(url);
  const { params, query } = buildPublicRequest({ url });
  const pages = [
    await server.fetchPage(url),
    await server.fetchPage(`${pathname}/book${search}`),
    await server.fetchPage(`${pathname}/book${search}`, { start: TUESDAY, name: 'Mei', email: 'mei@example.com' }),
  ];
  return [
    ...pages.map(({ status, html }) => ({ status, body: html })),
    await server.send(endpoints.listPublicSlots, {
      params,
      query: { ...query, from: '2027-02-09T00:00:00Z', to: '2027-02-10T00:00:00Z' },
    }),
    await server.send(endpoints.getPublicPoll, { params, query }),
    await submitBooking(server, { url }, TUESDAY),
    await submitVote(server, { url }, [TUESDAY]),
  ];
}

describe.each([
  ['type', createMeetingType],
  ['poll', createPoll],
])('a secret %s', (_kind, createType) => {
  test.each([
    ['its id', ({ id }) => `https://book.example.com/sofia/${id}`],
    ['its bare slug', ({ slug }) => `https://book.example.com/sofia/${slug}`],
    ['its old token', ({ url }) => url],
  ])('answers like an unknown one when requested by %s', async (_address, buildUrl) => {
    const meetingType = await createType(host, { secret: true });
    await regenerateLink(meetingType);

    const responses = await requestPublicRoutes(buildUrl(meetingType));

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
    expect(responses).toEqual(await requestPublicRoutes('https://book.example.com/sofia/unknown'));
  });

  test('opens with its token, and is not indexed', async () => {
    const { status, html } = await server.fetchPage((await createType(host, { secret: true })).url);

    expect(status).toBe(200);
    expect(html).toContain('<meta name="robots" content="noindex"');
  });

  test('is absent from the profile', async () => {
    await createType(host, { name: 'Board review', secret: true });

    expect((await server.fetchPage('/sofia')).html).not.toContain('Board review');
  });
});

test('the regenerated link opens the type', async () => {
  const { url } = await regenerateLink(await createMeetingType(host, { secret: true }));

  expect((await server.fetchPage(url)).status).toBe(200);
});

test('regenerating the link ends the share links', async () => {
  const meetingType = await createMeetingType(host, { secret: true });
  const sharedUrl = await createSharedPageUrl(host, meetingType);

  await regenerateLink(meetingType);

  expect((await server.fetchPage(sharedUrl)).status).toBe(404);
});

test('turning a type secret ends its share links', async () => {
  const meetingType = await createMeetingType(host);
  const sharedUrl = await createSharedPageUrl(host, meetingType);

  await submitMeetingTypeUpdate(host, meetingType, { secret: true });

  expect((await server.fetchPage(sharedUrl)).status).toBe(404);
});

test.each([[undefined], [true]])('an update with secret=%s keeps the token and the share links', async (secret) => {
  const meetingType = await createMeetingType(host, { secret: true });
  const sharedUrl = await createSharedPageUrl(host, meetingType);

  const { body } = await submitMeetingTypeUpdate(host, meetingType, { secret });

  expect(body.url).toBe(meetingType.url);
  expect((await server.fetchPage(sharedUrl)).status).toBe(200);
});

test('a public type has no link to regenerate', async () => {
  const { id } = await createMeetingType(host);

  const response = await host.send(endpoints.regenerateMeetingTypeLink, { params: { id } });

  expect(response.body.error.fields).toEqual({ secret: 'Only a secret link can be regenerated.' });
});

test('a duplicate of a secret type has its own token', async () => {
  const source = await createMeetingType(host, { secret: true });

  const copy = await host.call(endpoints.duplicateMeetingType, { params: { id: source.id } });

  expect(copy.secret).toBe(true);
  expect(new URL(copy.url).search).not.toBe(new URL(source.url).search);
});

test('a former handle redirects to the current one and keeps the query', async () => {
  const { url } = await createMeetingType(host, { secret: true });
  await host.call(endpoints.updateProfile, { body: { handle: 'lind' } });

  const { headers } = await server.fetchPage(`${url}&date=2027-02-09`);

  expect(headers.get('location')).toBe(`/lind/consultation${new URL(url).search}&date=2027-02-09`);
});

test('a former handle does not redirect to a secret type without its token', async () => {
  await createMeetingType(host, { secret: true });
  await host.call(endpoints.updateProfile, { body: { handle: 'lind' } });

  expect((await server.fetchPage('/sofia/consultation')).status).toBe(404);
});
