import { endpoints } from '@repo/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo-data/demo-api';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data';
import { createApiClient } from '../support/api-client';
import { listClientNames } from '../support/clients';
import { listMeetingTypes } from '../support/meeting-types';
import { getPollResults } from '../support/polls';
import { createTestServer } from '../support/test-server';

/** The demo data is relative to the system date, so that is set to the date of the server's clock. */
async function seedAndSignIn() {
  const server = await createTestServer();
  vi.setSystemTime(server.clock.getNow());
  onTestFinished(() => vi.useRealTimers());
  await seedDemoData(server);
  const body = { email: 'sofia@example.com', password: DEMO_PASSWORD };
  return createApiClient(server.url, (await server.call(endpoints.signInWithPassword, { body })).accessToken);
}

test('no name occurs twice among the demo clients', async () => {
  const names = await listClientNames(await seedAndSignIn());

  expect([names.length, new Set(names).size]).toEqual([19, 19]);
});

test('only the third candidate of the demo poll is busy', async () => {
  const sofia = await seedAndSignIn();
  const poll = (await listMeetingTypes(sofia)).find(({ kind }) => kind === 'poll');

  const { candidates } = await getPollResults(sofia, poll);

  expect(candidates.map(({ busyHostIds }) => busyHostIds.length)).toEqual([0, 0, 1, 0]);
});
