import { endpoints } from '@repo/contracts';

/** Saves the default name and duration of `createMeetingType` with `changes`, and resolves to `{ status, body }`. */
export function submitMeetingTypeUpdate(user, { id }, changes) {
  return user.send(endpoints.updateMeetingType, {
    params: { id },
    body: { name: 'Consultation', durationMin: 60, ...changes },
  });
}

/** Resolves to `{ status, body }`. */
export function submitMeetingType(user, settings) {
  return user.send(endpoints.createMeetingType, { body: { name: 'Consultation', durationMin: 60, ...settings } });
}

export function getMeetingType(user, { id }) {
  return user.call(endpoints.getMeetingType, { params: { id } });
}

/** Shares 9 February 2027, and resolves to the link's page in UTC. */
export async function createSharedPageUrl(user, { id }) {
  const body = { timeZone: 'UTC', rangeStart: '2027-02-09', rangeEnd: '2027-02-09' };
  const { url } = await user.call(endpoints.createShareLink, { params: { id }, body });
  return `${url}?tz=UTC`;
}

export async function listMeetingTypes(viewer) {
  return (await viewer.call(endpoints.listMeetingTypes)).items;
}
