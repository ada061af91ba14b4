import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildStart, getBooking, listRescheduleTimes, occupyHost } from '../support/bookings';
import {
  createBooking,
  createMeetingType,
  listSlotTimes,
  setDailyHours,
  submitBooking,
  TOM,
} from '../support/factories';
import { createTeam } from '../support/organizations';
import { createTestServer, startServerInstance } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

/** Sofia works 09:00-12:00 and Rina 10:00-14:00. */
async function createTeamType(hostMode) {
  const { owner, member } = await createTeam(server);
  await setDailyHours(server, owner, '09:00-12:00');
  await setDailyHours(server, member, '10:00-14:00');
  const meetingType = await createMeetingType(owner, { hostIds: [owner.id, member.id], hostMode });
  return { owner, member, meetingType };
}

async function bookAndListHosts(viewer, meetingType, start) {
  const { id } = await createBooking(server, meetingType, start);
  return (await getBooking(viewer, id)).hosts.map(({ displayName }) => displayName);
}

describe('a collective type', () => {
  test('offers the hours that all hosts share', async () => {
    const { meetingType } = await createTeamType('collective');

    expect(await listSlotTimes(server, meetingType)).toEqual(['10:00', '11:00']);
  });

  test('applies each host’s own time zone', async () => {
    const { member, meetingType } = await createTeamType('collective');

    await server.collections.schedules.updateOne({ ownerId: member.id }, { $set: { timeZone: 'Europe/Berlin' } });

    expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '10:00', '11:00']);
  });

  test('loses a slot to any host’s personal booking', async () => {
    const { member, meetingType } = await createTeamType('collective');

    await occupyHost(server, member, '10:00');

    expect(await listSlotTimes(server, meetingType)).toEqual(['11:00']);
  });

  test('books all its hosts', async () => {
    const { owner, meetingType } = await createTeamType('collective');

    expect(await bookAndListHosts(owner, meetingType, buildStart('10:00'))).toEqual(['Sofia Lind', 'Rina Shah']);
  });
});

describe('a round-robin type', () => {
  test('offers the hours of any host', async () => {
    const { meetingType } = await createTeamType('round_robin');

    expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '10:00', '11:00', '12:00', '13:00']);
  });

  test('assigns the least recently assigned host', async () => {
    const { owner, meetingType } = await createTeamType('round_robin');

    const hostNames = [];
    for (const date of ['09', '10', '11'])
      hostNames.push(...(await bookAndListHosts(owner, meetingType, `2027-02-${date}T10:00:00Z`)));

    expect(hostNames).toEqual(['Sofia Lind', 'Rina Shah', 'Sofia Lind']);
  });

  test('skips a busy host', async () => {
    const { owner, meetingType } = await createTeamType('round_robin');
    await occupyHost(server, owner, '10:00');

    expect(await bookAndListHosts(owner, meetingType, buildStart('10:00'))).toEqual(['Rina Shah']);
  });

  test('takes one concurrent booking for each host', async () => {
    const { meetingType } = await createTeamType('round_robin');
    const instances = [server, await startServerInstance()];

    await Promise.all(
      Array.from({ length: 6 }, (_, index) =>
        submitBooking(instances[index % 2], meetingType, buildStart('10:00'), { email: `invitee${index}@example.com` }),
      ),
    );

    expect(await server.collections.bookings.countDocuments()).toBe(2);
    expect(await server.collections.bookings.distinct('hostIds')).toHaveLength(2);
  });

  test('reschedules a booking within its own host’s hours', async () => {
    const { owner, meetingType } = await createTeamType('round_robin');

    const { id } = await createBooking(server, meetingType, buildStart('09:00'));

    expect(await listRescheduleTimes(owner, id)).toEqual(['10:00', '11:00']);
  });

  test('assigns a booking that a co-host creates to that co-host', async () => {
    const { member, meetingType } = await createTeamType('round_robin');

    const { hosts } = await member.call(endpoints.createBooking, {
      body: { meetingTypeId: meetingType.id, start: buildStart('10:00'), participant: TOM },
    });

    expect(hosts).toMatchObject([{ displayName: 'Rina Shah' }]);
  });
});
