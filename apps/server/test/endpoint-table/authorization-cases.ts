// An outcome is an error code, or 'ok' for a response that concerns only the caller's own records.

function buildCases(outcomes, endpointNames) {
  return Object.fromEntries(endpointNames.map((name) => [name, outcomes]));
}

function buildOutcomes(outcome, exceptions = {}) {
  return { outsider: outcome, otherOwner: outcome, removedMember: outcome, member: outcome, ...exceptions };
}

/** Maps each authenticated endpoint to the outcome of its valid request, for each user who may not see its records. */
export const AUTHORIZATION_CASES = {
  ...buildCases(buildOutcomes('not_found'), [
    ...['getBooking', 'createBooking', 'editBooking', 'deleteBooking', 'listRescheduleSlots', 'rescheduleBooking'],
    ...['cancelBooking', 'addParticipant', 'removeParticipant', 'resendBookingEmail', 'listReassignCandidates'],
    ...['reassignBooking', 'cancelBookings', 'rescheduleBookings', 'deleteBookings'],
    ...['getMeetingType', 'updateMeetingType', 'duplicateMeetingType', 'setMeetingTypeActive', 'deleteMeetingType'],
    ...['regenerateMeetingTypeLink', 'listSlots', 'explainSlots'],
    ...['previewSharedSlots', 'createShareLink', 'sendShareEmail'],
    ...['getPollResults', 'confirmPoll', 'closePoll', 'suggestPollSlots'],
    ...['updateSchedule', 'deleteSchedule', 'listAffectedBookings', 'syncCalendarFeed', 'removeCalendarFeed'],
    ...['getClient', 'updateClient', 'deleteClient', 'acceptInvitation', 'declineInvitation'],
  ]),
  ...buildCases(buildOutcomes('not_found', { member: 'forbidden' }), [
    ...['resendInvitation', 'revokeInvitation', 'changeMemberRole', 'transferOwnership'],
    ...['previewMemberRemoval', 'removeMember'],
  ]),
  ...buildCases(buildOutcomes('not_found', { member: 'forbidden', otherOwner: 'ok' }), [
    ...['updateOrganization', 'deleteOrganization', 'inviteMember'],
  ]),
  ...buildCases(buildOutcomes('ok'), [
    ...['signOut', 'getCurrentUser', 'updateProfile', 'updateNotificationSettings', 'changePassword'],
    ...['registerPushToken', 'removePushToken', 'listReceivedInvitations'],
    ...['listBookings', 'listMeetingTypes', 'createMeetingType', 'listClients', 'createClient', 'importClients'],
    ...['listSchedules', 'createSchedule', 'listHolidayCountries', 'listHolidays'],
    ...['listCalendarFeeds', 'addCalendarFeed'],
  ]),
  createOrganization: buildOutcomes('ok', { member: 'already_member', otherOwner: 'already_member' }),
  getOrganization: buildOutcomes('not_found', { member: 'ok', otherOwner: 'ok' }),
  leaveOrganization: buildOutcomes('not_found', { member: 'ok', otherOwner: 'ownership_transfer_required' }),
  deleteAccount: buildOutcomes('ok', { otherOwner: 'ownership_transfer_required' }),
};
