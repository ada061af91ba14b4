import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createMeetingType, createUser } from '../support/factories';
import { createTestServer } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

const updateMeetingType = (user, { id }, changes) =>
  user.send(endpoints.updateMeetingType, {
    params: { id },
    body: { name: 'Consultation', durationMin: 60, ...changes },
  });

test('two meeting types with one name get distinct links', async () => {
  await createMeetingType(host);

  expect((await createMeetingType(host)).url).toBe('https://book.example.com/sofia/consultation-2');
});

test('renaming a meeting type keeps its slug', async () => {
  const meetingType = await createMeetingType(host);

  expect((await updateMeetingType(host, meetingType, { name: 'Review' })).body).toMatchObject({
    name: 'Review',
    slug: 'consultation',
  });
});

test('a slug that is in use is a field error', async () => {
  await createMeetingType(host, { name: 'Review' });

  const response = await updateMeetingType(host, await createMeetingType(host), { slug: 'Review' });

  expect(response.body.error.fields).toEqual({ slug: 'Another meeting type already uses this link.' });
});

test('a duration past the limit is a field error that names the limit', async () => {
  const response = await updateMeetingType(host, await createMeetingType(host), { durationMin: 600 });

  expect(response.body.error.fields).toEqual({ durationMin: 'Enter 5 to 480 minutes.' });
});

test('another user cannot update a meeting type', async () => {
  const outsider = await createUser(server, { displayName: 'Tom Becker' });

  expect((await updateMeetingType(outsider, await createMeetingType(host))).status).toBe(404);
});
