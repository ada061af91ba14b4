import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { findEmailLink } from '../support/emails';
import {
  buildPublicRequest,
  createBooking,
  createMeetingType,
  createUser,
  createVote,
  listSlotTimes,
  submitVote,
  TOM,
} from '../support/factories';
import {
  CLOSES_AT,
  createPoll,
  createVoteLink,
  getPollResults,
  insertVotes,
  listVoteCounts,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/polls';
import { deliverPushes, registerPushToken } from '../support/pushes';
import { createTestServer, startServerInstance } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

test('the results list each candidate’s voters with what they typed', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [WEDNESDAY], { phone: '+44 20 7946 0958', note: 'Afternoons only' });

  const { voters, candidates } = await getPollResults(host, poll);

  expect(voters).toMatchObject([{ name: 'Mei Tanaka', phoneE164: '+442079460958', note: 'Afternoons only' }]);
  expect(candidates.map(({ voterIds }) => voterIds)).toEqual([[], [voters[0].id], []]);
});

test('the public poll has candidates and limits, and no voter data', async () => {
  const poll = await createPoll(host, { poll: { candidateSlots: [TUESDAY, WEDNESDAY] } });
  await insertVotes(server, poll, TUESDAY, 50);

  expect(await server.call(endpoints.getPublicPoll, buildPublicRequest(poll))).toEqual({
    isOpen: true,
    closesAt: CLOSES_AT,
    maxVotesPerInvitee: 2,
    candidates: [
      { start: TUESDAY, isFull: true },
      { start: WEDNESDAY, isFull: false },
    ],
  });
});

test('a candidate holds no time', async () => {
  await createVote(server, await createPoll(host), [TUESDAY]);

  expect(await listSlotTimes(server, await createMeetingType(host))).toContain('10:00');
});

test('a vote at closesAt is refused', async () => {
  const poll = await createPoll(host);
  server.clock.setNow(CLOSES_AT);

  expect((await submitVote(server, poll, [TUESDAY])).body.error.code).toBe('poll_closed');
});

test('a vote past maxVotesPerInvitee is refused and changes nothing', async () => {
  const poll = await createPoll(host);

  const response = await submitVote(server, poll, [TUESDAY, WEDNESDAY, THURSDAY]);

  expect(response.body.error).toMatchObject({
    code: 'vote_limit_exceeded',
    fields: { slotStarts: 'You chose 3. Choose at most 2 times.' },
  });
  expect(await getPollResults(host, poll)).toMatchObject({ voterCount: 0 });
  expect(await server.collections.clients.countDocuments()).toBe(0);
  expect(await server.deliverEmails()).toEqual([]);
});

test('a vote for a time that is no candidate is refused', async () => {
  const response = await submitVote(server, await createPoll(host), ['2027-02-09T11:00:00Z']);

  expect(response.body.error.code).toBe('slot_unavailable');
});

test('a vote for a past candidate is refused', async () => {
  const poll = await createPoll(host, { poll: { closesAt: THURSDAY } });
  server.clock.setNow(TUESDAY);

  expect((await submitVote(server, poll, [TUESDAY])).body.error.code).toBe('slot_unavailable');
});

test('a meeting type that is no poll takes no votes', async () => {
  expect((await submitVote(server, await createMeetingType(host), [TUESDAY])).status).toBe(404);
});

test('concurrent votes on two servers cannot pass 50 for one slot', async () => {
  const poll = await createPoll(host);
  await insertVotes(server, poll, TUESDAY, 48);
  const servers = [server, await startServerInstance()];

  const responses = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((index) =>
      submitVote(servers[index % 2], poll, [TUESDAY], { email: `new-${index}@example.com` }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409, 409]);
  expect(await listVoteCounts(host, poll)).toEqual([50, 0, 0]);
});

test('concurrent votes of one address on two servers cannot pass maxVotesPerInvitee', async () => {
  const poll = await createPoll(host, { poll: { maxVotesPerInvitee: 1 } });
  const servers = [server, await startServerInstance()];

  await Promise.all(
    [TUESDAY, WEDNESDAY, THURSDAY].map((start, index) => createVote(servers[index % 2], poll, [start])),
  );

  expect((await listVoteCounts(host, poll)).sort()).toEqual([0, 0, 1]);
});

test('a repeated vote changes nothing, also in another letter case', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY]);

  const response = await submitVote(server, poll, [WEDNESDAY], { name: 'Someone Else', email: ' MEI@Example.com ' });

  expect(response).toEqual({ status: 201, body: {} });
  expect(await listVoteCounts(host, poll)).toEqual([1, 0, 0]);
  expect((await getPollResults(host, poll)).voters).toMatchObject([{ name: 'Mei Tanaka' }]);
});

test('a repeated vote sends the same personal link again', async () => {
  const poll = await createPoll(host);
  const firstLink = await createVoteLink(server, poll, [TUESDAY]);

  await createVote(server, poll, [WEDNESDAY]);

  const [email] = await server.deliverEmails();
  expect(email.text).toContain('You’ve already voted');
  expect(findEmailLink(email, 'Change my vote')).toBe(firstLink);
});

test('the vote email lists the chosen times in the voter’s zone', async () => {
  await createVote(server, await createPoll(host), [THURSDAY], { timeZone: 'Asia/Tokyo' });

  expect((await server.deliverEmails())[0].text).toContain('You voted for: Fri 12 Feb, 05:00');
});

test('a vote matches an existing client and leaves it unchanged', async () => {
  await createBooking(server, await createMeetingType(host), '2027-02-03T10:00:00Z', TOM);

  await createVote(server, await createPoll(host), [TUESDAY], { ...TOM, name: 'Tommy' });

  expect(await server.collections.clients.find().toArray()).toMatchObject([{ name: 'Tom Becker' }]);
});

test('a vote pushes poll.voted to the host, and a repeat does not', async () => {
  await registerPushToken(host);
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY, WEDNESDAY]);

  await createVote(server, poll, [TUESDAY]);

  expect(await deliverPushes(server)).toMatchObject([
    {
      title: 'Poll: Planning',
      body: 'Mei Tanaka voted for 2 times',
      data: { type: 'poll.voted', meetingTypeId: poll.id },
    },
  ]);
});

test('votes count against the rate limit of their email address', async () => {
  const limitedServer = await startServerInstance({ settings: { RATE_LIMIT_PUBLIC_WRITES_PER_EMAIL: '1' } });
  const poll = await createPoll(host);
  await createVote(limitedServer, poll, [TUESDAY]);

  expect((await submitVote(limitedServer, poll, [TUESDAY])).status).toBe(429);
});
