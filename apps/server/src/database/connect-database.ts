import { LIMITS } from '@repo/contracts';
import { MongoClient, type Db } from 'mongodb';
import { createCollections } from './collections';
import { FORMAT_VERSION, initializeFormatVersion } from './format-version';

/** The server cannot use this database. The message tells the operator what to change. */
export class DatabaseStartupError extends Error {}

async function connectSetupClient(mongodbUrl: string): Promise<MongoClient> {
  try {
    return await MongoClient.connect(mongodbUrl, { serverSelectionTimeoutMS: LIMITS.requestTimeoutMs });
  } catch (error) {
    // A parse error quotes the URL, which can hold a password.
    const reason = String(error).replaceAll(mongodbUrl, 'MONGODB_URL');
    throw new DatabaseStartupError(
      `Cannot connect to the database at MONGODB_URL. Check that MongoDB is running and that its replica set has a primary.\n${reason}`,
    );
  }
}

async function assertTransactionSupport(database: Db): Promise<void> {
  const { setName, msg } = await database.command({ hello: 1 });
  const isShardedCluster = msg === 'isdbgrid';
  if (setName || isShardedCluster) return;
  throw new DatabaseStartupError(
    'The database at MONGODB_URL is not a replica set, which transactions require. Start mongod with --replSet and run rs.initiate().',
  );
}

async function assertSupportedFormat(database: Db): Promise<void> {
  const formatVersion = await initializeFormatVersion(database);
  if (formatVersion <= FORMAT_VERSION) return;
  throw new DatabaseStartupError(
    `The database at MONGODB_URL has format version ${formatVersion}, and this server supports up to ${FORMAT_VERSION}. Deploy a newer server.`,
  );
}

/** Uses its own client, because an index build can take longer than the socket timeout. */
async function prepareDatabase(mongodbUrl: string): Promise<void> {
  const client = await connectSetupClient(mongodbUrl);
  try {
    await assertTransactionSupport(client.db());
    await assertSupportedFormat(client.db());
    await createCollections(client.db());
  } finally {
    await client.close();
  }
}

export async function connectDatabase(mongodbUrl: string): Promise<Db> {
  await prepareDatabase(mongodbUrl);
  // The driver's single `timeoutMS` option does not end a call to a paused server, so each timeout is set.
  const client = await MongoClient.connect(mongodbUrl, {
    serverSelectionTimeoutMS: LIMITS.requestTimeoutMs,
    connectTimeoutMS: LIMITS.requestTimeoutMs,
    socketTimeoutMS: LIMITS.requestTimeoutMs,
    waitQueueTimeoutMS: LIMITS.requestTimeoutMs,
    writeConcern: { w: 'majority' },
    ignoreUndefined: true,
  });
  return client.db();
}
