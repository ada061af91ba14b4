// Usage: update-booking-record.ts <suiteName> <bookingId> <ended|undelivered>
// Puts a booking into a state that the API cannot reach on the real clock with a working mailer.
import { MongoClient } from 'mongodb';
import { buildTestDatabaseUrl } from './test-database';

const UPDATES = {
  ended: { $set: { start: new Date('2026-03-09T10:00:00Z'), end: new Date('2026-03-09T11:00:00Z') } },
  undelivered: { $set: { 'history.0.emails.0.status': 'failed' } },
};

const [suiteName, bookingId, state] = process.argv.slice(2);
const client = await MongoClient.connect(buildTestDatabaseUrl(suiteName));
await client.db().collection('bookings').updateOne({ _id: bookingId }, UPDATES[state]);
await client.close();
