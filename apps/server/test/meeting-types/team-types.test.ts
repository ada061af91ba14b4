import { endpoints } from '@repo/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMeetingType, createUser } from '../support/factories';
import { getMeetingType, listMeetingTypes, submitMeetingType, submitMeetingTypeUpdate } from '../support/meeting-types';
import { createTeam, listHostNames, removeMember } from '../support/organizations';
import { createTestServer } from '../support/test-server';

let server;
let orgId;
let owner;
let admin;
let member;
beforeEach(async () => {
  server = await createTestServer();
  ({ orgId, owner, admin, member } = await createTeam(server));
});

async function createScheduleId(user, scope) {
  const body = { name: 'Evenings', scope, timeZone: 'UTC', weekly: {}, overrides: [], holidayCountry: null };
  return (await user.call(endpoints.createSchedule, { body })).id;
}

describe('hosts', () => {
  test('a type created with several hosts is under the organization’s handle', async () => {
    const { url } = await createMeetingType(admin, { hostIds: [admin.id, member.id] });

    expect(url).toBe('https://book.example.com/northlight/consultation');
  });

  test('adding a host keeps the link', async () => {
    const meetingType = await createMeetingType(admin);

    const { body } = await submitMeetingTypeUpdate(admin, meetingType, { hostIds: [admin.id, member.id] });

    expect(body.url).toBe('https://book.example.com/jonas/consultation');
  });

  test('a member cannot add a teammate as host', async () => {
    expect((await submitMeetingType(member, { hostIds: [member.id, admin.id] })).status).toBe(403);
  });

  test('a member can save their type with the co-host that an admin added', async () => {
    const meetingType = await createMeetingType(member);
    const hostIds = [member.id, admin.id];
    await submitMeetingTypeUpdate(admin, meetingType, { hostIds });

    expect((await submitMeetingTypeUpdate(member, meetingType, { hostIds })).status).toBe(200);
  });

  test('a member’s duplicate does not keep a teammate as host', async () => {
    const meetingType = await createMeetingType(member);
    await submitMeetingTypeUpdate(admin, meetingType, { hostIds: [member.id, admin.id] });

    const copy = await member.call(endpoints.duplicateMeetingType, { params: { id: meetingType.id } });

    expect(listHostNames(copy)).toEqual(['Rina Shah']);
  });

  test('a host must be an active member', async () => {
    const outsider = await createUser(server, { displayName: 'Tom Becker' });

    const response = await submitMeetingType(admin, { hostIds: [admin.id, outsider.id] });

    expect(response.body.error.fields).toEqual({ hostIds: 'Choose hosts who are members of your organization.' });
  });

  test('a member who is removed concurrently does not become a host', async () => {
    await Promise.all([submitMeetingType(admin, { hostIds: [admin.id, member.id] }), removeMember(owner, member)]);

    expect((await listMeetingTypes(owner)).flatMap(listHostNames)).not.toContain('Rina Shah');
  });

  test('a personal type has no other host', async () => {
    const response = await submitMeetingType(admin, { scope: 'personal', hostIds: [admin.id, member.id] });

    expect(response.body.error.fields).toEqual({ hostIds: 'Only you can host a personal meeting type.' });
  });

  test('an update that omits hostIds keeps the hosts', async () => {
    const meetingType = await createMeetingType(member);

    expect(listHostNames((await submitMeetingTypeUpdate(admin, meetingType)).body)).toEqual(['Rina Shah']);
  });

  test('a round-robin type cannot become a group', async () => {
    const meetingType = await createMeetingType(admin, { hostIds: [admin.id, member.id], hostMode: 'round_robin' });

    const response = await submitMeetingTypeUpdate(admin, meetingType, { kind: 'group' });

    expect(response.body.error.fields).toEqual({ hostMode: 'Round robin works only for one-on-one meetings.' });
  });

  test('a type without a host cannot be activated', async () => {
    const { id } = await createMeetingType(member);
    await removeMember(owner, member);

    const response = await owner.send(endpoints.setMeetingTypeActive, { params: { id }, body: { active: true } });

    expect(response.body.error.fields).toEqual({ hostIds: 'Choose at least one host.' });
  });

  test('a co-host sees the type as read-only', async () => {
    const meetingType = await createMeetingType(admin, { hostIds: [admin.id, member.id] });

    expect((await getMeetingType(member, meetingType)).canEdit).toBe(false);
  });

  test.each([
    ['updateMeetingType', { name: 'Review', durationMin: 30 }],
    ['setMeetingTypeActive', { active: false }],
    ['regenerateMeetingTypeLink', undefined],
    ['duplicateMeetingType', undefined],
    ['deleteMeetingType', undefined],
  ])('a co-host is refused by %s', async (endpointName, body) => {
    const { id } = await createMeetingType(admin, { hostIds: [admin.id, member.id], secret: true });

    expect((await member.send(endpoints[endpointName], { params: { id }, body })).status).toBe(403);
  });
});

describe('scope', () => {
  test('a new type belongs to the organization by default', async () => {
    expect((await createMeetingType(member)).orgId).toBe(orgId);
  });

  test('an update that omits scope keeps a type personal', async () => {
    const meetingType = await createMeetingType(member, { scope: 'personal' });

    expect((await submitMeetingTypeUpdate(member, meetingType)).body.orgId).toBeNull();
  });

  test('its owner can move a personal type into the organization', async () => {
    const meetingType = await createMeetingType(member, { scope: 'personal' });

    await submitMeetingTypeUpdate(member, meetingType, { scope: 'organization' });

    expect(await listMeetingTypes(admin)).toMatchObject([{ url: 'https://book.example.com/rina/consultation' }]);
  });

  test('a type cannot leave the organization', async () => {
    const response = await submitMeetingTypeUpdate(member, await createMeetingType(member), { scope: 'personal' });

    expect(response.body.error.fields).toEqual({
      scope: 'This belongs to the organization and can’t be made personal.',
    });
  });
});

describe('schedule', () => {
  test('a type can use a custom schedule of its scope', async () => {
    const scheduleId = await createScheduleId(member, 'organization');

    expect((await createMeetingType(member, { scheduleId })).scheduleId).toBe(scheduleId);
  });

  test('a member cannot use a teammate’s schedule', async () => {
    const response = await submitMeetingType(member, { scheduleId: await createScheduleId(admin, 'organization') });

    expect(response.body.error.fields).toEqual({ scheduleId: 'That schedule is no longer available. Choose another.' });
  });

  test('a personal type cannot use the organization’s schedule', async () => {
    const scheduleId = await createScheduleId(member, 'organization');

    const response = await submitMeetingType(member, { scope: 'personal', scheduleId });

    expect(response.body.error.fields.scheduleId).toContain('belongs to the organization');
  });

  test('a type cannot move into the organization with a personal schedule', async () => {
    const scheduleId = await createScheduleId(member, 'personal');
    const meetingType = await createMeetingType(member, { scope: 'personal', scheduleId });

    const response = await submitMeetingTypeUpdate(member, meetingType, { scope: 'organization' });

    expect(response.body.error.fields.scheduleId).toContain('That schedule is personal');
  });

  test('the id of the caller’s global schedule means Global', async () => {
    const { _id: scheduleId } = await server.collections.schedules.findOne({ ownerId: member.id });

    expect((await createMeetingType(member, { scheduleId })).scheduleId).toBeNull();
  });
});

describe('public pages', () => {
  test.each([
    ['collective', 'With Jonas Berg and Rina Shah'],
    ['round_robin', 'With Jonas Berg or Rina Shah'],
  ])('a %s type names its hosts on its page and on the team page', async (hostMode, expectedText) => {
    const { url } = await createMeetingType(admin, { hostIds: [admin.id, member.id], hostMode });

    expect((await server.fetchPage(url)).html).toContain(expectedText);
    expect((await server.fetchPage('/northlight')).html).toContain(expectedText);
  });

  test('the team page links to the profile of each active member', async () => {
    await removeMember(owner, member);

    const { html } = await server.fetchPage('/northlight');

    expect([...html.matchAll(/class="member-link" href="([^"]+)"/g)].map(([, path]) => path)).toEqual([
      '/jonas',
      '/sofia',
    ]);
  });

  test('a profile gives the size of a group', async () => {
    await createMeetingType(member, { kind: 'group', maxParticipants: 8 });

    expect((await server.fetchPage('/rina')).html).toContain('Up to 8 people');
  });
});
