import { createHash } from 'node:crypto';
import { MongoClient } from 'mongodb';
import { initiateReplicaSet, LOCAL_MONGODB_URL } from '../../dev/initiate-replica-set';

/** Returns the URL of the database `name`. The checkout's path is part of it, so two checkouts can test at once. */
export function buildTestDatabaseUrl(name) {
  const checkoutHash = createHash('sha256')
    .update(import.meta.dirname)
    .digest('hex')
    .slice(0, 6);
  const url = new URL(process.env.MONGODB_URL ?? LOCAL_MONGODB_URL);
  url.pathname = `/meeting_scheduling_test_${checkoutHash}_${name}`;
  return url.href;
}

/** Deletes documents rather than the database, because MongoDB keeps the files of a dropped database open. */
export async function emptyDatabase(database) {
  const collections = await database.collections();
  const deletions = collections.map(({ namespace }) => ({ namespace, name: 'deleteMany', filter: {} }));
  if (deletions.length > 0) await database.client.bulkWrite(deletions);
}

export async function prepareEmptyDatabase(mongodbUrl) {
  await initiateReplicaSet(mongodbUrl);
  const client = new MongoClient(mongodbUrl);
  await emptyDatabase(client.db());
  await client.close();
}
