import { endpoints } from '@repo/contracts';
import { createSession } from '../../src/features/auth/sessions';
import { createVerification, hashCode } from '../../src/features/auth/verify-email';
import { createApiClient } from '../support/api-client';
import { bookAndDeliver } from '../support/bookings';
import { createClient } from '../support/clients';
import { addMember, createBooking, createMeetingType, createUser, inviteMember, TOM } from '../support/factories';
import { createTeam, removeMember } from '../support/organizations';
import { createPoll, createVoteLink, TUESDAY } from '../support/polls';
import { RAISED_RATE_LIMITS } from '../support/raised-rate-limits';
import { createSchedule } from '../support/schedules';
import { setPassword } from '../support/sessions';
import { createSharingClient } from '../support/sharing';
import { startServerInstance } from '../support/test-server';
import { emptyDatabase } from '../support/test-database';
import { readSnapshot, restoreSnapshot } from './database-snapshot';

export const PASSWORD = 'correct horse';
export const VERIFICATION_CODE = '123456';

const NOW = '2027-02-03T08:00:00Z';

async function createUsers(server) {
  const { owner, admin, member } = await createTeam(server);
  const removedMember = await createUser(server, { displayName: 'Omar Haddad' });
  const outsider = await createUser(server, { displayName: 'Lena Vogel' });
  const otherOwner = await createUser(server, { displayName: 'Ivo Petrov' });
  const invitedUser = await createUser(server, { displayName: 'Kai Moana' });
  await addMember(owner, removedMember, 'admin');
  await otherOwner.call(endpoints.createOrganization, { body: { name: 'Southwind' } });
  await setPassword(server, owner, PASSWORD);
  return { owner, admin, member, removedMember, outsider, otherOwner, invitedUser };
}

/** `removedMember` creates and co-hosts the organization's records, and is then removed. */
async function createRecords(server, { owner, removedMember, invitedUser }) {
  const hostIds = [removedMember.id, owner.id];
  const meetingType = await createMeetingType(removedMember, { hostIds });
  const poll = await createPoll(removedMember, { hostIds });
  const pastBooking = await createBooking(server, meetingType, '2027-02-02T10:00:00Z');
  const booking = await bookAndDeliver(server, meetingType, '13:00');
  const { participants, history } = await owner.call(endpoints.addParticipant, { params: booking, body: TOM });
  const records = {
    meetingType,
    poll,
    pastBooking,
    booking,
    participant: participants[1],
    failedEmail: history[0].emails[0],
    singleBooking: await bookAndDeliver(server, meetingType, '15:00'),
    unusedMeetingType: await createMeetingType(removedMember, { name: 'Audit', hostIds, secret: true }),
    schedule: await createSchedule(removedMember),
    client: await createClient(removedMember, { name: 'Aiko Sato', email: 'aiko@example.com' }),
    invitation: await inviteMember(owner, invitedUser.email),
    feed: await owner.call(endpoints.addCalendarFeed, { body: { url: 'https://calendar.example.com/owner.ics' } }),
    shareLink: (await createSharingClient(owner, meetingType).createLink()).body,
    voteUrl: await createVoteLink(server, poll, [TUESDAY]),
  };
  server.clock.setNow(NOW);
  await removeMember(owner, removedMember);
  await server.deliverEmails();
  await server.collections.bookings.updateOne({ _id: booking.id }, { $set: { 'history.0.emails.0.status': 'failed' } });
  return records;
}

async function createTokens(server, { owner }) {
  const { email } = owner;
  const purpose = 'sign_in';
  const codeHash = hashCode(server, email, VERIFICATION_CODE);
  return {
    linkToken: await createVerification(server, { email, purpose, stage: 'emailed', codeHash }),
    signUpToken: await createVerification(server, { email: 'new@example.com', purpose, stage: 'verified' }),
    resetToken: await createVerification(server, { email, purpose: 'password_reset', stage: 'verified' }),
    refreshToken: (await createSession(server, owner.id)).refreshToken,
  };
}

async function createFixtureData(server) {
  await emptyDatabase(server.database);
  const users = await createUsers(server);
  const records = await createRecords(server, users);
  const tokens = await createTokens(server, users);
  return { users, records, tokens, snapshot: await readSnapshot(server) };
}

let fixtureData;

/** Starts a server with an organization that has every kind of record. Later calls restore the first call's data. */
export async function createFixture() {
  const server = await startServerInstance({ settings: RAISED_RATE_LIMITS });
  fixtureData ??= await createFixtureData(server);
  const { users, records, tokens, snapshot } = fixtureData;
  await restoreSnapshot(server, snapshot);
  server.clock.setNow(NOW);
  const userEntries = Object.entries(users).map(([name, user]) => [
    name,
    { ...user, ...createApiClient(server.url, user.accessToken) },
  ]);
  return { server, snapshot, records, tokens, users: Object.fromEntries(userEntries) };
}
