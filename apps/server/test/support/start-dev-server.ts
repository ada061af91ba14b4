// Runs the dev server on an emptied test database. The argument, `screens` or `browser`, names the test suite.
import { createDevConfig } from '../../dev/dev-dependencies';
import { runDevServer } from '../../dev/run-dev-server';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rate-limits';
import { buildTestDatabaseUrl, prepareEmptyDatabase } from './test-database';

const suiteName = process.argv[2];
// All tests share one IP address and a few invitee addresses.
const rateLimits = Object.fromEntries(Object.keys(DEFAULT_RATE_LIMITS).map((name) => [`RATE_LIMIT_${name}`, '100000']));
const config = createDevConfig({ ...rateLimits, PORT: process.env.PORT, MONGODB_URL: buildTestDatabaseUrl(suiteName) });

await prepareEmptyDatabase(config.mongodbUrl);
await runDevServer(config, { hasDemoData: suiteName === 'browser' });
console.log('server is listening');
