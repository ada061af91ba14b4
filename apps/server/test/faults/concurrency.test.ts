import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { createBooking, createMeetingType } from '../support/api-factories';
import { countValues } from '../support/count-values';
import { createVote } from '../support/factories';
import { createPoll } from '../support/polls';
import {
  buildWorkdayStart,
  createIdempotencyHeaders,
  listIndexes,
  prepareBooking,
  sendWithRetries,
  startDeployment,
} from './deployment';

const REQUEST_COUNT = 200;

async function sendConcurrently(requests, annotate) {
  const responses = await Promise.all(requests.map(sendWithRetries));
  await annotate(`${responses.filter(({ retryCount }) => retryCount > 0).length} requests were retried after a 503`);
  return responses;
}

function countOutcomes(responses) {
  return countValues(responses.map(({ body }) => body.error?.code ?? 'ok'));
}

test.for([
  { description: 'one slot', settings: {}, seatCount: 1 },
  { description: 'one group of 10', settings: { kind: 'group', maxParticipants: 10 }, seatCount: 10 },
])('200 concurrent requests to two processes for $description take $seatCount', async (testCase, { annotate }) => {
  const { settings, seatCount } = testCase;
  const { servers, listBookings } = await startDeployment({ serverCount: 2 });
  const meetingType = await createMeetingType(servers[0].host, settings);
  const requests = listIndexes(REQUEST_COUNT).map((index) =>
    prepareBooking(servers[index % 2], meetingType, buildWorkdayStart(0), index),
  );

  const responses = await sendConcurrently(requests, annotate);

  expect(countOutcomes(responses)).toEqual({ ok: seatCount, slot_unavailable: REQUEST_COUNT - seatCount });
  expect((await listBookings()).map(({ participants }) => participants.length)).toEqual([seatCount]);
});

async function prepareReschedule(server, meetingType, start, index) {
  const { id } = await createBooking(server, meetingType, buildWorkdayStart(1 + index));
  const request = { params: { id }, body: { start }, headers: createIdempotencyHeaders() };
  return () => server.host.send(endpoints.rescheduleBooking, request);
}

async function preparePollConfirmation(server, _meetingType, start) {
  const poll = await createPoll(server.host, {
    poll: { candidateSlots: [start], maxVotesPerInvitee: 1, closesAt: buildWorkdayStart(0, -60) },
  });
  await createVote(server, poll, [start]);
  return () => server.host.send(endpoints.confirmPoll, { params: { id: poll.id }, body: { start } });
}

test('200 concurrent bookings, reschedules and poll confirmations for one day never overlap', async ({ annotate }) => {
  const { servers, listBookings } = await startDeployment({ serverCount: 2 });
  const meetingType = await createMeetingType(servers[0].host, { slotStepMin: 15 });
  const preparers = [prepareBooking, prepareReschedule, preparePollConfirmation];
  const requests = [];
  for (const index of listIndexes(REQUEST_COUNT)) {
    // 29 meetings of an hour, 15 minutes apart, fill the day. Each overlaps up to six others.
    const start = buildWorkdayStart(0, (index % 29) * 15);
    requests.push(await preparers[index % 3](servers[index % 2], meetingType, start, index));
  }

  const responses = await sendConcurrently(requests, annotate);

  const bookings = (await listBookings()).filter(({ start }) => start < new Date(buildWorkdayStart(1)));
  await annotate(`${bookings.length} requests succeeded`);
  expect(bookings.filter(({ start }, index) => start < bookings[index - 1]?.end)).toEqual([]);
  expect(countOutcomes(responses)).toEqual({ ok: bookings.length, slot_unavailable: REQUEST_COUNT - bookings.length });
});
