import { endpoints } from '@repo/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { restoreSnapshot } from './database-snapshot';
import { createFixture } from './fixture';
import { createMutationArbitrary, listFields, PROPERTY_OPTIONS, replaceField } from './mutations';
import { buildValidRequest } from './valid-requests';

function listEndpointNames(predicate) {
  return Object.keys(endpoints).filter((name) => predicate(endpoints[name]));
}

test('every public endpoint accepts its unmodified request', async () => {
  const fixture = await createFixture();

  for (const name of listEndpointNames(({ isPublic }) => isPublic)) {
    const { status } = await fixture.server.send(endpoints[name], buildValidRequest(fixture, name).request);

    expect(status, name).toBe(endpoints[name].successStatus ?? 200);
    await restoreSnapshot(fixture.server, fixture.snapshot);
  }
});

test.each(listEndpointNames(({ params, query, body }) => params ?? query ?? body))(
  '%s answers no mutated request with a server error',
  async (name) => {
    const fixture = await createFixture();
    const { caller, request } = buildValidRequest(fixture, name);

    const property = fc.asyncProperty(createMutationArbitrary(request, fixture), async (mutatedRequest) => {
      const { status } = await caller.send(endpoints[name], mutatedRequest);
      expect(status).toBeLessThan(500);
      if (status < 300 && endpoints[name].method !== 'GET') await restoreSnapshot(fixture.server, fixture.snapshot);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('a query operator in place of any string, number or boolean of a body is refused', async () => {
  const fixture = await createFixture();
  // An import skips a malformed contact instead of refusing the request.
  const names = listEndpointNames((endpoint) => endpoint.body && endpoint !== endpoints.importClients);

  for (const name of names) {
    const { caller, request } = buildValidRequest(fixture, name);
    for (const { path } of listFields(request.body).filter(({ value }) => typeof value !== 'object')) {
      const { body } = await caller.send(endpoints[name], replaceField(request, ['body', ...path], { $ne: null }));

      expect(body.error?.code, `${name} ${path.join('.')}`).toBe('validation_failed');
    }
  }
});

test('importClients skips a contact with a query operator in place of a string', async () => {
  const { users } = await createFixture();

  const result = await users.owner.call(endpoints.importClients, {
    body: { contacts: [{ name: 'Noor Aziz', email: { $ne: null } }] },
  });

  expect(result).toEqual({ addedCount: 0, alreadyPresent: [], skipped: [{ index: 0, reason: 'missing_name' }] });
});
