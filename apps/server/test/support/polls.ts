import { endpoints } from '@repo/contracts';
import { findEmail, findEmailLink } from './emails';
import { createMeetingType, createVote } from './factories';

export const TUESDAY = '2027-02-09T10:00:00.000Z';
export const WEDNESDAY = '2027-02-10T14:00:00.000Z';
export const THURSDAY = '2027-02-11T20:00:00.000Z';
export const CLOSES_AT = '2027-02-08T12:00:00.000Z';

export function buildPollSettings(settings = {}) {
  return { candidateSlots: [TUESDAY, WEDNESDAY, THURSDAY], maxVotesPerInvitee: 2, closesAt: CLOSES_AT, ...settings };
}

export function createPoll(host, { poll, ...settings } = {}) {
  return createMeetingType(host, { name: 'Planning', kind: 'poll', poll: buildPollSettings(poll), ...settings });
}

/** Votes as Mei and resolves to the personal link from her email. */
export async function createVoteLink(server, poll, slotStarts) {
  await createVote(server, poll, slotStarts);
  return findEmailLink(findEmail(await server.deliverEmails(), 'mei@example.com'), 'Change my vote');
}

/** Writes `voteCount` votes for `start` directly. */
export function insertVotes(server, poll, start, voteCount) {
  const votes = Array.from({ length: voteCount }, (_, index) => ({
    _id: `vote-${index}`,
    meetingTypeId: poll.id,
    clientId: `client-${index}`,
    name: `Voter ${index}`,
    email: `voter-${index}@example.com`,
    timeZone: 'UTC',
    phone: null,
    note: '',
    slotStarts: [new Date(start)],
    createdAt: server.clock.getNow(),
  }));
  return server.collections.pollVotes.insertMany(votes);
}

export function getPollResults(user, { id }) {
  return user.call(endpoints.getPollResults, { params: { id } });
}

/** Lists the vote count of each candidate, earliest first. */
export async function listVoteCounts(user, poll) {
  return Object.values((await getPollResults(user, poll)).voteCounts);
}

/** Resolves to `{ status, body }`. */
export function submitConfirmation(user, { id }, start) {
  return user.send(endpoints.confirmPoll, { params: { id }, body: { start } });
}
