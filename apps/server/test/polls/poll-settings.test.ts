import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBooking, createMeetingType, createUser, createVote, TOM } from '../support/factories';
import { getMeetingType, listMeetingTypes, submitMeetingType, submitMeetingTypeUpdate } from '../support/meeting-types';
import { createOrganization } from '../support/organizations';
import {
  buildPollSettings,
  CLOSES_AT,
  createPoll,
  listVoteCounts,
  submitConfirmation,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/polls';
import { createTestServer } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

test('candidates are sorted, and two spellings of one instant count once', async () => {
  const { poll } = await createPoll(host, { poll: { candidateSlots: [WEDNESDAY, '2027-02-09T11:00+01:00', TUESDAY] } });

  expect(poll.candidateSlots).toEqual([TUESDAY, WEDNESDAY]);
});

test.each([
  ['no candidate', { candidateSlots: [] }, { 'poll.candidateSlots': 'Add at least one time.' }],
  [
    'a past candidate',
    { candidateSlots: ['2027-01-31T10:00:00Z'] },
    { 'poll.candidateSlots': 'Remove the times that have already passed.' },
  ],
  [
    'a candidate beyond a year',
    { candidateSlots: ['2028-03-01T10:00:00Z'] },
    { 'poll.candidateSlots': 'Choose times within the next 365 days.' },
  ],
  [
    'a past closesAt',
    { closesAt: '2027-01-31T10:00:00Z' },
    { 'poll.closesAt': 'Choose a closing time in the future.' },
  ],
])('a new poll with %s is a field error', async (_fault, settings, expectedFields) => {
  const response = await submitMeetingType(host, { kind: 'poll', poll: buildPollSettings(settings) });

  expect(response.body.error.fields).toEqual(expectedFields);
});

test('a new poll needs its settings', async () => {
  const response = await submitMeetingType(host, { kind: 'poll' });

  expect(response.body.error.fields).toEqual({ poll: 'Add the times that people can vote on.' });
});

test('a poll stays editable after its closesAt and a candidate have passed', async () => {
  const poll = await createPoll(host);
  server.clock.setNow('2027-02-10T00:00:00Z');

  expect((await submitMeetingTypeUpdate(host, poll, { poll: buildPollSettings() })).status).toBe(200);
});

test.each([
  [{ durationMin: 30 }, { durationMin: 'The duration can’t change once someone has voted.' }],
  [{ kind: 'group' }, { kind: 'The kind can’t change once someone has booked or voted.' }],
])('the first vote locks a poll against %o', async (changes, expectedFields) => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY]);

  expect((await submitMeetingTypeUpdate(host, poll, changes)).body.error.fields).toEqual(expectedFields);
});

test('the list item of a poll carries its state and counts', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY, WEDNESDAY]);
  await createVote(server, poll, [TUESDAY], TOM);

  expect(await listMeetingTypes(host)).toMatchObject([
    {
      isKindLocked: true,
      isDurationLocked: true,
      poll: {
        status: 'open',
        voterCount: 2,
        bookingId: null,
        voteCounts: { [TUESDAY]: 2, [WEDNESDAY]: 1, [THURSDAY]: 0 },
      },
    },
  ]);
});

test('a removed candidate has no votes when it is added again', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY, WEDNESDAY]);
  await submitMeetingTypeUpdate(host, poll, { poll: buildPollSettings({ candidateSlots: [WEDNESDAY] }) });

  await submitMeetingTypeUpdate(host, poll, { poll: buildPollSettings() });

  expect(await listVoteCounts(host, poll)).toEqual([0, 1, 0]);
});

test('an update does not reopen a confirmed poll', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY]);
  await submitConfirmation(host, poll, TUESDAY);

  await submitMeetingTypeUpdate(host, poll, { poll: buildPollSettings({ candidateSlots: [WEDNESDAY] }) });

  expect((await getMeetingType(host, poll)).poll).toMatchObject({ status: 'confirmed', confirmedStart: TUESDAY });
});

test('a duplicate of a confirmed poll has no votes and no booking', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY]);
  await submitConfirmation(host, poll, TUESDAY);

  const copy = await host.call(endpoints.duplicateMeetingType, { params: { id: poll.id } });

  expect(copy).toMatchObject({ isDurationLocked: false, poll: { status: 'open', voterCount: 0, bookingId: null } });
});

test('deleting a poll deletes its votes', async () => {
  const poll = await createPoll(host);
  await createVote(server, poll, [TUESDAY]);

  await host.call(endpoints.deleteMeetingType, { params: { id: poll.id } });

  expect(await server.collections.pollVotes.countDocuments()).toBe(0);
});

describe('suggestions', () => {
  const suggestSlots = (user, draft) => user.send(endpoints.suggestPollSlots, { body: { durationMin: 60, ...draft } });

  test('are five times of day on five working days', async () => {
    expect((await suggestSlots(host)).body.candidateSlots).toEqual([
      '2027-02-02T10:00:00.000Z',
      '2027-02-03T14:00:00.000Z',
      '2027-02-04T11:00:00.000Z',
      '2027-02-05T15:00:00.000Z',
      '2027-02-08T13:00:00.000Z',
    ]);
  });

  test('avoid the host’s bookings', async () => {
    await createBooking(server, await createMeetingType(host, { durationMin: 480 }), '2027-02-02T09:00:00Z');

    expect((await suggestSlots(host)).body.candidateSlots[0]).toBe('2027-02-03T10:00:00.000Z');
  });

  test('avoid the days of the existing candidates', async () => {
    const { body } = await suggestSlots(host, { candidateSlots: ['2027-02-02T16:00:00Z'] });

    expect(body.candidateSlots[0]).toBe('2027-02-03T10:00:00.000Z');
  });

  test('start after closesAt', async () => {
    expect((await suggestSlots(host, { closesAt: CLOSES_AT })).body.candidateSlots[0]).toBe('2027-02-08T12:30:00.000Z');
  });

  test('do not reveal a teammate’s calendar to a member', async () => {
    const member = await createUser(server, { displayName: 'Rina Shah' });
    await createOrganization(server, host, { members: [member] });

    expect((await suggestSlots(member, { hostIds: [host.id] })).status).toBe(403);
  });
});
