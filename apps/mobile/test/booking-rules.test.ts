import { listAllowedActions } from '../src/features/bookings/allowed-actions';
import { describeDeliveries } from '../src/features/bookings/detail/history-labels';
import { describeEmailRecipients } from '../src/features/bookings/participant-labels';

const END = '2027-03-09T11:00:00.000Z';
const BEFORE_END = Date.parse(END) - 1;
const SOLO_USER = { organization: null };

function buildParticipants(...statuses) {
  return statuses.map((status) => ({ status }));
}

function buildBooking(overrides = {}) {
  const participants = buildParticipants('accepted');
  return {
    kind: 'one_on_one',
    status: 'confirmed',
    end: END,
    orgId: null,
    maxParticipants: 1,
    participants,
    ...overrides,
  };
}

describe('listAllowedActions', () => {
  test.each([
    ['an upcoming booking can be changed', 'confirmed', BEFORE_END, ['edit', 'reschedule', 'cancel', 'addParticipant']],
    ['a cancelled booking allows nothing before its end', 'cancelled', BEFORE_END, []],
    ['a cancelled booking can be deleted from its end', 'cancelled', Date.parse(END), ['delete']],
    ['a cached confirmed booking counts as past from its end', 'confirmed', Date.parse(END), ['edit', 'delete']],
    ['a completed booking counts as past when the device clock is slow', 'completed', BEFORE_END, ['edit', 'delete']],
  ])('%s', (_title, status, now, expectedActions) => {
    expect(listAllowedActions(buildBooking({ status }), SOLO_USER, now)).toEqual(expectedActions);
  });

  test.each([
    ['a full group takes nobody', 'group', ['accepted', 'invited'], false],
    ['a declined participant holds no seat', 'group', ['accepted', 'declined'], true],
    ['a one-on-one takes a 50th participant', 'one_on_one', Array(49).fill('accepted'), true],
    ['a one-on-one takes no 51st participant', 'one_on_one', Array(50).fill('accepted'), false],
  ])('%s', (_title, kind, statuses, isAllowed) => {
    const booking = buildBooking({ kind, maxParticipants: 2, participants: buildParticipants(...statuses) });

    expect(listAllowedActions(booking, SOLO_USER, BEFORE_END).includes('addParticipant')).toBe(isAllowed);
  });

  test('one of several participants can be removed', () => {
    const booking = buildBooking({ participants: buildParticipants('accepted', 'invited') });

    expect(listAllowedActions(booking, SOLO_USER, BEFORE_END)).toContain('removeParticipant');
  });

  test.each([
    ['an owner reassigns a booking of the organization', 'owner', 'org', true],
    ['an admin reassigns a booking of the organization', 'admin', 'org', true],
    ['a member cannot reassign', 'member', 'org', false],
    ['a personal booking cannot be reassigned', 'admin', null, false],
  ])('%s', (_title, role, orgId, isAllowed) => {
    const viewer = { organization: { id: 'org', role } };

    expect(listAllowedActions(buildBooking({ orgId }), viewer, BEFORE_END).includes('reassign')).toBe(isAllowed);
  });
});

describe('describeEmailRecipients', () => {
  const daniel = { name: 'Daniel Reyes', email: 'daniel@example.com', status: 'accepted' };
  const mei = { name: 'Mei Tanaka', email: 'mei@example.com', status: 'invited' };

  test.each([
    ['names two recipients', [daniel, mei], 'Daniel and Mei will get an email'],
    ['counts more recipients', [daniel, mei, mei], '3 people will get an email'],
    ['omits a participant who declined', [daniel, { ...mei, status: 'declined' }], 'Daniel will get an email'],
    ['warns when nobody has an address', [{ ...mei, email: null }], 'No email goes out, so let them know yourself'],
  ])('%s', (_title, participants, expectedText) => {
    expect(describeEmailRecipients(participants)).toBe(expectedText);
  });
});

test('describeDeliveries separates sent from pending emails and omits failed ones', () => {
  const emails = [
    { recipientName: 'Mei Tanaka', status: 'pending' },
    { recipientName: 'Daniel Reyes', status: 'sent' },
    { recipientName: 'Nora Quist', status: 'failed' },
  ];

  expect(describeDeliveries(emails)).toBe('Emailed to Daniel · Sending to Mei');
});
