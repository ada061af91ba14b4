import { LIMITS } from '@repo/contracts';
import { MongoClient, type Db } from 'mongodb';
import { createCollections } from './collections';

/** Uses its own client, because an index build can take longer than the socket timeout. */
async function prepareDatabase(mongodbUrl: string): Promise<void> {
  const client = new MongoClient(mongodbUrl, { serverSelectionTimeoutMS: LIMITS.requestTimeoutMs });
  try {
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
