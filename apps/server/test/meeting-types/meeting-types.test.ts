import { endpoints } from '@repo/contracts';
import { beforeEach, expect, test } from 'vitest';
import { listBookings } from '../support/bookings';
import { createBooking, createMeetingType, createUser, submitBooking } from '../support/factories';
import { createSharedPageUrl, getMeetingType, submitMeetingTypeUpdate } from '../support/meeting-types';
import { createTestServer } from '../support/test-server';

let server;
let host;
beforeEach(async () => {
  server = await createTestServer();
  host = await createUser(server);
});

test('two meeting types with one name get distinct links', async () => {
  await createMeetingType(host);

  expect((await createMeetingType(host)).url).toBe('https://book.example.com/sofia/consultation-2');
});

test('renaming a meeting type keeps its slug', async () => {
  const meetingType = await createMeetingType(host);

  expect((await submitMeetingTypeUpdate(host, meetingType, { name: 'Review' })).body).toMatchObject({
    name: 'Review',
    slug: 'consultation',
  });
});

test('a slug that is in use is a field error', async () => {
  await createMeetingType(host, { name: 'Review' });

  const response = await submitMeetingTypeUpdate(host, await createMeetingType(host), { slug: 'Review' });

  expect(response.body.error.fields).toEqual({ slug: 'Another meeting type already uses this link.' });
});

test('a duration past the limit is a field error that names the limit', async () => {
  const response = await submitMeetingTypeUpdate(host, await createMeetingType(host), { durationMin: 600 });

  expect(response.body.error.fields).toEqual({ durationMin: 'Enter 5 to 480 minutes.' });
});

test('another user cannot update a meeting type', async () => {
  const outsider = await createUser(server, { displayName: 'Tom Becker' });

  expect((await submitMeetingTypeUpdate(outsider, await createMeetingType(host))).status).toBe(404);
});

test('an update that omits the kind and the seats keeps them', async () => {
  const group = await createMeetingType(host, { kind: 'group', maxParticipants: 6 });

  expect((await submitMeetingTypeUpdate(host, group)).body).toMatchObject({ kind: 'group', maxParticipants: 6 });
});

test('the kind can change before the first booking', async () => {
  const response = await submitMeetingTypeUpdate(host, await createMeetingType(host), { kind: 'group' });

  expect(response.body).toMatchObject({ kind: 'group', maxParticipants: 10, isKindLocked: false });
});

test('the kind is locked after the first booking', async () => {
  const meetingType = await createMeetingType(host);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  const response = await submitMeetingTypeUpdate(host, meetingType, { kind: 'group' });

  expect(response.body.error.fields).toEqual({ kind: 'The kind can’t change once someone has booked or voted.' });
  expect(await getMeetingType(host, meetingType)).toMatchObject({ isKindLocked: true, isDurationLocked: false });
});

test('lowering maxParticipants removes nobody', async () => {
  const group = await createMeetingType(host, { kind: 'group', maxParticipants: 3 });
  await createBooking(server, group, '2027-02-09T10:00:00Z');
  await createBooking(server, group, '2027-02-09T10:00:00Z', { email: 'tom@example.com' });

  await submitMeetingTypeUpdate(host, group, { maxParticipants: 1 });

  expect((await listBookings(host))[0].participants).toHaveLength(2);
});

test('changing a meeting type leaves its bookings as they are', async () => {
  const meetingType = await createMeetingType(host);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  await submitMeetingTypeUpdate(host, meetingType, { name: 'Review', durationMin: 15 });

  expect(await listBookings(host)).toMatchObject([{ title: 'Consultation', end: '2027-02-09T11:00:00.000Z' }]);
});

test('a deactivated meeting type has no page', async () => {
  const { id, url } = await createMeetingType(host);

  await host.call(endpoints.setMeetingTypeActive, { params: { id }, body: { active: false } });

  expect((await server.fetchPage(url)).status).toBe(404);
});

test('a duplicate is inactive and unlocked, with the same settings and its own link', async () => {
  const source = await createMeetingType(host, { bufferAfterMin: 10 });
  await createBooking(server, source, '2027-02-09T10:00:00Z');

  const copy = await host.call(endpoints.duplicateMeetingType, { params: { id: source.id } });

  expect(copy).toMatchObject({
    name: 'Consultation (copy)',
    slug: 'consultation-copy',
    bufferAfterMin: 10,
    active: false,
    isKindLocked: false,
  });
});

test('the name of a duplicate stays within the length limit without a split character', async () => {
  const { id } = await createMeetingType(host, { name: '🙂'.repeat(40) });

  const copy = await host.call(endpoints.duplicateMeetingType, { params: { id } });

  expect(copy.name).toBe(`${'🙂'.repeat(36)} (copy)`);
});

test('a meeting type with a future booking cannot be deleted', async () => {
  const meetingType = await createMeetingType(host);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');

  const response = await host.send(endpoints.deleteMeetingType, { params: { id: meetingType.id } });

  expect(response.body.error.code).toBe('has_future_bookings');
});

test('deleting a meeting type keeps its past bookings readable', async () => {
  const meetingType = await createMeetingType(host);
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  server.clock.setNow('2027-02-09T11:00:00Z');

  await host.call(endpoints.deleteMeetingType, { params: { id: meetingType.id } });

  expect(await listBookings(host, 'past')).toMatchObject([{ title: 'Consultation', status: 'completed' }]);
});

test('deleting a meeting type deletes its share links', async () => {
  const meetingType = await createMeetingType(host);
  await createSharedPageUrl(host, meetingType);

  await host.call(endpoints.deleteMeetingType, { params: { id: meetingType.id } });

  expect(await server.collections.shareLinks.countDocuments()).toBe(0);
});

test('of a concurrent deletion and booking, exactly one succeeds', async () => {
  const meetingType = await createMeetingType(host);

  const responses = await Promise.all([
    submitBooking(server, meetingType, '2027-02-09T10:00:00Z'),
    host.send(endpoints.deleteMeetingType, { params: { id: meetingType.id } }),
  ]);

  expect(responses.filter(({ status }) => status < 300)).toHaveLength(1);
});
