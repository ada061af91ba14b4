// Runs the dev server on an emptied test database, for screen and browser tests. The argument names the database.
import { DEFAULT_RATE_LIMITS } from '../../src/http/rate-limits';
import { buildTestDatabaseUrl, prepareEmptyDatabase } from './test-database';

process.env.MONGODB_URL = buildTestDatabaseUrl(process.argv[2]);
// All tests share one IP address and a few invitee addresses.
for (const name of Object.keys(DEFAULT_RATE_LIMITS)) process.env[`RATE_LIMIT_${name}`] = '100000';

await prepareEmptyDatabase(process.env.MONGODB_URL);
await import('../../dev/main');
