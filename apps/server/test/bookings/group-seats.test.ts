import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAndDeliver,
  buildStart,
  createBookedHost,
  findManageUrl,
  getBooking,
  GROUP_SETTINGS,
  listParticipantNames,
  sendChange,
  sendReschedule,
} from '../support/bookings';
import { parseInvitation } from '../support/emails';
import {
  buildPublicRequest,
  createBooking,
  createHostWithMeetingType,
  createMeetingType,
  listSlotTimes,
  submitBooking,
  TOM,
} from '../support/factories';
import { createTestServer, startServerInstance } from '../support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

const OLENA = { name: 'Olena Koval', email: 'olena@example.com' };

async function listSeatCounts(meetingType) {
  const query = { from: buildStart('00:00'), to: buildStart('23:59') };
  const { slots } = await server.call(endpoints.listPublicSlots, { ...buildPublicRequest(meetingType), query });
  return slots.map(({ start, freeSeatCount }) => `${start.slice(11, 16)} (${freeSeatCount})`);
}

describe('a group of 3 with buffers', () => {
  const SETTINGS = { ...GROUP_SETTINGS, dailyHours: '09:00-14:00', bufferBeforeMin: 15, bufferAfterMin: 15 };

  test('stays listed with its free seats', async () => {
    const { meetingType } = await createHostWithMeetingType(server, SETTINGS);

    await createBooking(server, meetingType, buildStart('11:00'));

    expect(await listSeatCounts(meetingType)).toEqual(['09:00 (3)', '11:00 (2)', '13:00 (3)']);
  });

  test('is not listed once full', async () => {
    const { meetingType } = await createHostWithMeetingType(server, SETTINGS);

    for (const invitee of [{}, TOM, OLENA]) await createBooking(server, meetingType, buildStart('11:00'), invitee);

    expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '13:00']);
  });
});

test('a one-on-one closes the group slot that it overlaps', async () => {
  const { host, meetingType } = await createHostWithMeetingType(server, {
    ...GROUP_SETTINGS,
    dailyHours: '09:00-12:00',
  });
  const oneOnOne = await createMeetingType(host, { durationMin: 30, slotStepMin: 15 });

  await createBooking(server, oneOnOne, buildStart('10:15'));

  expect(await listSlotTimes(server, meetingType)).toEqual(['09:00', '11:00']);
});

test.each([
  ['a one-on-one', {}, 1],
  ['a group of 3', GROUP_SETTINGS, 3],
])('ten concurrent requests fill %s exactly', async (_description, settings, expectedCount) => {
  const { meetingType } = await createHostWithMeetingType(server, settings);
  const instances = [server, await startServerInstance()];

  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      submitBooking(instances[index % 2], meetingType, buildStart('10:00'), { email: `invitee${index}@example.com` }),
    ),
  );

  expect(responses.filter(({ status }) => status === 409)).toHaveLength(10 - expectedCount);
  const bookings = await server.collections.bookings.find().toArray();
  expect(bookings.map(({ participants }) => participants.length)).toEqual([expectedCount]);
});

test('a group that a host moved off the step stays joinable', async () => {
  const { host, meetingType, id } = await createBookedHost(server, GROUP_SETTINGS);
  await sendReschedule(host, id, '10:20');

  expect((await submitBooking(server, meetingType, buildStart('10:20'), TOM)).body.id).toBe(id);
});

test('a host cannot move one group booking onto another', async () => {
  const { host, meetingType, id } = await createBookedHost(server, GROUP_SETTINGS);
  await createBooking(server, meetingType, buildStart('14:00'), TOM);

  expect((await sendReschedule(host, id, '14:00')).body.error.code).toBe('slot_unavailable');
});

test('an upcoming booking shows its type’s current limit', async () => {
  const { host, meetingType, id } = await createBookedHost(server, GROUP_SETTINGS);

  await host.call(endpoints.updateMeetingType, {
    params: { id: meetingType.id },
    body: { ...GROUP_SETTINGS, durationMin: 60, maxParticipants: 8 },
  });

  expect((await getBooking(host, id)).maxParticipants).toBe(8);
});

test('lowering the limit removes nobody and closes the slot', async () => {
  const { host, meetingType, id } = await createBookedHost(server, { ...GROUP_SETTINGS, dailyHours: '10:00-11:00' });
  await createBooking(server, meetingType, buildStart('10:00'), TOM);

  await host.call(endpoints.updateMeetingType, {
    params: { id: meetingType.id },
    body: { ...GROUP_SETTINGS, durationMin: 60, maxParticipants: 1 },
  });

  expect((await getBooking(host, id)).participants).toHaveLength(2);
  expect(await listSlotTimes(server, meetingType)).toEqual([]);
});

describe('a repeated seat request', () => {
  const FORM = { start: buildStart('10:00'), name: 'Someone Else', email: 'MEI@example.com' };

  test('changes no seat and sends the same link again', async () => {
    const { host, id, manageUrl } = await createBookedHost(server, GROUP_SETTINGS);

    await server.fetchPage('/sofia/workshop/book', FORM);

    const emails = await server.deliverEmails();
    expect(listParticipantNames(await getBooking(host, id))).toEqual(['Mei Tanaka']);
    expect([emails.length, findManageUrl(emails, 'mei@example.com')]).toEqual([1, manageUrl]);
  });

  test('shows the same page as the first', async () => {
    await createHostWithMeetingType(server, GROUP_SETTINGS);
    const firstPage = await server.fetchPage('/sofia/workshop/book', FORM);

    expect((await server.fetchPage('/sofia/workshop/book', FORM)).html).toBe(firstPage.html);
  });

  test('to a full group is refused like any other, and still sends the link', async () => {
    const { manageUrl } = await createBookedHost(server, { ...GROUP_SETTINGS, maxParticipants: 1 });

    const { status } = await server.fetchPage('/sofia/workshop/book', FORM);

    expect(status).toBe(409);
    expect(findManageUrl(await server.deliverEmails(), 'mei@example.com')).toBe(manageUrl);
  });
});

describe('moving a seat', () => {
  async function createGroupOfTwo() {
    const setup = await createBookedHost(server, GROUP_SETTINGS);
    await bookAndDeliver(server, setup.meetingType, '10:00', TOM);
    return setup;
  }

  const moveSeat = (manageUrl, time) =>
    server.fetchPage(`${manageUrl}/reschedule/confirm`, { start: buildStart(time) });

  test('leaves the other participant booked', async () => {
    const { host, manageUrl } = await createGroupOfTwo();

    await moveSeat(manageUrl, '14:00');

    expect((await host.call(endpoints.listBookings)).items.map(listParticipantNames)).toEqual([
      ['Tom Becker'],
      ['Mei Tanaka'],
    ]);
  });

  test('cancels the old UID and requests a new one', async () => {
    const { id, manageUrl } = await createGroupOfTwo();

    await moveSeat(manageUrl, '14:00');

    const invitations = (await server.deliverEmails())
      .filter(({ to }) => to === 'mei@example.com')
      .map(parseInvitation);
    expect(invitations.map(({ method, uid }) => [method, uid.startsWith(id)]).sort()).toEqual([
      ['CANCEL', true],
      ['REQUEST', false],
    ]);
  });

  test('keeps the manage link working', async () => {
    const { manageUrl } = await createGroupOfTwo();

    await moveSeat(manageUrl, '14:00');

    expect((await server.fetchPage(manageUrl)).html).toMatch(/You’re booked.*14:00 – 15:00/s);
  });

  test('cancels the old booking when nobody is left', async () => {
    const { host, id, manageUrl } = await createBookedHost(server, GROUP_SETTINGS);

    await moveSeat(manageUrl, '14:00');

    expect((await getBooking(host, id)).status).toBe('cancelled');
  });

  test('to a booking that has the same address changes nothing', async () => {
    const { host, meetingType, id, manageUrl } = await createGroupOfTwo();
    await createBooking(server, meetingType, buildStart('14:00'));

    const { html } = await moveSeat(manageUrl, '14:00');

    expect(html).toContain('You’re already booked at that time');
    expect(listParticipantNames(await getBooking(host, id))).toEqual(['Mei Tanaka', 'Tom Becker']);
  });
});

test('no page, email or invitation of a participant holds another’s data or the hosts’ notes', async () => {
  const { host, meetingType } = await createHostWithMeetingType(server, GROUP_SETTINGS);
  const { id } = await createBooking(server, meetingType, buildStart('10:00'), { note: 'Note by Mei' });
  await createBooking(server, meetingType, buildStart('10:00'), { ...TOM, note: 'Note by Tom' });
  await sendChange(host, endpoints.editBooking, id, { notes: 'Private notes' });
  await sendReschedule(host, id, '14:00');
  const emails = await server.deliverEmails();
  await server.fetchPage(`${findManageUrl(emails, 'tom@example.com')}/cancel`, { reason: 'Reason by Tom' });
  emails.push(...(await server.deliverEmails()));

  async function collectText(address) {
    const manageUrl = findManageUrl(emails, address);
    const pages = await Promise.all(
      ['', '/invite.ics', '/cancel', '/reschedule'].map((subpath) => server.fetchPage(manageUrl + subpath)),
    );
    return JSON.stringify([emails.filter(({ to }) => to === address), pages]);
  }

  expect(await collectText('mei@example.com')).not.toMatch(/Becker|tom@|by Tom|Private notes/);
  expect(await collectText('tom@example.com')).not.toMatch(/Tanaka|mei@|by Mei|Private notes/);
  expect(await getBooking(host, id)).toMatchObject({ status: 'rescheduled', participants: [{ name: 'Mei Tanaka' }] });
});
