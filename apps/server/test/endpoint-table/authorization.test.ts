import { endpoints } from '@repo/contracts';
import { describe, expect, test } from 'vitest';
import { AUTHORIZATION_CASES } from './authorization-cases';
import { readSnapshot, restoreSnapshot } from './database-snapshot';
import { createFixture } from './fixture';
import { buildValidRequest } from './valid-requests';

const AUTHENTICATED_NAMES = Object.keys(endpoints).filter((name) => !endpoints[name].isPublic);

/** A bulk action answers 200, and reports a refusal for each booking. */
function getOutcome({ body }) {
  return body.error?.code ?? body.results?.[0].errorCode ?? 'ok';
}

function listRecordIds({ records }) {
  return Object.values(records).flatMap(({ id }) => id ?? []);
}

/** Lists the texts in `response` that `user` may not see. A member may see the roster. */
function listLeakedTexts(fixture, user, { request, response }) {
  const { owner, admin, member, invitedUser } = fixture.users;
  const recordTexts = ['Consultation', 'Planning', 'Mornings', 'Mei Tanaka', 'Aiko Sato', invitedUser.email];
  const rosterTexts = user === member ? [] : ['Northlight', owner.displayName, owner.email, admin.email];
  const unknownIds = listRecordIds(fixture).filter((id) => !JSON.stringify(request).includes(id));
  return [...recordTexts, ...rosterTexts, ...unknownIds].filter((text) => JSON.stringify(response).includes(text));
}

/** Selects the documents that mention a record, the owner or the admin. Any member's write may lock the organization. */
function selectProtectedDocuments(fixture, snapshot) {
  const protectedIds = [...listRecordIds(fixture), fixture.users.owner.id, fixture.users.admin.id];
  const organizations = snapshot.organizations.map(({ version: _version, ...organization }) => organization);
  return Object.values({ ...snapshot, organizations })
    .flat()
    .filter((document) => protectedIds.some((id) => JSON.stringify(document).includes(id)));
}

test('every authenticated endpoint has an authorization case', () => {
  expect(Object.keys(AUTHORIZATION_CASES).sort()).toEqual(AUTHENTICATED_NAMES.toSorted());
});

describe.each(AUTHENTICATED_NAMES)('%s', (name) => {
  test('refuses a request without an access token and changes nothing', async () => {
    const fixture = await createFixture();

    const { status } = await fixture.server.send(endpoints[name], buildValidRequest(fixture, name).request);

    expect(status).toBe(401);
    expect(await readSnapshot(fixture.server)).toEqual(fixture.snapshot);
  });

  test('neither reveals nor changes records for outsiders, a removed member or a member who is no host', async () => {
    const fixture = await createFixture();
    const { server, users, snapshot } = fixture;
    const { request } = buildValidRequest(fixture, name);

    for (const [userName, expectedOutcome] of Object.entries(AUTHORIZATION_CASES[name])) {
      const response = await users[userName].send(endpoints[name], request);

      const currentSnapshot = await readSnapshot(server);
      expect(getOutcome(response), userName).toBe(expectedOutcome);
      expect(listLeakedTexts(fixture, users[userName], { request, response }), userName).toEqual([]);
      if (expectedOutcome !== 'ok') {
        expect(currentSnapshot, userName).toEqual(snapshot);
        continue;
      }
      expect(selectProtectedDocuments(fixture, currentSnapshot), userName).toEqual(
        selectProtectedDocuments(fixture, snapshot),
      );
      await restoreSnapshot(server, snapshot);
    }
  });

  test('accepts the same request from a user who may send it', async () => {
    const { caller, request } = buildValidRequest(await createFixture(), name);

    expect(getOutcome(await caller.send(endpoints[name], request))).toBe('ok');
  });
});
