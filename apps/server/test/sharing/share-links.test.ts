import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBooking, createMeetingType, createUser } from '../support/factories';
import { createOrganization } from '../support/organizations';
import { createSharedLink, createSharingClient, createSharingHost, NO_RANGE, POLL_SETTINGS } from '../support/sharing';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const FORM = { start: '2027-02-10T10:00:00Z', name: 'Tom Becker', email: 'tom@example.com' };
const listSlotLabels = (html) => [...html.matchAll(/class="slot"[^>]*>([^<]+)/g)].map(([, label]) => label);

/** Follows the redirect that adds the link's zone. */
async function openLink({ url }) {
  const { headers } = await server.fetchPage(url);
  return server.fetchPage(headers.get('Location'));
}

test('a link has a random token, a PDF URL and a file name', async () => {
  const { link } = await createSharedLink(server, {}, { uses24HourClock: false });

  expect(link).toEqual({
    url: expect.stringMatching(/^https:\/\/book\.example\.com\/s\/[\w-]{22}$/),
    pdfUrl: `${link.url}/pdf?clock=12`,
    pdfFileName: 'consultation-times-2027-02-09.pdf',
  });
});

test('concurrent requests for one selection return one link', async () => {
  const { createLink } = await createSharingHost(server);

  const responses = await Promise.all(Array.from({ length: 8 }, () => createLink()));

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(new Set(responses.map(({ body }) => body.url)).size).toBe(1);
});

test.each([{ timeZone: 'Asia/Tokyo' }, { rangeEnd: '2027-02-11' }])('%o gets another link', async (selection) => {
  const { link, createLink } = await createSharedLink(server);

  expect((await createLink(selection)).body.url).not.toBe(link.url);
});

test('a link opens on its first day, in its own zone', async () => {
  const { link } = await createSharedLink(server, {}, { timeZone: 'Asia/Tokyo' });

  const { html } = await openLink(link);

  expect(listSlotLabels(html)).toEqual(['18:00', '19:00']);
  expect(html).toContain('start=2027-02-09T09');
});

test('a link shows live slots', async () => {
  const { link, meetingType } = await createSharedLink(server);
  await createBooking(server, meetingType, '2027-02-09T09:00:00Z');

  expect(listSlotLabels((await openLink(link)).html)).toEqual(['11:00']);
});

test('a link offers no day outside its range', async () => {
  const { link } = await createSharedLink(server);

  const { html } = await openLink(link);

  expect(new Set(html.match(/(?<=date=)[\d-]{10}/g))).toEqual(new Set(['2027-02-09', '2027-02-10']));
});

test('a slot inside the range can be booked', async () => {
  const { link } = await createSharedLink(server, { secret: true });

  expect((await server.fetchPage(`${link.url}/book`, FORM)).html).toContain('You’re booked');
});

test.each(['2027-02-08T10:00:00Z', '2027-02-11T09:00:00Z'])('%s, outside the range, is refused', async (start) => {
  const { link } = await createSharedLink(server);

  const { status } = await server.fetchPage(`${link.url}/book`, { ...FORM, start });

  expect(status).toBe(409);
  expect(await server.collections.bookings.countDocuments()).toBe(0);
});

test.each([
  ['calendar', '?tz=UTC', undefined, 200],
  ['form', `/book?start=${FORM.start}`, undefined, 200],
  ['refusal', '/book', { ...FORM, start: '2027-03-01T10:00:00Z' }, 409],
  ['confirmation', '/book', FORM, 200],
])(
  'the %s page is noindex and has neither the secret token nor the type’s path',
  async (_title, suffix, form, expectedStatus) => {
    const { link, meetingType } = await createSharedLink(server, { secret: true });

    const { status, html } = await server.fetchPage(link.url + suffix, form);

    expect(status).toBe(expectedStatus);
    expect(html).toContain('<meta name="robots" content="noindex"');
    expect(html).not.toContain(new URL(meetingType.url).searchParams.get('token'));
    expect(html).not.toContain('/sofia/consultation');
  },
);

test('a former member cannot get the link again', async () => {
  const owner = await createUser(server);
  const admin = await createUser(server, { displayName: 'Tom Becker' });
  await createOrganization(server, owner, { admins: [admin] });
  const { createLink } = createSharingClient(admin, await createMeetingType(owner, { secret: true }));
  const firstResponse = await createLink();
  await server.collections.memberships.deleteOne({ userId: admin.id });

  const secondResponse = await createLink();

  expect([firstResponse.status, secondResponse.status]).toEqual([200, 404]);
});

test.each([
  ['without a range', NO_RANGE, ['2027-02-02', '2027-02-09', '2027-07-08']],
  ['with a range', {}, ['2027-02-09']],
])('a poll’s link %s offers its candidates', async (_title, selection, expectedDates) => {
  const { link } = await createSharedLink(server, POLL_SETTINGS, selection);

  const { html } = await openLink(link);

  expect(html.match(/(?<=value=")[\d-]{10}(?=T)/g)).toEqual(expectedDates);
});

test('a link to all candidates ends when its type stops being a poll', async () => {
  const { link, updateMeetingType } = await createSharedLink(server, POLL_SETTINGS, NO_RANGE);
  await updateMeetingType({ kind: 'one_on_one' });

  expect((await server.fetchPage(link.url)).status).toBe(404);
});

describe.each(['', '?tz=UTC', `/book?start=${FORM.start}`, '/pdf'])(
  '/s/:token%s answers like an unknown link',
  (suffix) => {
    async function expectUnknownLinkPage(link) {
      const { status, html } = await server.fetchPage(link.url + suffix);
      expect(status).toBe(404);
      expect(html).toBe((await server.fetchPage(`/s/unknown${suffix}`)).html);
    }

    test('once the type is inactive', async () => {
      const { link, updateMeetingType } = await createSharedLink(server);
      await updateMeetingType({ active: false });

      await expectUnknownLinkPage(link);
    });

    test('once the type has become secret', async () => {
      const { link, updateMeetingType } = await createSharedLink(server);
      await updateMeetingType({ secret: true });

      await expectUnknownLinkPage(link);
    });

    test('once the secret link is regenerated', async () => {
      const { link, host, meetingType } = await createSharedLink(server, { secret: true });
      await host.call(endpoints.regenerateMeetingTypeLink, { params: { id: meetingType.id } });

      await expectUnknownLinkPage(link);
    });

    test('once its last day is over', async () => {
      const { link } = await createSharedLink(server);
      server.clock.setNow('2027-02-10T23:00:00Z');

      await expectUnknownLinkPage(link);
    });
  },
);
