import { endpoints } from '@repo/contracts';
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { waitUntil } from './wait-until';

function waitForDeliveries(host, id) {
  return waitUntil(`the emails of bookingId=${id} are sent`, async () => {
    const { history } = await host.call(endpoints.getBooking, { params: { id } });
    return history[0].emails.every(({ status }) => status === 'sent');
  });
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
