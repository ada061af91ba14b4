import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { listBookings } from '../support/bookings';
import { findEmail, parseInvitation } from '../support/emails';
import { createBooking, createMeetingType, createUser, createVote, submitVote, TOM } from '../support/factories';
import { submitMeetingTypeUpdate } from '../support/meeting-types';
import { createOrganization } from '../support/organizations';
import {
  buildPollSettings,
  CLOSES_AT,
  createPoll,
  getPollResults,
  insertVotes,
  submitConfirmation,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/polls';
import { createTestServer, startServerInstance } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

/** Mei votes for Tuesday and Wednesday, and Tom for Tuesday. */
async function createVotedPoll(settings) {
  const poll = await createPoll(host, settings);
  await createVote(server, poll, [TUESDAY, WEDNESDAY]);
  await createVote(server, poll, [TUESDAY], TOM);
  await server.deliverEmails();
  return poll;
}

const closePoll = ({ id }) => host.call(endpoints.closePoll, { params: { id } });

test('confirming books everyone who voted for that slot', async () => {
  const { body } = await submitConfirmation(host, await createVotedPoll(), TUESDAY);

  expect(body).toMatchObject({ status: 'confirmed', confirmedStart: TUESDAY });
  expect(await listBookings(host)).toMatchObject([
    { id: body.bookingId, start: TUESDAY, participants: [{ name: 'Mei Tanaka' }, { name: 'Tom Becker' }] },
  ]);
});

test('a confirmed New York evening is the next morning for a voter in Sydney', async () => {
  const start = '2027-07-08T18:00:00-04:00';
  const poll = await createPoll(host, { durationMin: 90, poll: { candidateSlots: [start] } });
  await createVote(server, poll, [start], { timeZone: 'Australia/Sydney' });
  await server.deliverEmails();

  await submitConfirmation(host, poll, start);

  const email = findEmail(await server.deliverEmails(), 'mei@example.com');
  expect(parseInvitation(email)).toMatchObject({ start: '2027-07-08T22:00:00Z', end: '2027-07-08T23:30:00Z' });
  expect(email.text).toContain('9 July 2027\n08:00');
  expect((await submitVote(server, poll, [start], TOM)).body.error.code).toBe('poll_closed');
});

test('the other voters get the result without an invitation or the video link', async () => {
  const poll = await createVotedPoll({ location: { kind: 'video', value: 'https://meet.example.com/private' } });

  await submitConfirmation(host, poll, WEDNESDAY);

  const email = findEmail(await server.deliverEmails(), TOM.email);
  expect(email.subject).toBe('Poll result: Planning with Sofia Lind');
  expect(email.text).toContain('10 February 2027\n14:00');
  expect(JSON.stringify(email)).not.toMatch(/VCALENDAR|meet\.example\.com|Mei/);
});

test('a voter whose only candidate was removed still gets the result', async () => {
  const poll = await createVotedPoll();
  await submitMeetingTypeUpdate(host, poll, { poll: buildPollSettings({ candidateSlots: [WEDNESDAY] }) });

  await submitConfirmation(host, poll, WEDNESDAY);

  expect(findEmail(await server.deliverEmails(), TOM.email).subject).toContain('Poll result');
});

test('a booked voter’s email does not name the other voters', async () => {
  await submitConfirmation(host, await createVotedPoll(), TUESDAY);

  expect(JSON.stringify(findEmail(await server.deliverEmails(), TOM.email))).not.toMatch(/Tanaka|mei@/);
});

test('a slot with 50 voters books all of them', async () => {
  const poll = await createPoll(host);
  await insertVotes(server, poll, TUESDAY, 50);

  await submitConfirmation(host, poll, TUESDAY);

  expect((await listBookings(host))[0].participants).toHaveLength(50);
});

test('a candidate outside the schedule can be confirmed', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [THURSDAY]);

  expect((await submitConfirmation(host, poll, THURSDAY)).status).toBe(200);
});

test('confirming works after closesAt', async () => {
  const poll = await createVotedPoll();
  server.clock.setNow(CLOSES_AT);

  expect((await submitConfirmation(host, poll, TUESDAY)).status).toBe(200);
});

test('a past candidate cannot be confirmed', async () => {
  const poll = await createVotedPoll();
  server.clock.setNow(WEDNESDAY);

  expect((await submitConfirmation(host, poll, TUESDAY)).body.error.code).toBe('slot_unavailable');
});

test('a candidate without votes cannot be confirmed', async () => {
  const response = await submitConfirmation(host, await createVotedPoll(), THURSDAY);

  expect(response.body.error.fields).toEqual({ start: 'Nobody has voted for this time.' });
});

test('the results flag the host who is no longer free for a candidate', async () => {
  const coHost = await createUser(server, { displayName: 'Rina Shah' });
  await createOrganization(server, host, { members: [coHost] });
  const poll = await createPoll(host, { hostIds: [host.id, coHost.id] });
  await createBooking(server, await createMeetingType(coHost, { scope: 'personal' }), WEDNESDAY);

  const { candidates } = await getPollResults(host, poll);

  expect(candidates.map(({ busyHostIds }) => busyHostIds)).toEqual([[], [coHost.id], []]);
});

test('a candidate under a busy block is refused and the poll stays open', async () => {
  const poll = await createVotedPoll();
  await server.collections.busyBlocks.insertOne({
    userId: host.id,
    start: new Date(TUESDAY),
    end: new Date(WEDNESDAY),
  });

  const response = await submitConfirmation(host, poll, TUESDAY);

  expect(response.body.error.code).toBe('slot_unavailable');
  expect((await getPollResults(host, poll)).status).toBe('open');
  expect(await server.deliverEmails()).toEqual([]);
});

test('repeating a confirmation returns the first result and sends nothing', async () => {
  const poll = await createVotedPoll();
  const firstResponse = await submitConfirmation(host, poll, TUESDAY);
  await server.deliverEmails();

  expect(await submitConfirmation(host, poll, TUESDAY)).toEqual(firstResponse);
  expect(await server.deliverEmails()).toEqual([]);
});

test('two concurrent confirmations on two servers make one booking', async () => {
  const poll = await createVotedPoll();
  const otherClient = createApiClient((await startServerInstance()).url, host.accessToken);

  const responses = await Promise.all([
    submitConfirmation(host, poll, TUESDAY),
    submitConfirmation(otherClient, poll, WEDNESDAY),
  ]);

  expect(responses.map(({ body }) => body.status ?? body.error.code).sort()).toEqual(['confirmed', 'poll_closed']);
  expect(await listBookings(host)).toHaveLength(1);
});

test('a co-host can confirm, and a member who is no host gets 404', async () => {
  const coHost = await createUser(server, { displayName: 'Rina Shah' });
  const teammate = await createUser(server, { displayName: 'Marco Bianchi' });
  await createOrganization(server, host, { members: [coHost, teammate] });
  const poll = await createVotedPoll({ hostIds: [host.id, coHost.id] });

  expect((await submitConfirmation(teammate, poll, TUESDAY)).status).toBe(404);
  expect((await submitConfirmation(coHost, poll, TUESDAY)).status).toBe(200);
});

test('closing a poll ends the voting without a booking', async () => {
  const poll = await createPoll(host);

  expect(await closePoll(poll)).toMatchObject({ status: 'closed', bookingId: null });
  expect((await submitVote(server, poll, [TUESDAY])).body.error.code).toBe('poll_closed');
});
