import { beforeEach, describe, expect, test } from 'vitest';
import { createBooking, createUser } from '../support/factories';
import { createSharingClient, createSharingHost, NO_RANGE, POLL_SETTINGS } from '../support/sharing';
import { createTestServer } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const listStarts = ({ body }) => body.slots.map(({ start }) => start.slice(0, 16));
const ONE_DAY = { rangeStart: '2027-02-09', rangeEnd: '2027-02-09' };

test('the preview reads the dates in the chosen zone', async () => {
  const { previewSlots } = await createSharingHost(server);

  const response = await previewSlots({ ...ONE_DAY, timeZone: 'Pacific/Honolulu' });

  expect(listStarts(response)).toEqual(['2027-02-09T10:00', '2027-02-10T09:00']);
});

test('the preview leaves out a booking and its buffer', async () => {
  const settings = { dailyHours: '10:00-11:30', durationMin: 30, bufferAfterMin: 10 };
  const { previewSlots, meetingType } = await createSharingHost(server, settings);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  expect(listStarts(await previewSlots(ONE_DAY))).toEqual(['2027-02-09T11:00']);
});

test('the preview of a range without a free slot is empty', async () => {
  const { previewSlots } = await createSharingHost(server, { dailyHours: '09:00-09:30' });

  expect(await previewSlots()).toEqual({ status: 200, body: { slots: [] } });
});

test('a range of 92 days is accepted', async () => {
  const { previewSlots } = await createSharingHost(server);

  expect(listStarts(await previewSlots({ rangeEnd: '2027-05-11' }))).toHaveLength(184);
});

test('a poll without a range shares all its future candidates', async () => {
  const { previewSlots } = await createSharingHost(server, POLL_SETTINGS);
  server.clock.setNow('2027-02-03T00:00:00Z');

  expect(listStarts(await previewSlots(NO_RANGE))).toEqual(['2027-02-09T18:00', '2027-07-08T18:00']);
});

test('a poll with a range shares the candidates inside it', async () => {
  const { previewSlots } = await createSharingHost(server, POLL_SETTINGS);

  expect(listStarts(await previewSlots())).toEqual(['2027-02-09T18:00']);
});

describe.each(['previewSlots', 'createLink', 'sendEmail'])('%s', (requestName) => {
  test.each([
    ['93 days', { rangeEnd: '2027-05-12' }, 'Choose at most 92 days.'],
    ['a reversed range', { rangeEnd: '2027-02-08' }, 'The last day can’t be before the first.'],
    ['half a range', { rangeEnd: undefined }, 'Choose a first and a last day.'],
    ['an invalid date', { rangeEnd: '2027-02-30' }, 'Choose a date.'],
    ['no range on a type that is no poll', NO_RANGE, 'Choose the days to share.'],
  ])('refuses %s', async (_title, selection, expectedMessage) => {
    const sharing = await createSharingHost(server);

    const { body } = await sharing[requestName](selection);

    expect(body.error.fields).toEqual({ rangeEnd: expectedMessage });
  });

  test('refuses an inactive meeting type', async () => {
    const sharing = await createSharingHost(server, { active: false });

    expect((await sharing[requestName]()).body.error.code).toBe('meeting_type_inactive');
  });

  test('refuses a closed poll', async () => {
    const sharing = await createSharingHost(server, POLL_SETTINGS);
    server.clock.setNow('2027-02-08T12:00:00Z');

    expect((await sharing[requestName]()).body.error.code).toBe('poll_closed');
  });

  test('answers 404 to a user who may not see the meeting type', async () => {
    const { meetingType } = await createSharingHost(server);
    const sharing = createSharingClient(await createUser(server, { displayName: 'Tom Becker' }), meetingType);

    expect((await sharing[requestName]()).status).toBe(404);
  });
});

test.each(['createLink', 'sendEmail'])('%s refuses a range without a free slot', async (requestName) => {
  const sharing = await createSharingHost(server, { dailyHours: '09:00-09:30' });

  expect((await sharing[requestName]()).body.error.code).toBe('no_free_slots');
  expect(await server.deliverEmails()).toEqual([]);
});
