import { onTestFinished } from 'vitest';
import { createDevConfig, createDevDependencies, createDevWorkerPool } from '../../dev/dev-dependencies';
import { createContext } from '../../src/context';
import { createApp } from '../../src/create-app';
import { connectDatabase } from '../../src/database/connect-database';
import { startHttpServer } from '../../src/http/http-server';
import { runDueJobs } from '../../src/jobs/job-runner';
import { createApiClient } from './api-client';
import { buildTestDatabaseUrl, emptyDatabase } from './test-database';

/** A Monday, eight days before the tests' usual date, 2027-02-09. */
const INITIAL_NOW = '2027-02-01T08:00:00Z';

// MongoDB's TTL monitor uses the real clock, and would delete sessions that the injected clock has not yet expired.
async function dropTtlIndexes(database) {
  for (const collection of await database.collections()) {
    if (collection.collectionName === 'rateLimits') continue;
    const ttlIndexes = (await collection.indexes()).filter((index) => 'expireAfterSeconds' in index);
    for (const { name } of ttlIndexes) await collection.dropIndex(name);
  }
}

export const mongodbUrl = buildTestDatabaseUrl(process.env.VITEST_POOL_ID);
// The connection and the pool end with the Vitest worker process.
const database = await connectDatabase(mongodbUrl);
await dropTtlIndexes(database);
// One pool serves all tests of a process, because a new worker takes seconds to load the TypeScript source.
const workerPool = createDevWorkerPool();

function createTestClock() {
  let now = new Date(INITIAL_NOW);
  return {
    getNow: () => now,
    setNow: (instant) => (now = new Date(instant)),
    advance: (durationMs) => (now = new Date(now.getTime() + durationMs)),
  };
}

/** Starts another server instance on the current test's database. It stops when the test ends. */
export async function startServerInstance({ settings = {}, clock = createTestClock(), ...overrides } = {}) {
  const config = createDevConfig({ PUBLIC_URL: 'https://book.example.com', LOG_LEVEL: 'error', ...settings });
  const context = createContext({
    ...createDevDependencies(config, clock),
    database,
    workerPool: { ...workerPool },
    ...overrides,
  });
  const httpServer = await startHttpServer(createApp(context), { port: 0, host: '127.0.0.1' });
  onTestFinished(() => httpServer.close());
  const url = `http://127.0.0.1:${httpServer.port}`;

  /** Requests a public page. `form` makes it a POST. `pathOrUrl` may be a link from an email. */
  async function fetchPage(pathOrUrl, form) {
    const response = await fetch(url + pathOrUrl.replace(config.publicUrl, ''), {
      redirect: 'manual',
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    return { status: response.status, headers: response.headers, html: await response.text() };
  }

  /** Runs the due jobs, then returns the emails sent since the previous call. */
  async function deliverEmails() {
    await runDueJobs(context);
    return context.mailer.messages.splice(0);
  }

  return { ...context, ...createApiClient(url), url, fetchPage, deliverEmails, runDueJobs: () => runDueJobs(context) };
}

/** Starts a server on an empty database. `settings` are environment variables; other options replace dependencies. */
export async function createTestServer(options) {
  await emptyDatabase(database);
  return startServerInstance(options);
}
