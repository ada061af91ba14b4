// Runs the dev server on an emptied test database. The argument, `screens` or `browser`, names the test suite.
import { createDevConfig } from '../../dev/dev-dependencies';
import { runDevServer } from '../../dev/run-dev-server';
import { RAISED_RATE_LIMITS } from './raised-rate-limits';
import { buildTestDatabaseUrl, prepareEmptyDatabase } from './test-database';

const suiteName = process.argv[2];
const config = createDevConfig({
  ...RAISED_RATE_LIMITS,
  PORT: process.env.PORT,
  MONGODB_URL: buildTestDatabaseUrl(suiteName),
});

await prepareEmptyDatabase(config.mongodbUrl);
await runDevServer(config, { hasDemoData: suiteName === 'browser' });
console.log('server is listening');
