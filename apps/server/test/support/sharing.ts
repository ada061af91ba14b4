import { endpoints } from '@repo/contracts';
import { createHostWithMeetingType } from './factories';

const DEFAULT_SELECTION = { rangeStart: '2027-02-09', rangeEnd: '2027-02-10', timeZone: 'Europe/Berlin' };

export const NO_RANGE = { rangeStart: undefined, rangeEnd: undefined };

export const POLL_SETTINGS = {
  kind: 'poll',
  poll: {
    candidateSlots: ['2027-02-09T18:00:00Z', '2027-02-02T18:00:00Z', '2027-07-08T18:00:00Z'],
    maxVotesPerInvitee: 2,
    closesAt: '2027-02-08T12:00:00Z',
  },
};

/** The three sharing requests of `user`. Each resolves to `{ status, body }`; its argument overrides the selection. */
export function createSharingClient(user, meetingType) {
  const params = { id: meetingType.id };
  return {
    previewSlots: (query) =>
      user.send(endpoints.previewSharedSlots, { params, query: { ...DEFAULT_SELECTION, ...query } }),
    createLink: (body) => user.send(endpoints.createShareLink, { params, body: { ...DEFAULT_SELECTION, ...body } }),
    sendEmail: (body) =>
      user.send(endpoints.sendShareEmail, {
        params,
        body: { ...DEFAULT_SELECTION, emails: ['mei@example.com'], ...body },
      }),
  };
}

/** By default the host is free at 09:00 and 10:00 UTC, which is 10:00 and 11:00 in the selection's zone. */
export async function createSharingHost(server, settings) {
  const { host, meetingType } = await createHostWithMeetingType(server, { dailyHours: '09:00-11:00', ...settings });
  return {
    host,
    meetingType,
    ...createSharingClient(host, meetingType),
    updateMeetingType: (changes) =>
      host.call(endpoints.updateMeetingType, {
        params: { id: meetingType.id },
        body: { name: meetingType.name, durationMin: meetingType.durationMin, ...changes },
      }),
  };
}

export async function createSharedLink(server, settings, selection) {
  const sharingHost = await createSharingHost(server, settings);
  const { body: link } = await sharingHost.createLink(selection);
  return { ...sharingHost, link };
}
