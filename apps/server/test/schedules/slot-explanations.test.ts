import { endpoints } from '@repo/contracts';
import { describe, expect, test } from 'vitest';
import { createBooking, createHostWithMeetingType, createMeetingType, createUser } from '../support/factories';
import { updateGlobalSchedule } from '../support/schedules';
import { createTeam } from '../support/organizations';
import { createTestServer } from '../support/test-server';

const QUERY = { date: '2027-02-09', timeZone: 'Europe/London' };

/** Maps each start, as 'HH:mm' in UTC, to the rest of its explanation. */
async function explainDay(user, { id }, query = {}) {
  const { items } = await user.call(endpoints.explainSlots, { params: { id }, query: { ...QUERY, ...query } });
  return Object.fromEntries(items.map(({ start, ...explanation }) => [start.slice(11, 16), explanation]));
}

function insertBusyBlock(server, user, startTime, endTime) {
  const [start, end] = [startTime, endTime].map((time) => new Date(`2027-02-09T${time}Z`));
  return server.collections.busyBlocks.insertOne({ feedId: 'feed', userId: user.id, start, end });
}

test('each time of the day has its reason', async () => {
  const server = await createTestServer();
  const { host, meetingType } = await createHostWithMeetingType(server, { bufferAfterMin: 15 });
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await insertBusyBlock(server, host, '14:30', '15:00');
  const [booking] = (await host.call(endpoints.listBookings)).items;

  expect(await explainDay(host, meetingType)).toMatchObject({
    '08:00': { reason: 'outside_hours' },
    '09:00': { reason: 'buffer' },
    '10:00': { reason: 'booking', bookingId: booking.id },
    '12:00': { reason: 'free' },
    '14:00': { reason: 'calendar' },
  });
});

test('a holiday is the reason for its usual hours', async () => {
  const { host, meetingType } = await createHostWithMeetingType(await createTestServer());
  await updateGlobalSchedule(host, { holidayCountry: 'GBR' });

  const explanations = await explainDay(host, meetingType, { date: '2027-03-26' });

  expect(explanations['09:00']).toEqual({ reason: 'holiday' });
});

test('the day is the date in the requested zone', async () => {
  const { host, meetingType } = await createHostWithMeetingType(await createTestServer());
  const query = { date: '2027-02-09', timeZone: 'Asia/Tokyo' };

  const { items } = await host.call(endpoints.explainSlots, { params: { id: meetingType.id }, query });

  expect([items.at(0).start, items.at(-1).start]).toEqual(['2027-02-08T15:00:00.000Z', '2027-02-09T14:00:00.000Z']);
});

test('a group’s time is free while it has seats, and a booking once full', async () => {
  const server = await createTestServer();
  const { host, meetingType } = await createHostWithMeetingType(server, { kind: 'group', maxParticipants: 2 });
  await createBooking(server, meetingType, '2027-02-09T09:00:00Z');
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z');
  await createBooking(server, meetingType, '2027-02-09T10:00:00Z', { email: 'anton@example.com' });

  expect(await explainDay(host, meetingType)).toMatchObject({
    '09:00': { reason: 'free', freeSeatCount: 1 },
    '10:00': { reason: 'booking' },
  });
});

describe('a team type', () => {
  async function createTeamType(hostMode = 'collective') {
    const server = await createTestServer();
    const { owner, member } = await createTeam(server);
    const meetingType = await createMeetingType(owner, { hostMode, hostIds: [owner.id, member.id] });
    return { server, owner, member, meetingType };
  }

  test('hides that a teammate has a personal booking', async () => {
    const { server, owner, member, meetingType } = await createTeamType();
    await createBooking(server, await createMeetingType(member, { scope: 'personal' }), '2027-02-09T09:00:00Z');

    expect((await explainDay(owner, meetingType))['09:00']).toEqual({ reason: 'teammate_unavailable' });
  });

  test('names a calendar event only to its owner', async () => {
    const { server, owner, member, meetingType } = await createTeamType();
    await insertBusyBlock(server, member, '09:00', '10:00');

    expect((await explainDay(member, meetingType))['09:00']).toEqual({ reason: 'calendar' });
    expect((await explainDay(owner, meetingType))['09:00']).toEqual({ reason: 'teammate_unavailable' });
  });

  test('names an override in a global schedule only to its owner', async () => {
    const { owner, member, meetingType } = await createTeamType();
    await updateGlobalSchedule(member, { overrides: [{ date: '2027-02-09', closed: true }] });

    expect((await explainDay(member, meetingType))['09:00']).toEqual({ reason: 'override' });
    expect((await explainDay(owner, meetingType))['09:00']).toEqual({ reason: 'teammate_unavailable' });
  });

  test('in round robin is free while one host is', async () => {
    const { server, owner, member, meetingType } = await createTeamType('round_robin');
    await insertBusyBlock(server, owner, '09:00', '11:00');
    await insertBusyBlock(server, member, '10:00', '11:00');

    expect(await explainDay(owner, meetingType)).toMatchObject({
      '09:00': { reason: 'free' },
      '10:00': { reason: 'calendar' },
    });
  });

  test('answers 404 to a user outside the organization', async () => {
    const { server, meetingType } = await createTeamType();
    const outsider = await createUser(server, { displayName: 'Kai Moss' });

    const { status } = await outsider.send(endpoints.explainSlots, { params: { id: meetingType.id }, query: QUERY });

    expect(status).toBe(404);
  });
});
