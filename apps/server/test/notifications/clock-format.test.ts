import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { findEmail } from '../support/emails';
import { createBooking, createHostWithMeetingType, createVote, TOM } from '../support/factories';
import { createPoll, submitConfirmation, TUESDAY, WEDNESDAY } from '../support/polls';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createTestServer } from '../support/test-server';

const START = '2027-02-09T14:00:00Z';

let server;
let host;
let meetingType;
beforeEach(async () => {
  server = await createTestServer();
  ({ host, meetingType } = await createHostWithMeetingType(server));
});

async function deliverEmailText(address) {
  return findEmail(await server.deliverEmails(), address).text;
}

function selectTwelveHourClock(user) {
  return user.call(endpoints.updateProfile, { body: { uses24HourClock: false } });
}

test.each([
  ['12', '2:00 pm – 3:00 pm'],
  ['24', '14:00 – 15:00'],
])('a booking from a page with clock=%s is confirmed as %s', async (clock, expectedText) => {
  await server.fetchPage(`/sofia/consultation/book?clock=${clock}`, { start: START, ...TOM });

  expect(await deliverEmailText(TOM.email)).toContain(expectedText);
});

test('an invitee’s clock does not apply to the host’s email', async () => {
  await createBooking(server, meetingType, START, { uses24HourClock: false });

  expect(await deliverEmailText(host.email)).toContain('14:00 – 15:00');
});

test('a host’s email follows the clock in their profile', async () => {
  await selectTwelveHourClock(host);

  await createBooking(server, meetingType, START);

  expect(await deliverEmailText(host.email)).toContain('2:00 pm – 3:00 pm');
});

test('a host’s push follows the clock in their profile', async () => {
  await selectTwelveHourClock(host);
  await registerPushToken(host);

  await createBooking(server, meetingType, START);

  expect(await deliverPushes(server)).toMatchObject([{ body: expect.stringMatching(/, 2:00 pm$/) }]);
});

test('a participant whom the host books gets the host’s clock', async () => {
  await selectTwelveHourClock(host);

  await host.call(endpoints.createBooking, { body: { meetingTypeId: meetingType.id, start: START, participant: TOM } });

  expect(await deliverEmailText(TOM.email)).toContain('2:00 pm – 3:00 pm');
});

test('a vote from a page with clock=12 is acknowledged on that clock', async () => {
  await createPoll(host);

  await server.fetchPage('/sofia/planning/book?clock=12', { slotStarts: WEDNESDAY, ...TOM });

  expect(await deliverEmailText(TOM.email)).toContain('2:00 pm – 3:00 pm');
});

test.each([
  ['invitation', WEDNESDAY],
  ['poll result', TUESDAY],
])('a voter’s %s follows the clock of their vote', async (_emailKind, votedStart) => {
  const poll = await createPoll(host);
  await createVote(server, poll, [WEDNESDAY]);
  await createVote(server, poll, [votedStart], { ...TOM, uses24HourClock: false });
  await server.deliverEmails();

  await submitConfirmation(host, poll, WEDNESDAY);

  expect(await deliverEmailText(TOM.email)).toContain('2:00 pm – 3:00 pm');
});
