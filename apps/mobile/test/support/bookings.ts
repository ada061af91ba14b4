import { endpoints } from '@repo/contracts';
import { createTimeFormatter } from '@repo/time';
import { screen } from '@testing-library/react-native';
import { resolve } from 'node:path';
import { createBookingStateSetter } from '../../../server/test/support/booking-states';
import { createBooking, createMeetingType, pressButton, server } from './render-app';

export const setBookingState = createBookingStateSetter('screens', resolve(__dirname, '../../../..'));

/** Mei Tanaka books a one-hour consultation with a new account, next Monday at 10:00 UTC. */
export async function createBookedAccount(invitee = {}) {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  const email = server.createEmailAddress('mei');
  const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'), { email, ...invitee });
  return { account, meetingType, email, id, path: `/bookings/${id}` };
}

export function getBooking(account, id) {
  return account.call(endpoints.getBooking, { params: { id } });
}

/** Selects next Monday in a slot picker that shows the current month. */
export async function selectNextMonday() {
  const { formatDay } = createTimeFormatter({ timeZone: 'UTC' });
  const monday = Date.parse(server.getNextMondayAt('10:00'));
  await screen.findByRole('button', { name: 'Next month' });
  if (formatDay(monday, 'monthYear') !== formatDay(Date.now(), 'monthYear')) await pressButton('Next month');
  await screen.findAllByRole('radio', { name: /^\d\d:\d\d/ });
  await pressButton(formatDay(monday, 'long'));
}
