import { endpoints } from '@repo/contracts';
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const POLL_INTERVAL_MS = 50;

async function waitForDeliveries(host, id) {
  const { history } = await host.call(endpoints.getBooking, { params: { id } });
  if (history[0].emails.every(({ status }) => status === 'sent')) return;
  await sleep(POLL_INTERVAL_MS);
  await waitForDeliveries(host, id);
}

/** Returns a function that makes a booking `ended` or `undelivered` in the database of the dev server of `suiteName`. */
export function createBookingStateSetter(suiteName, repositoryDirectory) {
  const scriptPath = resolve(repositoryDirectory, 'apps/server/test/support/update-booking-record.ts');
  return async function setBookingState(host, id, state) {
    await waitForDeliveries(host, id);
    // A child process keeps the MongoDB driver out of the React Native module resolution of Jest.
    await promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, suiteName, id, state]);
  };
}
