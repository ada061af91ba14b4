import { buildStart } from '../support/bookings';
import { buildPublicRequest } from '../support/factories';
import { buildPollSettings, CLOSES_AT, TUESDAY } from '../support/polls';
import { buildRanges, buildScheduleInput } from '../support/schedules';
import { PASSWORD, VERIFICATION_CODE } from './fixture';

const timeZone = 'Europe/London';
const start = buildStart('11:00');
const SLOT_QUERY = { from: buildStart('00:00'), to: buildStart('23:59') };
const PERSON = { name: 'Noor Aziz', email: 'noor@example.com', timeZone };
const INVITEE = { ...PERSON, phone: '+44 20 7946 0958', note: 'First visit' };
const CONTACT = { ...PERSON, phone: { number: '020 7946 0958', country: 'GB' } };
const LOCATION = { kind: 'in_person', value: '12 Mill Lane' };
const SELECTION = { rangeStart: '2027-02-09', rangeEnd: '2027-02-10', timeZone };
const SCHEDULE = buildScheduleInput({
  name: 'Tuesdays',
  overrides: [{ date: '2027-02-10', closed: false, ranges: buildRanges('10:00-11:00') }],
  holidayCountry: 'GBR',
});
const MEETING_TYPE = {
  name: 'Review',
  description: 'A yearly review',
  color: 'teal',
  slug: 'review',
  durationMin: 30,
  slotStepMin: 15,
  bufferBeforeMin: 5,
  bufferAfterMin: 5,
  minNoticeMin: 60,
  horizonDays: 30,
  location: LOCATION,
  secret: true,
};

function buildRecordRequest({ id }, body?) {
  return { params: { id }, body };
}

function buildAccountRequests({ users: { owner, admin }, tokens }) {
  const { email } = owner;
  return {
    signInWithPassword: { body: { email, password: PASSWORD } },
    requestVerification: { body: { email, purpose: 'sign_in' } },
    verifyCode: { body: { email, code: VERIFICATION_CODE } },
    verifyLink: { body: { token: tokens.linkToken } },
    signUp: { body: { verificationToken: tokens.signUpToken, displayName: 'Noor Aziz', timeZone, password: PASSWORD } },
    resetPassword: { body: { verificationToken: tokens.resetToken, password: 'battery staple' } },
    refreshSession: { body: { refreshToken: tokens.refreshToken } },
    signOut: {},
    getCurrentUser: {},
    updateProfile: { body: { displayName: 'Noor Aziz', handle: 'noor', timeZone } },
    updateNotificationSettings: { body: { bookingCreated: false } },
    changePassword: { body: { currentPassword: PASSWORD, newPassword: 'battery staple' } },
    registerPushToken: { body: { token: 'ExpoPushToken[phone]' } },
    removePushToken: {},
    deleteAccount: { caller: admin, query: { reassignToId: owner.id } },
  };
}

function buildBookingRequests({ users: { owner, admin }, records }) {
  const { meetingType, booking, pastBooking, client, participant, failedEmail } = records;
  const bookingIds = [booking.id];
  return {
    createPublicBooking: { ...buildPublicRequest(meetingType), body: { start, ...INVITEE } },
    listBookings: { query: { filter: 'upcoming', cursor: '0_0', search: 'mei', hostId: owner.id } },
    getBooking: buildRecordRequest(booking),
    createBooking: { body: { meetingTypeId: meetingType.id, start, participant: CONTACT, notes: 'Bring the plans' } },
    editBooking: buildRecordRequest(booking, { title: 'Kickoff', notes: 'Bring the plans', location: LOCATION }),
    deleteBooking: buildRecordRequest(pastBooking),
    listRescheduleSlots: { ...buildRecordRequest(booking), query: SLOT_QUERY },
    rescheduleBooking: buildRecordRequest(booking, { start }),
    cancelBooking: buildRecordRequest(booking, { reason: 'Illness' }),
    addParticipant: buildRecordRequest(booking, { clientId: client.id }),
    removeParticipant: { params: { id: booking.id, participantId: participant.id } },
    resendBookingEmail: { params: { id: booking.id, emailId: failedEmail.id } },
    listReassignCandidates: buildRecordRequest(booking),
    reassignBooking: buildRecordRequest(booking, { fromHostId: owner.id, toHostId: admin.id }),
    cancelBookings: { body: { bookingIds, reason: 'Illness' } },
    rescheduleBookings: { body: { bookingIds, offset: { amount: 1, unit: 'days' }, dryRun: false } },
    deleteBookings: { body: { bookingIds: [pastBooking.id] } },
  };
}

function buildMeetingTypeRequests({ users: { owner }, records }) {
  const { meetingType, unusedMeetingType, poll, schedule, client } = records;
  const hosting = { scope: 'organization', hostIds: [owner.id], scheduleId: schedule.id };
  return {
    listMeetingTypes: {},
    createMeetingType: { body: { ...MEETING_TYPE, kind: 'poll', poll: buildPollSettings() } },
    updateMeetingType: buildRecordRequest(meetingType, { ...MEETING_TYPE, ...hosting, hostMode: 'round_robin' }),
    getMeetingType: buildRecordRequest(meetingType),
    duplicateMeetingType: buildRecordRequest(meetingType),
    setMeetingTypeActive: buildRecordRequest(meetingType, { active: false }),
    regenerateMeetingTypeLink: buildRecordRequest(unusedMeetingType),
    deleteMeetingType: buildRecordRequest(unusedMeetingType),
    listPublicSlots: { ...buildPublicRequest(meetingType), query: SLOT_QUERY },
    listSlots: { ...buildRecordRequest(meetingType), query: SLOT_QUERY },
    explainSlots: { ...buildRecordRequest(meetingType), query: { date: '2027-02-09', timeZone } },
    previewSharedSlots: { ...buildRecordRequest(meetingType), query: SELECTION },
    createShareLink: buildRecordRequest(meetingType, SELECTION),
    sendShareEmail: buildRecordRequest(meetingType, {
      ...SELECTION,
      emails: [PERSON.email],
      clientIds: [client.id],
      message: 'Pick a time',
    }),
    getPublicPoll: buildPublicRequest(poll),
    createPublicVote: { ...buildPublicRequest(poll), body: { slotStarts: [TUESDAY], ...INVITEE } },
    getPollResults: buildRecordRequest(poll),
    confirmPoll: buildRecordRequest(poll, { start: TUESDAY }),
    closePoll: buildRecordRequest(poll),
    suggestPollSlots: {
      body: { meetingTypeId: poll.id, durationMin: 30, ...hosting, candidateSlots: [TUESDAY], closesAt: CLOSES_AT },
    },
  };
}

function buildScheduleRequests({ records: { schedule, feed } }) {
  return {
    listSchedules: {},
    createSchedule: { body: SCHEDULE },
    updateSchedule: buildRecordRequest(schedule, SCHEDULE),
    deleteSchedule: buildRecordRequest(schedule),
    listAffectedBookings: buildRecordRequest(schedule, { ...SCHEDULE, name: undefined }),
    listHolidayCountries: {},
    listHolidays: { params: { countryCode: 'GBR' } },
    listCalendarFeeds: {},
    addCalendarFeed: { body: { url: 'https://calendar.example.com/other.ics' } },
    syncCalendarFeed: buildRecordRequest(feed),
    removeCalendarFeed: buildRecordRequest(feed),
  };
}

function buildClientRequests({ records: { client } }) {
  return {
    listClients: { query: { search: 'a', cursor: '' } },
    getClient: buildRecordRequest(client),
    createClient: { body: { ...CONTACT, notes: 'Prefers mornings' } },
    updateClient: buildRecordRequest(client, { ...CONTACT, notes: 'Prefers mornings', scope: 'organization' }),
    deleteClient: buildRecordRequest(client),
    importClients: {
      body: { contacts: [{ name: PERSON.name, email: PERSON.email, phone: '020 7946 0958' }], phoneCountry: 'GB' },
    },
  };
}

function buildOrganizationRequests({ users: { owner, admin, outsider, invitedUser }, records: { invitation } }) {
  return {
    createOrganization: { caller: outsider, body: { name: 'Eastgate' } },
    getOrganization: {},
    updateOrganization: { body: { name: 'Eastgate', handle: 'eastgate' } },
    deleteOrganization: {},
    inviteMember: { body: { email: PERSON.email, role: 'admin' } },
    resendInvitation: buildRecordRequest(invitation),
    revokeInvitation: buildRecordRequest(invitation),
    listReceivedInvitations: { caller: invitedUser },
    acceptInvitation: { caller: invitedUser, ...buildRecordRequest(invitation) },
    declineInvitation: { caller: invitedUser, ...buildRecordRequest(invitation) },
    changeMemberRole: buildRecordRequest(admin, { role: 'member' }),
    transferOwnership: buildRecordRequest(admin),
    previewMemberRemoval: { ...buildRecordRequest(admin), query: { reassignToId: owner.id } },
    removeMember: buildRecordRequest(admin, { reassignToId: owner.id }),
    leaveOrganization: { caller: admin, body: { reassignToId: owner.id } },
  };
}

/** Returns a request that the endpoint `name` accepts on `fixture`, and the user who may send it. */
export function buildValidRequest(fixture, name) {
  const requests = {
    ...buildAccountRequests(fixture),
    ...buildBookingRequests(fixture),
    ...buildMeetingTypeRequests(fixture),
    ...buildScheduleRequests(fixture),
    ...buildClientRequests(fixture),
    ...buildOrganizationRequests(fixture),
  };
  if (!(name in requests)) throw new RangeError(`endpoint name=${name} has no entry in valid-requests.ts`);
  const { caller = fixture.users.owner, ...request } = requests[name];
  return { caller, request };
}
