import type { Collection, Db, IndexDescription } from 'mongodb';
import * as auth from '../features/auth/collections';
import * as bookings from '../features/bookings/collections';
import * as calendarFeeds from '../features/calendar-feeds/collections';
import * as clients from '../features/clients/collections';
import * as meetingTypes from '../features/meeting-types/collections';
import * as organizations from '../features/organizations/collections';
import * as polls from '../features/polls/collections';
import * as schedules from '../features/schedules/collections';
import * as sharing from '../features/sharing/collections';
import * as rateLimits from '../http/rate-limits';
import * as jobs from '../jobs/collections';

interface DocumentTypes {
  users: auth.UserDocument;
  handles: auth.HandleDocument;
  sessions: auth.SessionDocument;
  verifications: auth.VerificationDocument;
  bookings: bookings.BookingDocument;
  hostLocks: bookings.HostLockDocument;
  idempotencyKeys: bookings.IdempotencyKeyDocument;
  calendarFeeds: calendarFeeds.CalendarFeedDocument;
  busyBlocks: calendarFeeds.BusyBlockDocument;
  clients: clients.ClientDocument;
  meetingTypes: meetingTypes.MeetingTypeDocument;
  organizations: organizations.OrganizationDocument;
  memberships: organizations.MembershipDocument;
  pollVotes: polls.PollVoteDocument;
  schedules: schedules.ScheduleDocument;
  shareLinks: sharing.ShareLinkDocument;
  jobs: jobs.JobDocument;
}

export type Collections = { [Name in keyof DocumentTypes]: Collection<DocumentTypes[Name]> };

const INDEXES: Record<keyof DocumentTypes, IndexDescription[]> = {
  ...auth.INDEXES,
  ...bookings.INDEXES,
  ...calendarFeeds.INDEXES,
  ...clients.INDEXES,
  ...meetingTypes.INDEXES,
  ...organizations.INDEXES,
  ...polls.INDEXES,
  ...schedules.INDEXES,
  ...sharing.INDEXES,
  ...jobs.INDEXES,
};

export function getCollections(database: Db): Collections {
  const entries = Object.keys(INDEXES).map((name) => [name, database.collection(name)]);
  return Object.fromEntries(entries) as Collections;
}

/** Also creates collections without indexes, because implicit creation inside concurrent transactions conflicts. */
export async function createCollections(database: Db): Promise<void> {
  await Promise.all(
    Object.entries({ ...INDEXES, ...rateLimits.INDEXES }).map(async ([name, indexes]) => {
      const collection = await database.createCollection(name);
      if (indexes.length > 0) await collection.createIndexes(indexes);
    }),
  );
}
