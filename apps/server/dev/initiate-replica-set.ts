import { MongoClient, MongoServerError, MongoServerSelectionError } from 'mongodb';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOCAL_MONGODB_URL = 'mongodb://127.0.0.1:27017';

const START_COMMAND = 'mkdir -p .mongodb && mongod --replSet rs0 --dbpath .mongodb --bind_ip 127.0.0.1';
const ALREADY_INITIALIZED_CODE = 23;
const ELECTION_TIMEOUT_MS = 20_000;

class DatabaseSetupError extends Error {}

async function initiateAndAwaitPrimary(client: MongoClient, host: string): Promise<void> {
  const admin = client.db('admin');
  const hello = await admin.command({ hello: 1 });
  if (hello.setName) return;
  if (!hello.isreplicaset) {
    throw new DatabaseSetupError(
      `MongoDB at ${host} was started without --replSet. Stop it and run:\n\n  ${START_COMMAND}`,
    );
  }
  await admin.command({ replSetInitiate: {} }).catch((error: unknown) => {
    if (!(error instanceof MongoServerError && error.code === ALREADY_INITIALIZED_CODE)) throw error;
  });
  const deadline = Date.now() + ELECTION_TIMEOUT_MS;
  while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline)
      throw new DatabaseSetupError(`MongoDB at ${host} elected no primary within ${ELECTION_TIMEOUT_MS} ms`);
    await sleep(100);
  }
}

/** Initiates the one-node replica set at `mongodbUrl`, unless it already is one. */
export async function initiateReplicaSet(mongodbUrl: string): Promise<void> {
  const { hosts } = new MongoClient(mongodbUrl).options;
  if (hosts.length !== 1) return;
  const host = String(hosts[0]);
  const client = new MongoClient(mongodbUrl, { directConnection: true, serverSelectionTimeoutMS: 2000 });
  try {
    await initiateAndAwaitPrimary(client, host);
  } catch (error) {
    if (!(error instanceof MongoServerSelectionError)) throw error;
    throw new DatabaseSetupError(`MongoDB is not running at ${host}. Start it with:\n\n  ${START_COMMAND}`);
  } finally {
    await client.close();
  }
}

/** For a dev entry point: prints a setup problem with the command that fixes it, and ends the process. */
export async function initiateReplicaSetOrExit(mongodbUrl: string): Promise<void> {
  await initiateReplicaSet(mongodbUrl).catch((error: unknown) => {
    if (!(error instanceof DatabaseSetupError)) throw error;
    console.error(`\n${error.message}\n`);
    process.exit(1);
  });
}
