import { createMeetingType, createVote } from './api-factories';

// These factories run against a dev server on the real clock, for screen and browser tests.

/** Creates "Planning", with candidates next Monday at 10:00, Tuesday at 14:00 and Wednesday at 09:00 UTC. */
export async function createOpenPoll(server, host, { maxVotesPerInvitee = 2, ...settings } = {}) {
  const candidateSlots = ['10:00', '14:00', '09:00'].map((time, dayOffset) => server.getNextMondayAt(time, dayOffset));
  const poll = await createMeetingType(host, {
    name: 'Planning',
    kind: 'poll',
    poll: { candidateSlots, maxVotesPerInvitee, closesAt: server.getNextMondayAt('08:00') },
    ...settings,
  });
  const [monday, tuesday, wednesday] = candidateSlots;
  return { poll, monday, tuesday, wednesday };
}

/** Votes as `name` from a new email address, and resolves to that address. */
export async function voteAs(server, poll, name, slotStarts, voter = {}) {
  const email = server.createEmailAddress('voter');
  await createVote(server, poll, slotStarts, { name, email, timeZone: 'UTC', ...voter });
  return email;
}

/** Resolves to the personal link in the vote email to `address`. */
export async function waitForVoteLink(server, address) {
  const { text } = await server.waitForEmail(address, /^Your vote/);
  return text.match(/http\S+\/votes\/\S+/)[0];
}
