import { endpoints, IDEMPOTENCY_KEY_HEADER } from '@repo/contracts';
import { addDays, getLocalDate, getWeekday, MINUTE_MS } from '@repo/time';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { submitBooking } from '../support/api-factories';
import { RAISED_RATE_LIMITS } from '../support/raised-rate-limits';
import { startSmtpServer } from '../support/smtp-server';
import { findFreePort, LOOPBACK_ADDRESS, startProcess, waitUntil } from './processes';
import { startReplicaSet } from './replica-set';

const SERVER_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const MAX_RETRY_COUNT = 6;
const FIRST_BACKOFF_MS = 2000;

const TODAY = getLocalDate(Date.now(), 'UTC');
/** At least nine days away, so that no reminder is due during a test. */
const FIRST_MONDAY = addDays(TODAY, 15 - getWeekday(TODAY));

/** Returns the instant `offsetMin` after the host's opening time, 09:00 UTC, on the working day `workdayIndex`. */
export function buildWorkdayStart(workdayIndex, offsetMin = 0) {
  const date = addDays(FIRST_MONDAY, Math.floor(workdayIndex / 5) * 7 + (workdayIndex % 5));
  return new Date(Date.parse(`${date}T09:00:00Z`) + offsetMin * MINUTE_MS).toISOString();
}

export function listIndexes(count) {
  return [...Array(count).keys()];
}

export function createIdempotencyHeaders() {
  return { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };
}

/** Returns a function that sends one booking, from the invitee's own IP address and with the same Idempotency-Key. */
export function prepareBooking(server, meetingType, start, inviteeIndex) {
  const headers = { ...createIdempotencyHeaders(), 'X-Forwarded-For': `192.0.2.${inviteeIndex}` };
  return () => submitBooking(server, meetingType, start, { email: `invitee${inviteeIndex}@example.com`, headers });
}

/** Repeats `sendRequest` while it answers 503, with exponential backoff. Resolves to `{ status, body, retryCount }`. */
export async function sendWithRetries(sendRequest) {
  for (let retryCount = 0; ; retryCount += 1) {
    const { status, body } = await sendRequest();
    if (status !== 503 || retryCount === MAX_RETRY_COUNT) return { status, body, retryCount };
    await sleep(randomInt(FIRST_BACKOFF_MS * 2 ** retryCount));
  }
}

async function startServerProcess(settings) {
  const port = await findFreePort();
  const environment = { ...settings, BIND_ADDRESS: LOOPBACK_ADDRESS, PORT: String(port) };
  const serverProcess = await startProcess(process.execPath, [SERVER_PATH], {
    environment,
    readyText: 'server started',
  });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  return { ...serverProcess, ...createApiClient(url), url };
}

/** Resolves to the new user's access token. */
async function signUpUser(server, smtpServer, email) {
  await server.call(endpoints.requestVerification, { body: { email } });
  const { text } = await waitUntil(() => smtpServer.messages.shift());
  const { verificationToken } = await server.call(endpoints.verifyLink, {
    body: { token: text.match(/token=(\S+)/)[1] },
  });
  const { accessToken } = await server.call(endpoints.signUp, {
    body: { verificationToken, displayName: 'Sofia Lind', timeZone: 'UTC' },
  });
  return accessToken;
}

/**
 * Starts a replica set, an SMTP server and production server processes, and signs a host up.
 * Each server has `host`, a client that sends the host's requests to it.
 */
export async function startDeployment({ nodeCount = 1, serverCount = 1 } = {}) {
  const replicaSet = await startReplicaSet(nodeCount);
  const smtpPort = await findFreePort();

  async function startSmtp(options) {
    const smtpServer = await startSmtpServer({ ...options, port: smtpPort });
    onTestFinished(smtpServer.close);
    return smtpServer;
  }
  const smtpServer = await startSmtp();
  const settings = {
    ...RAISED_RATE_LIMITS,
    MONGODB_URL: replicaSet.url,
    PUBLIC_URL: 'https://book.example.com',
    SECRET_KEY: randomUUID(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'bookings@example.com',
    TRUSTED_PROXY_COUNT: '1',
  };
  const servers = [];
  while (servers.length < serverCount) servers.push(await startServerProcess(settings));
  const accessToken = await signUpUser(servers[0], smtpServer, 'sofia@example.com');
  const addHostClient = (server) => ({ ...server, host: createApiClient(server.url, accessToken) });

  return {
    ...replicaSet,
    servers: servers.map(addHostClient),
    smtpServer,
    startSmtp,
    signUpHost: async (email) => createApiClient(servers[0].url, await signUpUser(servers[0], smtpServer, email)),
    startServer: () => startServerProcess(settings).then(addHostClient),
    listBookings: () => replicaSet.database.collection('bookings').find().sort({ start: 1 }).toArray(),
  };
}
