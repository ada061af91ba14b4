import { MongoClient } from 'mongodb';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/database/connect-database';
import { startLoopbackServer } from '../support/loopback-server';
import { runScript } from '../support/run-script';
import { buildTestDatabaseUrl, emptyDatabase } from '../support/test-database';

const mongodbUrl = buildTestDatabaseUrl('startup');
const client = await MongoClient.connect(mongodbUrl);
const metadata = client.db().collection('metadata');
beforeEach(() => emptyDatabase(client.db()));
afterAll(() => client.close());

async function findUnusedPort() {
  const { port, close } = await startLoopbackServer();
  close();
  return port;
}

async function runProductionServer(databaseUrl) {
  const unusedPort = await findUnusedPort();
  return runScript(join(import.meta.dirname, '../../src/main.ts'), {
    MONGODB_URL: databaseUrl,
    PUBLIC_URL: 'https://book.example.com',
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${unusedPort}`,
    EXPO_BASE_URL: `http://127.0.0.1:${unusedPort}`,
    MAIL_FROM: 'bookings@example.com',
    PORT: '0',
  });
}

/** Starts a mongod without a replica set for the current test, and returns its URL once it accepts connections. */
async function startStandaloneMongod() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'standalone-mongod-'));
  const port = await findUnusedPort();
  const mongodArguments = ['--dbpath', dataDirectory, '--port', port, '--bind_ip', '127.0.0.1', '--nounixsocket'];
  const mongod = spawn('mongod', mongodArguments, { stdio: 'ignore' });
  await once(mongod, 'spawn');
  const exited = once(mongod, 'exit');
  onTestFinished(async () => {
    mongod.kill('SIGKILL');
    await exited;
    await rm(dataDirectory, { recursive: true });
  });
  const url = `mongodb://127.0.0.1:${port}/standalone`;
  await (await MongoClient.connect(url)).close();
  return url;
}

test('a new database records format version 1', async () => {
  await (await connectDatabase(mongodbUrl)).client.close();

  expect(await metadata.findOne()).toEqual({ _id: 'format', version: 1 });
});

test('a newer format stops the server with a message', async () => {
  await metadata.insertOne({ _id: 'format', version: 2 });

  expect(await runProductionServer(mongodbUrl)).toMatchObject({
    exitCode: 1,
    stderr:
      'The database at MONGODB_URL has format version 2, and this server supports up to 1. Deploy a newer server.\n',
  });
});

test('a database with a newer format is left unchanged', async () => {
  const newerDatabaseUrl = buildTestDatabaseUrl('newer');
  const newerDatabase = client.db(new URL(newerDatabaseUrl).pathname.slice(1));
  await newerDatabase.collection('metadata').replaceOne({ _id: 'format' }, { version: 2 }, { upsert: true });

  await expect(connectDatabase(newerDatabaseUrl)).rejects.toThrow('format version 2');

  expect((await newerDatabase.collections()).map(({ collectionName }) => collectionName)).toEqual(['metadata']);
});

test('an unreachable database stops the server with a message', async () => {
  const { exitCode, stderr } = await runProductionServer(`mongodb://127.0.0.1:${await findUnusedPort()}/app`);

  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^Cannot connect to the database at MONGODB_URL\./)]);
});

test('the message for an invalid URL omits its password', async () => {
  const error = await connectDatabase('mongodb://admin:hunter2@/app').catch((reason) => reason);

  expect(error.message).toMatch(/^Cannot connect/);
  expect(error.message).not.toContain('hunter2');
});

test('a database that is not a replica set is refused', async () => {
  await expect(connectDatabase(await startStandaloneMongod())).rejects.toThrow('is not a replica set');
});
