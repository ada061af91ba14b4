import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { createBooking, createMeetingType } from '../support/api-factories';
import { countValues } from '../support/count-values';
import {
  buildWorkdayStart,
  createIdempotencyHeaders,
  listIndexes,
  prepareBooking,
  sendWithRetries,
  startDeployment,
} from './deployment';

const HOST_COUNT = 5;
const BOOKINGS_PER_HOST = 20;
const KILL_AFTER_BOOKING_COUNT = 30;

/** Returns the booking requests of each host. They alternate between the server processes. */
async function prepareRequestLists({ servers, signUpHost }) {
  const requestLists = [];
  for (const hostIndex of listIndexes(HOST_COUNT)) {
    const meetingType = await createMeetingType(await signUpHost(`host${hostIndex}@example.com`));
    requestLists.push(
      listIndexes(BOOKINGS_PER_HOST).map((index) =>
        prepareBooking(servers[index % 2], meetingType, buildWorkdayStart(index), index),
      ),
    );
  }
  return requestLists;
}

/** Sends the lists concurrently, so that several transactions are open at any time, and each list in order. */
async function sendUnderLoad(requestLists, handleProgress = () => {}) {
  let responseCount = 0;
  async function sendInOrder(requests) {
    const responses = [];
    for (const sendRequest of requests) {
      responses.push(await sendWithRetries(sendRequest));
      responseCount += 1;
      await handleProgress(responseCount);
    }
    return responses;
  }
  return (await Promise.all(requestLists.map(sendInOrder))).flat();
}

test('killing the primary under load loses no acknowledged booking, and retries add none', async ({ annotate }) => {
  const deployment = await startDeployment({ nodeCount: 3, serverCount: 2 });
  const requestLists = await prepareRequestLists(deployment);
  const primary = await deployment.findPrimary();

  const responses = await sendUnderLoad(requestLists, async (responseCount) => {
    if (responseCount === KILL_AFTER_BOOKING_COUNT) await primary.kill();
  });
  const repeatedResponses = await sendUnderLoad(requestLists);

  await annotate(`${responses.filter(({ retryCount }) => retryCount > 0).length} requests were retried after a 503`);
  const acknowledgedIds = responses.map(({ body }) => body.id);
  expect((await deployment.findPrimary()).host).not.toBe(primary.host);
  expect(countValues(responses.map(({ status }) => status))).toEqual({ 201: 100 });
  expect(repeatedResponses.map(({ body }) => body.id)).toEqual(acknowledgedIds);
  expect((await deployment.listBookings()).map(({ _id }) => _id).sort()).toEqual(acknowledgedIds.toSorted());
});

test('a retry does not acknowledge a booking or a reschedule that only the primary has', async () => {
  const { servers, nodes, findPrimary } = await startDeployment({ nodeCount: 3, serverCount: 2 });
  const { host } = servers[0];
  const meetingType = await createMeetingType(host);
  const { id } = await createBooking(servers[0], meetingType, buildWorkdayStart(0));
  const headers = createIdempotencyHeaders();
  const body = { meetingTypeId: meetingType.id, start: buildWorkdayStart(1), participant: { name: 'Tom Becker' } };
  const reschedule = { params: { id }, body: { start: buildWorkdayStart(2) }, headers };
  // Each request has its own process, so that neither waits in the other's queue for the host.
  const sendRequests = () =>
    Promise.all([
      host.send(endpoints.createBooking, { body, headers }),
      servers[1].host.send(endpoints.rescheduleBooking, reschedule),
    ]);
  const primary = await findPrimary();
  for (const node of nodes.filter((candidate) => candidate !== primary)) node.pause();

  const responses = [...(await sendRequests()), ...(await sendRequests())];

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
});
