import { expect, test } from 'vitest';
import { createMeetingType } from '../support/api-factories';
import { countValues } from '../support/count-values';
import { buildWorkdayStart, listIndexes, prepareBooking, sendWithRetries, startDeployment } from './deployment';
import { waitUntil } from './processes';

/** Each booking emails its invitee and the host. */
const BOOKING_COUNT = 20;
const EMAIL_JOB_FILTER = { type: 'send_booking_email' };
const CONCURRENT_JOB_COUNT = 4;
/** Above a job's lease of 90 s, which the test really waits for. */
const DELIVERY_TIMEOUT_MS = 150_000;

async function createBookings(server) {
  const meetingType = await createMeetingType(server.host);
  for (const index of listIndexes(BOOKING_COUNT))
    await sendWithRetries(prepareBooking(server, meetingType, buildWorkdayStart(index), index));
}

async function listDeliveries({ listBookings }) {
  return (await listBookings()).flatMap(({ history }) => history.flatMap(({ emails }) => emails));
}

test('every email is sent after a process is killed with jobs in flight and SMTP is down for a while', async () => {
  const deployment = await startDeployment();
  const jobs = deployment.database.collection('jobs');
  await deployment.smtpServer.close();
  const stalledSmtpServer = await deployment.startSmtp({ isStalled: true });
  await createBookings(deployment.servers[0]);
  await waitUntil(() => stalledSmtpServer.messages.length >= CONCURRENT_JOB_COUNT);

  await deployment.servers[0].kill();
  await stalledSmtpServer.close();
  await deployment.startServer();
  await waitUntil(async () => (await jobs.countDocuments({ ...EMAIL_JOB_FILTER, attemptCount: 0 })) === 0);
  const { messages } = await deployment.startSmtp();
  await waitUntil(async () => (await jobs.countDocuments(EMAIL_JOB_FILTER)) === 0, DELIVERY_TIMEOUT_MS);

  const deliveries = await listDeliveries(deployment);
  const messageIds = messages.map(({ messageId }) => messageId);
  expect(countValues(deliveries.map(({ status }) => status))).toEqual({ sent: 40 });
  expect(messageIds.toSorted()).toEqual(deliveries.map(({ id }) => `<${id}@example.com>`).sort());
  expect(messageIds).toEqual(expect.arrayContaining(stalledSmtpServer.messages.map(({ messageId }) => messageId)));
});

test('every email is marked failed when SMTP stays down', async () => {
  const deployment = await startDeployment();
  const jobs = deployment.database.collection('jobs');
  await deployment.smtpServer.close();

  await createBookings(deployment.servers[0]);
  // The three backoffs take over 10 minutes, so the `runAt` of each unclaimed job is moved back.
  await waitUntil(async () => {
    await jobs.updateMany({ ...EMAIL_JOB_FILTER, claimId: { $exists: false } }, { $set: { runAt: new Date(0) } });
    return (await jobs.countDocuments(EMAIL_JOB_FILTER)) === 0;
  });

  expect(countValues((await listDeliveries(deployment)).map(({ status }) => status))).toEqual({ failed: 40 });
});
