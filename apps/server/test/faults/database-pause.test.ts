import { endpoints } from '@repo/contracts';
import { expect, test } from 'vitest';
import { createMeetingType } from '../support/api-factories';
import { buildWorkdayStart, prepareBooking, sendWithRetries, startDeployment } from './deployment';

const MAX_RESPONSE_TIME_MS = 6000;

/** Covers each way in which a request gets its timeout. A bulk action and a PDF have longer ones. */
async function prepareRequests(server) {
  const { host } = server;
  const meetingType = await createMeetingType(host);
  const date = buildWorkdayStart(0).slice(0, 10);
  const { pdfUrl } = await host.call(endpoints.createShareLink, {
    params: { id: meetingType.id },
    body: { rangeStart: date, rangeEnd: date, timeZone: 'UTC' },
  });
  return {
    health: () => fetch(`${server.url}/health`),
    bookingPage: () => fetch(server.url + new URL(meetingType.url).pathname),
    pdf: () => fetch(server.url + new URL(pdfUrl).pathname),
    agenda: () => host.send(endpoints.listBookings),
    bulkAction: () => host.send(endpoints.cancelBookings, { body: { bookingIds: ['unknown'] } }),
    booking: prepareBooking(server, meetingType, buildWorkdayStart(0), 0),
  };
}

async function measureRequests(requests) {
  const startTime = performance.now();
  const results = Object.entries(requests).map(async ([name, sendRequest]) => {
    const { status } = await sendRequest();
    return { name, status, durationMs: Math.round(performance.now() - startTime) };
  });
  return Promise.all(results);
}

test('requests get 503 within 6 s while MongoDB is paused', async ({ annotate }) => {
  const { servers, nodes } = await startDeployment();
  const requests = await prepareRequests(servers[0]);

  nodes[0].pause();
  // The first round uses open connections. The second starts after the driver has discarded them.
  const results = [...(await measureRequests(requests)), ...(await measureRequests(requests))];

  await annotate(`the slowest response took ${Math.max(...results.map(({ durationMs }) => durationMs))} ms`);
  expect(results.filter(({ status, durationMs }) => status !== 503 || durationMs > MAX_RESPONSE_TIME_MS)).toEqual([]);
});

test('the same process answers and sends email again after MongoDB resumes', async ({ annotate }) => {
  const { servers, nodes, smtpServer, listBookings } = await startDeployment();
  const requests = await prepareRequests(servers[0]);
  nodes[0].pause();
  await measureRequests(requests);

  nodes[0].resume();
  const resumeTime = performance.now();
  const responses = await Promise.all(Object.values(requests).map(sendWithRetries));

  await annotate(`every request had succeeded after ${Math.round(performance.now() - resumeTime)} ms`);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 201]);
  expect(await listBookings()).toHaveLength(1);
  await expect.poll(() => smtpServer.messages, { timeout: 120_000 }).toHaveLength(2);
});
