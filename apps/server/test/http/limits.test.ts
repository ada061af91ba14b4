import { endpoints } from '@repo/contracts';
import { HOUR_MS } from '@repo/time';
import { describe, expect, test } from 'vitest';
import { buildStart } from '../support/bookings';
import { countStatuses } from '../support/count-values';
import { buildPublicRequest, createHostWithMeetingType, createUser, submitBooking } from '../support/factories';
import { submitMeetingType } from '../support/meeting-types';
import { buildPollSettings } from '../support/polls';
import { createTestServer } from '../support/test-server';

function buildHourlyStart(index) {
  return new Date(Date.parse(buildStart('00:00')) + index * HOUR_MS).toISOString();
}

function buildPoll(candidateCount) {
  const candidateSlots = Array.from({ length: candidateCount }, (_, index) => buildHourlyStart(index));
  return { kind: 'poll', poll: buildPollSettings({ candidateSlots }) };
}

describe('a meeting type', () => {
  test.each([
    ['slotStepMin', { slotStepMin: 4 }, 'Enter 5 to 480 minutes.'],
    ['slotStepMin', { slotStepMin: 481 }, 'Enter 5 to 480 minutes.'],
    ['bufferBeforeMin', { bufferBeforeMin: -1 }, 'Enter 0 to 240 minutes.'],
    ['bufferAfterMin', { bufferAfterMin: 241 }, 'Enter 0 to 240 minutes.'],
    ['minNoticeMin', { minNoticeMin: 129_601 }, 'Enter 0 to 129600 minutes.'],
    ['name', { name: 'x'.repeat(81) }, 'Use at most 80 characters.'],
    ['description', { description: 'x'.repeat(2001) }, 'Use at most 2,000 characters.'],
    ['hostIds', { hostIds: Array.from({ length: 51 }, (_, index) => `host-${index}`) }, 'Choose at most 50 hosts.'],
    ['poll.candidateSlots', buildPoll(51), 'Choose at most 50 times.'],
  ])('with %s past its limit is refused with the limit (%#)', async (field, settings, expectedMessage) => {
    const server = await createTestServer();

    const { body } = await submitMeetingType(await createUser(server), settings);

    expect(body.error.fields).toEqual({ [field]: expectedMessage });
    expect(await server.collections.meetingTypes.countDocuments()).toBe(0);
  });

  test('with each value at its limit is accepted', async () => {
    const server = await createTestServer();
    const settings = {
      ...buildPoll(50),
      name: 'x'.repeat(80),
      description: 'x'.repeat(2000),
      slotStepMin: 480,
      bufferBeforeMin: 240,
      bufferAfterMin: 240,
      minNoticeMin: 129_600,
    };

    expect((await submitMeetingType(await createUser(server), settings)).status).toBe(201);
  });
});

test.each([
  ['366 days', '2028-02-02T00:00:00Z', undefined],
  ['over 366 days', '2028-02-02T00:00:01Z', { to: 'Choose at most 366 days.' }],
])('a slot query of %s, to %s, has the field errors %j', async (_description, to, expectedFields) => {
  const server = await createTestServer();
  const { meetingType } = await createHostWithMeetingType(server);

  const { status, body } = await server.send(endpoints.listPublicSlots, {
    ...buildPublicRequest(meetingType),
    query: { from: '2027-02-01T00:00:00Z', to },
  });

  expect([status, body.error?.fields]).toEqual([expectedFields ? 400 : 200, expectedFields]);
});

describe('public bookings', () => {
  /** Returns a function that books the hour `index` and resolves to the status. */
  async function createBookingSender(settings = {}) {
    const server = await createTestServer({ settings });
    const { meetingType } = await createHostWithMeetingType(server, { dailyHours: '00:00-24:00' });
    return async (index, invitee) =>
      (await submitBooking(server, meetingType, buildHourlyStart(index), invitee)).status;
  }

  test('are limited to 10 an hour for one email address', async () => {
    const sendBooking = await createBookingSender();

    expect(await countStatuses(11, sendBooking)).toEqual({ 201: 10, 429: 1 });
  });

  test('are possible for 60 people in an office behind one IP address, and limited past that', async () => {
    const sendBooking = await createBookingSender();

    const counts = await countStatuses(61, (index) => sendBooking(index, { email: `person${index}@example.com` }));

    expect(counts).toEqual({ 201: 60, 429: 1 });
  });

  test('stay possible for an office in which one person exceeds their own limit', async () => {
    const sendBooking = await createBookingSender({
      RATE_LIMIT_PUBLIC_WRITES_PER_EMAIL: '1',
      RATE_LIMIT_PUBLIC_WRITES_PER_ADDRESS: '2',
    });
    await countStatuses(5, sendBooking);

    expect(await sendBooking(5, { email: 'tom@example.com' })).toBe(201);
  });
});
